import { randomUUID } from 'node:crypto';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { announce } from '@resort-taxi/server/platform/live/messages.ts';
import { inTransaction } from '@resort-taxi/server/platform/transaction.ts';
import { about, dropoff, requestRide } from '../support/rides.ts';
import { expect, test } from './harness/test.ts';

const PAGE_SIZE = 50;
/** More rows than the list mounts at once. */
const SCROLLING_TRIP_COUNT = 24;

const getChalet = (index) => ({ ...dropoff, label: `Chalet ${index}.` });
const getRow = (page, index) => page.getByRole('button', { name: getChalet(index).label });

/** Turns the mouse wheel until `row` is in the viewport. */
async function scrollDownTo(row) {
  await expect(async () => {
    await row.page().mouse.wheel(0, 10_000);
    await expect(row).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
}

/** Makes the first trip through the API, and the rest as copies of its rows, which is much faster. */
async function createCancelledTrips({ db }, rider, tripCount) {
  const firstTrip = await requestRide(rider, { dropoff: getChalet(0) });
  await rider.call(tripRoutes.cancel, about(firstTrip));
  const booking = await db.selectFrom('bookings').selectAll().executeTakeFirstOrThrow();
  const { number, ...trip } = await db.selectFrom('trips').selectAll().executeTakeFirstOrThrow();
  for (let index = 1; index < tripCount; index++) {
    const id = randomUUID();
    await db
      .insertInto('bookings')
      .values({ ...booking, id, dropoff: getChalet(index), quotedPath: null })
      .execute();
    await db
      .insertInto('trips')
      .values({ ...trip, id, bookingId: id })
      .execute();
  }
}

test('the browser’s title names the focused screen', async ({ world, openApp }) => {
  const page = await openApp(await world.rider(), { path: '/history' });
  await expect(page).toHaveTitle('Ride history · Resort Taxi');
});

test('history loads its next page when scrolled to the end during a refetch', async ({
  world,
  openApp,
}) => {
  const rider = await world.rider();
  await createCancelledTrips(world, rider, PAGE_SIZE + 1);
  const page = await openApp(rider, { path: '/history' });
  await page.getByText(`Chalet ${PAGE_SIZE}.`).hover();

  const pausedRequests = [];
  let isPaused = true;
  await page.route(
    ({ pathname }) => pathname === tripRoutes.list.path,
    (route) => (isPaused ? pausedRequests.push(route) : route.continue()),
  );
  await inTransaction(world.context, async (tx) => announce(tx, 'trips', { userId: rider.id }));
  await expect.poll(() => pausedRequests.length).toBeGreaterThan(0);
  await scrollDownTo(getRow(page, 1));
  isPaused = false;
  await Promise.all(pausedRequests.map((route) => route.continue()));

  await expect(page.getByText('Chalet 0.')).toBeVisible();
});

test('Tab follows the order of the rides while the history scrolls', async ({ world, openApp }) => {
  const rider = await world.rider();
  await createCancelledTrips(world, rider, SCROLLING_TRIP_COUNT);
  const page = await openApp(rider, { path: '/history' });
  await getRow(page, SCROLLING_TRIP_COUNT - 1).focus();

  for (let index = SCROLLING_TRIP_COUNT - 2; index >= 0; index--) {
    await getRow(page, index).waitFor();
    await page.keyboard.press('Tab');
    await expect(getRow(page, index)).toBeFocused();
  }
});

test('history keeps its scroll position while a ride is open', async ({ world, openApp }) => {
  const rider = await world.rider();
  await createCancelledTrips(world, rider, SCROLLING_TRIP_COUNT);
  const page = await openApp(rider, { path: '/history' });
  await getRow(page, SCROLLING_TRIP_COUNT - 1).hover();
  await scrollDownTo(getRow(page, 0));

  await getRow(page, 0).click();
  await page.waitForURL('**/trips/*');
  await page.goBack();

  await expect(getRow(page, 0)).toBeInViewport();
});
