import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { documentRoutes } from '@resort-taxi/domain/contract/documents.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import { csvRoutes } from '@resort-taxi/domain/contract/reports.ts';
import { sharingRoutes } from '@resort-taxi/domain/contract/sharing.ts';
import { uploadPositionsRoute } from '@resort-taxi/domain/contract/tracking.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { clock } from '@resort-taxi/production/clock.ts';
import { chooseDestination } from '../browser/harness/actions.ts';
import { createConsoleMonitor } from '../browser/harness/console-monitor.ts';
import { DESKTOP_VIEWPORT, saveScreenshot } from '../browser/harness/test.ts';
import { downloadCsv, readBill } from '../support/billing.ts';
import { createDatabase, EMPTY_TEMPLATE } from '../support/database.ts';
import { createImage, getDateInDays, uploadDocument } from '../support/documents.ts';
import { parsePdf } from '../support/pdf.ts';
import { about, cards, pickup, requestRide } from '../support/rides.ts';
import { copyThroughDump, readAllRows } from './support/backup.ts';
import { openPage, signInOnPage } from './support/browser.ts';
import { createDeployment } from './support/deployment.ts';
import { MAP_DATA_PATH } from './support/map-host.ts';
import { stubStripeJs } from './support/stripe-js.ts';

const BUILD_TIMEOUT_MS = 600_000;
const ERROR_LOG_LEVEL = 50;
/** A checkout that is already built, such as one installed with `--omit=dev`. Skips the build. */
const { BUILT_CHECKOUT } = process.env;
const checkout = BUILT_CHECKOUT ?? join(import.meta.dirname, '../..');

// The tests are the steps of one scenario: they share a build, a server and a database.
test.describe.configure({ mode: 'serial' });
const consoleMonitor = createConsoleMonitor();
let deployment, server, agent, driver, rider, riderPage, licence, trip, receipt;

test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  if (!BUILT_CHECKOUT) await promisify(execFile)('npm', ['run', 'build'], { cwd: checkout });
  deployment = await createDeployment(join(checkout, 'dist'));
  server = await deployment.startServer();
});
test.afterEach(() => {
  expect(consoleMonitor.getUnexpectedMessages()).toEqual([]);
  expect(server.logs.filter(({ level }) => level >= ERROR_LOG_LEVEL)).toEqual([]);
});
test.afterAll(() => deployment?.stop());

test('the first-agent command creates a manager', async () => {
  await deployment.runFirstAgent('Noor@Example.com', 'Noor Bakshi');

  agent = await deployment.signIn('noor@example.com');

  expect(agent).toMatchObject({ name: 'Noor Bakshi', role: 'agent', isManager: true });
});

