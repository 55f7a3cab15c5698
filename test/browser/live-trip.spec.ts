import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { about, cards, pickup, rideUntil } from '../support/rides.ts';
import { expect, saveScreenshot, test } from './harness/test.ts';

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Cancels `tel:` navigations and returns a function that lists their URLs. */
async function interceptCalls(page) {
  const urls = await page.evaluateHandle(() => {
    const dialledUrls = [];
    globalThis.navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      event.preventDefault();
      dialledUrls.push(event.destination.url);
    });
    return dialledUrls;
  });
  return () => urls.jsonValue();
}

test('an emergency dials 911 and alarms the board until an agent takes it', async ({
  world,
  openApp,
}) => {
  const { rider, driver } = await rideUntil(world, 'in_progress');
  const agentPage = await openApp(await world.agent());
  const riderPage = await openApp(rider, { position: pickup });
  const listCalls = await interceptCalls(riderPage);

  await clickButton(riderPage, 'Emergency (SOS)');
  const dialog = riderPage.getByRole('dialog');
  await expect(dialog).toContainText('Your location');
  await expect(dialog).toContainText('50.10000, -122.95000');
  await expect(dialog).toContainText(driver.plate);
  await clickButton(riderPage, 'Call 911');
  await expect.poll(listCalls).toEqual(['tel:911']);

  const alarm = agentPage.getByRole('alert').filter({ hasText: 'Emergency' });
  await expect(alarm).toContainText(rider.name);
  await saveScreenshot(agentPage, 'emergency-board');
  await alarm.getByRole('button', { name: 'Take it' }).click();
  await expect(alarm).toBeHidden();
  await expect(dialog).toContainText('A dispatcher is responding');
});

test('a shared link shows the cab without sign-in until the rider revokes it', async ({
  world,
  openApp,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/status of 404/);
  const { rider, driver } = await rideUntil(world, 'in_progress');
  const riderPage = await openApp(rider);
  await clickButton(riderPage, 'Share');
  const url = await riderPage.getByText(/\/share\//).innerText();
  await saveScreenshot(riderPage, 'share-dialog');

  const viewerPage = await openApp(null, { path: url });
  const plate = viewerPage.getByRole('group', { name: `Plate ${driver.plate}` });
  await expect(plate).toBeVisible();
  await expect(viewerPage.getByText(/At the destination in 10 min/)).toBeVisible();
  await saveScreenshot(viewerPage, 'shared-trip');

  await clickButton(riderPage, 'Stop sharing');
  await expect(viewerPage.getByText('This link no longer works')).toBeVisible();
  await expect(plate).toBeHidden();
});

test('a rider without a phone number confirms one at the first call', async ({
  world,
  openApp,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/status of 409/);
  const driver = await world.driver({ at: pickup, phone: '+16045550102' });
  const { rider } = await rideUntil(world, 'accepted', { driver });
  const page = await openApp(rider);
  const listCalls = await interceptCalls(page);

  await clickButton(page, 'Call driver');
  await page.getByLabel('Mobile number').fill('604 555 0142');
  await saveScreenshot(page, 'phone-number');
  await clickButton(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await saveScreenshot(page, 'phone-code');
  await codeField.fill(world.providers.mailbox.to('+16045550142')[0].text.match(/\d{6}/)[0]);

  await expect.poll(listCalls).toEqual(['tel:+16045550199']);
});

test('a rider changes the destination after seeing its price, and the driver is told', async ({
  world,
  openApp,
}) => {
  const { rider, driver } = await rideUntil(world, 'in_progress', { card: cards.good });
  const driverPage = await openApp(driver, { position: pickup });
  const riderPage = await openApp(rider);

  await clickButton(riderPage, 'Change destination');
  await riderPage.getByLabel('New destination').fill('Creekside Gondola');
  await saveScreenshot(riderPage, 'destination-search');
  await riderPage.getByRole('button', { name: /^Creekside Gondola/ }).click();
  await expect(riderPage.getByText(/The fare cap no longer applies/)).toBeVisible();
  await saveScreenshot(riderPage, 'destination-review');
  await clickButton(riderPage, 'Confirm new destination');

  await expect(driverPage.getByRole('alert')).toContainText('Destination changed');
  await expect(riderPage.getByText('Destination: Creekside Gondola')).toBeVisible();
  await saveScreenshot(driverPage, 'destination-driver');
});

test('the driver starts the trip with the rider’s boarding code', async ({ world, openApp }) => {
  const rider = await world.rider({ wantsBoardingCode: true });
  const { driver, trip } = await rideUntil(world, 'arrived', { rider });
  const riderPage = await openApp(rider);
  const codeCard = riderPage.getByRole('group', { name: /^Boarding code/ });
  const code = await codeCard.getByText(/^\d{4}$/).innerText();
  const driverPage = await openApp(driver, { position: pickup });

  await clickButton(driverPage, 'Start trip');
  await driverPage.getByRole('textbox', { name: 'Boarding code' }).fill(code);
  await clickButton(driverPage, 'Check code and start');

  await expect(driverPage.getByRole('button', { name: 'End trip' })).toBeVisible();
  expect(await rider.call(tripRoutes.get, about(trip))).toMatchObject({ status: 'in_progress' });
});
