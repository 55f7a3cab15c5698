import { EventEmitter, once } from 'node:events';
import {
  cards,
  dropoff,
  north,
  pickup,
  requestRide,
  rideUntil,
  routerOf,
} from '../support/rides.ts';
import { chooseDestination } from './harness/actions.ts';
import {
  expect,
  saveScreenshot,
  setDevicePosition,
  setLocationMode,
  test,
} from './harness/test.ts';

/** Every value in the page's IndexedDB databases and localStorage, as one string. */
function dumpDeviceStorage(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const values = Object.values(globalThis.localStorage);
    for (const { name } of await globalThis.indexedDB.databases()) {
      const database = await getResult(globalThis.indexedDB.open(name));
      for (const store of database.objectStoreNames)
        values.push(await getResult(database.transaction(store).objectStore(store).getAll()));
    }
    return JSON.stringify(values);
  });
}

test('a rider whose location never answers types the pick-up', async ({ world, openApp }) => {
  const page = await openApp(await world.rider(), { locationMode: 'silent' });
  await chooseDestination(page);

  await page.getByRole('textbox', { name: 'Pick-up' }).fill('Fairmont');
  await page
    .getByRole('list', { name: 'Matching places' })
    .getByText(/^Fairmont/)
    .first()
    .click();

  await expect(page.getByRole('button', { name: 'Request ride' })).toBeEnabled();
});

test('a location that is accurate to 1,500 m asks for a pin', async ({ world, openApp }) => {
  const page = await openApp(await world.rider(), { locationMode: 'coarse' });

  await chooseDestination(page);

  await expect(page.getByText('Your location is only approximate')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pin on map' })).toBeVisible();
  await saveScreenshot(page, 'coarse-location');
});

test('four taps on Request during an 8 s authorisation make one trip and one hold', async ({
  world,
  openApp,
}) => {
  const { payments } = world.providers;
  const { authorize } = payments;
  const bank = new EventEmitter();
  const page = await openApp(await world.rider({ card: cards.good }));
  payments.authorize = async (request) => {
    await once(bank, 'answer');
    return authorize(request);
  };
  await chooseDestination(page);

  await page.getByRole('button', { name: 'Request ride' }).click({ clickCount: 4 });
  await expect.poll(() => bank.listenerCount('answer')).toBe(1);
  world.clock.advance(8);
  bank.emit('answer');

  await expect(page.getByRole('heading', { name: 'Finding your driver' })).toBeVisible();
  expect(await world.db.selectFrom('trips').select('id').execute()).toHaveLength(1);
  expect(payments.holds()).toMatchObject([{ state: 'authorized' }]);
});

test('a connected driver with no fix for 31 s gets no offer and is told why', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.driver({ at: pickup }), { position: pickup });
  await expect(page.getByText('Waiting for requests')).toBeVisible();
  await setLocationMode(page, 'silent');

  await world.advance(31);
  await requestRide(await world.rider());
  await world.advance();

  await expect(page.getByText('You won’t get requests')).toBeVisible();
  await expect(page.getByText('This phone has no GPS signal')).toBeVisible();
  await expect(page.getByText('Waiting for your position')).toBeVisible();
  expect(await world.db.selectFrom('offers').select('tripId').execute()).toEqual([]);
  await saveScreenshot(page, 'no-gps');
});

test('a socket that dies without closing shows "Reconnecting…" with the last position', async ({
  world,
  openApp,
}) => {
  const position = north(pickup, 500);
  const driver = await world.driver({ at: position });
  const { rider } = await rideUntil(world, 'accepted', { driver });
  const page = await openApp(rider, { hasOwnContext: true });
  let hasSignal = true;
  const deliveredTypes = [];
  await page.routeWebSocket(/\/v1\//, (socket) =>
    socket.connectToServer().onMessage((message) => {
      if (!hasSignal) return;
      socket.send(message);
      deliveredTypes.push(JSON.parse(message).type);
    }),
  );
  await page.clock.install({ time: world.clock.now() });
  await page.reload();
  await expect.poll(() => deliveredTypes).toContain('ready');
  const marker = page.getByRole('img', { name: 'Your cab' });
  await expect(marker).toBeVisible();

  hasSignal = false;
  await page.clock.fastForward(30_000);

  await expect(page.getByRole('alert').getByText('Reconnecting…')).toBeVisible();
  await expect(page.getByText(/Last seen \d\d? (s|min) ago/)).toBeVisible();
  expect(Number(await marker.getAttribute('data-lat'))).toBeCloseTo(position.lat, 4);
  await saveScreenshot(page, 'reconnecting');
});

test('an End that loses its reply shows the receipt’s fare for the road across a gap', async ({
  world,
  openApp,
}) => {
  world.providers.routing = routerOf(6, 10);
  const { driver } = await rideUntil(world, 'arrived');
  const page = await openApp(driver, { position: pickup, hasOwnContext: true });
  let hasSignal = true;
  await page.routeWebSocket(/\/v1\//, (socket) =>
    socket.connectToServer().onMessage((message) => hasSignal && socket.send(message)),
  );
  await page.route(/\/end$/, async (route) => {
    hasSignal = false;
    await route.fetch();
  });
  await page.reload();
  await page.getByRole('button', { name: 'Start trip' }).click();
  await expect(page.getByText('Running fare')).toBeVisible();

  await setLocationMode(page, 'silent');
  await world.advance(600);
  await expect(page.getByText('10 min')).toBeVisible();
  await setDevicePosition(page, dropoff);
  await setLocationMode(page, 'precise');
  await page.getByRole('button', { name: 'End trip' }).click();

  const amount = page.getByRole('status').getByText(/^\$/);
  await expect(amount).toBeVisible();
  const receipt = await world.db.selectFrom('receipts').selectAll().executeTakeFirstOrThrow();
  expect(receipt.totalCents).toBeGreaterThanOrEqual(2279);
  await expect(amount).toHaveText(`$${(receipt.totalCents / 100).toFixed(2)}`);
  await saveScreenshot(page, 'end-without-reply');
});

test('history and an opened receipt are readable offline, and wiped at sign-out', async ({
  world,
  openApp,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/ERR_INTERNET_DISCONNECTED/);
  const { rider } = await rideUntil(world, 'completed');
  const page = await openApp(rider, { path: '/history' });
  const historyRow = page.getByRole('button', { name: 'Completed' });
  await historyRow.click();
  await expect.poll(() => dumpDeviceStorage(page)).toContain('gstNumber');
  await expect(page.getByText('Base fare')).toBeVisible();

  // The app's own files still load, as they do on a phone.
  await page.route(/\/v1\//, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/v1\//, (socket) => socket.close());
  await page.goto('/history');
  await historyRow.click();
  await expect(page.getByText('Base fare')).toBeVisible();
  await saveScreenshot(page, 'offline-receipt');

  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect.poll(() => dumpDeviceStorage(page)).not.toContain(dropoff.label);
  expect(await dumpDeviceStorage(page)).not.toContain('totalCents');
});
