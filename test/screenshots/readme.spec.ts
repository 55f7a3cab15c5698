import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { FIX_INTERVAL_SECONDS } from '@resort-taxi/domain/fix.ts';
import { bundledPlace } from '@resort-taxi/domain/places/bundled-places.ts';
import { chooseDestination } from '../browser/harness/actions.ts';
import { test as browserTest, expect, saveScreenshot } from '../browser/harness/test.ts';
import { about, cards, requestRide, rideUntil } from '../support/rides.ts';

const MAP_TIMEOUT_MS = 90_000;

const pickup = bundledPlace('Fairmont Chateau Whistler');
const dropoff = bundledPlace('Creekside Gondola');
const cabPosition = bundledPlace('Highway 99 at Village Gate');

/** Status, rider, driver, pick-up and destination of the other trips on the board. */
const otherTrips = [
  ['in_progress', 'Jordan Park', 'Chris Romero', 'Alpine Way', 'Westin Resort & Spa'],
  ['in_progress', 'Maya Tremblay', 'Dana Fox', 'Bayshore Drive', 'Meadow Lane'],
  ['in_progress', 'Priya Nair', 'Ari Zand', 'Alta Vista', 'Hilton Whistler Resort'],
  ['arrived', 'Tom Becker', 'Eva Lind', 'Emerald Estates', 'Aava Hotel'],
  ['arrived', 'Jamie Lee', 'Lee Wong', 'Cheakamus Crossing', 'Nita Lake Lodge'],
];

const test = browserTest.extend({
  /** Adds an online cab that keeps reporting `position`, so that it never shows as silent. */
  async addCab({ world }, use) {
    const timers = [];
    await use(async (name, position) => {
      const driver = await world.driver({ name, at: position, cab: { hasSkiRack: true } });
      timers.push(setInterval(() => driver.moveTo(position), FIX_INTERVAL_SECONDS * 1000));
      return driver;
    });
    timers.forEach(clearInterval);
  },
});

async function seedOtherTrips(world, addCab) {
  for (const [status, riderName, driverName, pickupLabel, dropoffLabel] of otherTrips) {
    await rideUntil(world, status, {
      rider: await world.rider({ name: riderName }),
      driver: await addCab(driverName, bundledPlace(pickupLabel)),
      pickup: bundledPlace(pickupLabel),
      dropoff: bundledPlace(dropoffLabel),
    });
  }
}

/** MapLibre is a lazy chunk, and `saveScreenshot` waits only for a map that is already mounted. */
async function saveMapScreenshot(page, name) {
  const renderedMap = page.locator('[aria-busy=false] .maplibregl-map').filter({ visible: true });
  await expect(renderedMap).not.toHaveCount(0, { timeout: MAP_TIMEOUT_MS });
  await saveScreenshot(page, name);
}

test('one ride appears to its rider, its driver and an agent', async ({
  world,
  openApp,
  addCab,
}) => {
  await seedOtherTrips(world, addCab);
  await addCab('Kai Ueda', bundledPlace('Nesters'));
  const driver = await addCab('Sam Kaur', cabPosition);
  const rider = await world.rider({ card: cards.good });

  const riderPage = await openApp(rider, { position: pickup });
  await chooseDestination(riderPage, dropoff.label);
  await expect(riderPage.getByText('The most you’ll pay')).toBeVisible();
  await saveMapScreenshot(riderPage, 'rider-booking');

  const trip = await requestRide(rider, { pickup, dropoff, paymentMethod: 'card' });
  await world.advance();
  await driver.call(dispatchRoutes.accept, about(trip));
  await riderPage.close();

  const agentPage = await openApp(await world.agent());
  await expect(agentPage.getByText(rider.name).first()).toBeVisible();
  // The first click dismisses the prompt to enable alert sounds.
  await agentPage.getByRole('heading', { name: 'Live board' }).click();
  await saveMapScreenshot(agentPage, 'agent-board');
  await agentPage.close();

  const tripPage = await openApp(rider, { position: pickup, path: `/trips/${trip.id}` });
  await expect(tripPage.getByText(driver.plate).first()).toBeVisible();
  await saveMapScreenshot(tripPage, 'rider-trip');
  await tripPage.close();

  const driverPage = await openApp(driver, { position: cabPosition, colorScheme: 'dark' });
  await expect(driverPage.getByRole('button', { name: 'Arrived at pick-up' })).toBeVisible();
  await saveMapScreenshot(driverPage, 'driver-trip');
});