test('the agent previews a driver’s licence and verifies the driver', async ({ browser }) => {
  const vehicle = {
    vehicleMake: 'Toyota Prius',
    vehicleColour: 'White',
    plate: 'CAB 107',
    seats: 4,
  };
  const profile = { cabNumber: 7, licenceNo: '7000007', hasSkiRack: true, hasRamp: false };
  await agent.call(fleetRoutes.add, {
    body: { contact: 'sam@example.com', ...vehicle, ...profile },
  });
  driver = await deployment.signIn('sam@example.com');
  await driver.call(accountRoutes.updateMe, { body: { name: 'Sam Kaur' } });
  licence = await uploadDocument({ clock }, driver, { file: await createImage().png().toBuffer() });
  const page = await openPage(browser, deployment, consoleMonitor, { viewport: DESKTOP_VIEWPORT });
  await signInOnPage(page, deployment, agent.email);

  await page.goto(`/agent/drivers/${driver.id}`);
  const preview = page.getByRole('group', { name: 'Driver’s licence' }).locator('img');
  await expect(preview).toHaveJSProperty('naturalWidth', 900);
  await saveScreenshot(page, 'production-driver');
  await page.getByRole('button', { name: 'Verify', exact: true }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Reason').fill('Saw the other documents in person');
  await dialog.getByRole('button', { name: 'Verify', exact: true }).click();

  await expect
    .poll(() => agent.call(fleetRoutes.get, { params: { userId: driver.id } }))
    .toMatchObject({ verification: 'verified' });
  await page.close();
});

test('a rider signs in with a mailed code and gets a quote', async ({ browser }) => {
  rider = await deployment.signIn('jo@example.com');
  await rider.call(accountRoutes.updateMe, { body: { name: 'Jo Vega' } });
  riderPage = await openPage(browser, deployment, consoleMonitor, {
    permissions: ['geolocation'],
    geolocation: { latitude: pickup.lat, longitude: pickup.lng },
  });
  await signInOnPage(riderPage, deployment, rider.email);

  await chooseDestination(riderPage);

  await expect(riderPage.getByText(/^Fare \$\d+\.\d\d \+ GST \$\d\.\d\d$/)).toBeVisible();
  await saveScreenshot(riderPage, 'production-quote');
});

test('the map loads its data from the configured host', async () => {
  await expect
    .poll(() => deployment.mapHost.requests.map(({ path }) => path))
    .toContain(MAP_DATA_PATH);
});

test('the rider saves a card in Stripe’s frame', async () => {
  await stubStripeJs(riderPage, deployment.stripe, cards.good);
  await riderPage.getByRole('button', { name: 'Pay the driver' }).click();
  await riderPage.getByRole('button', { name: 'Add a card' }).click();

  await riderPage.frameLocator('iframe[title=Card]').getByLabel('Card number').fill(cards.good);
  await riderPage.getByRole('button', { name: 'Save card' }).click();

  await expect(riderPage.getByText(/4242/)).toBeVisible();
});

test('a card ride is held at Stripe and accepted by the driver', async () => {
  await driver.call(driverRoutes.setStatus, { body: { online: true } });
  const point = { lat: pickup.lat, lng: pickup.lng, at: clock.now().toISOString() };
  await driver.call(uploadPositionsRoute, { body: { points: [point] } });

  trip = await requestRide(rider, { paymentMethod: 'card' });

  expect(deployment.stripe.payments()).toMatchObject([{ status: 'requires_capture' }]);
  // Accepting is refused until dispatch has made the offer.
  await expect(() => driver.call(dispatchRoutes.accept, about(trip))).toPass();
});

test('a share link shows the cab to a signed-out visitor', async ({ browser }) => {
  const { url } = await rider.call(sharingRoutes.createLink, about(trip));
  const page = await openPage(browser, deployment, consoleMonitor);

  await page.goto(url);

  await expect(page.getByText('CAB 107')).toBeVisible();
  await saveScreenshot(page, 'production-share');
  await page.close();
});

test('ending the ride captures the receipt’s total', async () => {
  for (const route of [tripRoutes.arrive, tripRoutes.start, tripRoutes.end]) {
    await driver.call(route, about(trip));
  }

  receipt = await rider.call(tripRoutes.receipt, about(trip));
  await expect
    .poll(() => readBill(rider, trip))
    .toMatchObject({ cardPayments: [{ last4: '4242' }] });
  expect(deployment.stripe.payments()).toMatchObject([
    { status: 'succeeded', currency: 'cad', amount_received: receipt.totalCents },
  ]);
});

test('the receipt is mailed with its PDF', async () => {
  await expect
    .poll(() => deployment.smtp.to(rider.email).flatMap(({ attachments }) => attachments))
    .toMatchObject([{ filename: 'receipt-1.pdf' }]);
});

test('the rider downloads the receipt', async () => {
  await riderPage.goto(`/trips/${trip.id}?from=history`);

  const download = riderPage.waitForEvent('download');
  await riderPage.getByRole('button', { name: 'Download PDF' }).click();

  const { text } = await parsePdf(await readFile(await (await download).path()));
  expect(text).toContain(`Total $${(receipt.totalCents / 100).toFixed(2)}`);
  await saveScreenshot(riderPage, 'production-receipt');
  await riderPage.close();
});

test('the manager exports the receipt as CSV', async () => {
  const query = { from: getDateInDays({ clock }, -1), to: getDateInDays({ clock }, 0) };

  expect(await downloadCsv(agent, csvRoutes.receipts, { query })).toHaveLength(1);
});

test('only the metrics port serves metrics', async () => {
  const response = await fetch(`${server.metricsUrl}/metrics`);

  expect(await response.text()).toContain('taxi_drivers_online 1');
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('a restored dump holds every row and serves the same sessions', async () => {
  server.sendSignal('SIGTERM');
  await server.exitCode;
  const restored = await createDatabase({ template: EMPTY_TEMPLATE });
  try {
    await copyThroughDump(deployment.database, restored, join(deployment.cwd, 'taxi.dump'));
    expect(await readAllRows(restored)).toEqual(await readAllRows(deployment.database));

    const restoredServer = await deployment.startServer({ DATABASE_URL: restored.url });
    expect(await rider.call(tripRoutes.receipt, about(trip))).toMatchObject({
      number: receipt.number,
      totalCents: receipt.totalCents,
    });
    expect((await agent.send(documentRoutes.file, { params: licence })).status).toBe(200);
    restoredServer.sendSignal('SIGTERM');
    await restoredServer.exitCode;
  } finally {
    await restored.drop();
  }
});
