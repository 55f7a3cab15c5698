import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { announce } from '@resort-taxi/server/platform/live/messages.ts';
import { inTransaction } from '@resort-taxi/server/platform/transaction.ts';
import { about, dropoff, requestRide } from '../support/rides.ts';
import { expect, test } from './harness/test.ts';

const PAGE_SIZE = 50;

test('the browser’s title names the focused screen', async ({ world, openApp }) => {
  const page = await openApp(await world.rider(), { path: '/history' });
  await expect(page).toHaveTitle('Ride history · Resort Taxi');
});

test('history loads its next page when scrolled to the end during a refetch', async ({
  world,
  openApp,
}) => {
  const rider = await world.rider();
  for (let index = 0; index <= PAGE_SIZE; index++) {
    const trip = await requestRide(rider, { dropoff: { ...dropoff, label: `Chalet ${index}.` } });
    await rider.call(tripRoutes.cancel, about(trip));
  }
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
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByText('Chalet 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
  isPaused = false;
  await Promise.all(pausedRequests.map((route) => route.continue()));

  await expect(page.getByText('Chalet 0.')).toBeVisible();
});
