import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, baseTrack, rideUntil, routerOf } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

/** Rides the base trip, with its track uploaded in the batches that `splitIntoBatches` makes of it. */
async function rideWithBatches(world, splitIntoBatches, { endBody = {}, ...details } = {}) {
  const { rider, driver, trip } = await rideUntil(world, 'in_progress', details);
  await world.advance(600);
  const uploads = [];
  for (const batch of splitIntoBatches(baseTrack(trip.startedAt)))
    uploads.push(await driver.upload(batch));
  await driver.call(tripRoutes.end, about(trip, endBody));
  return { uploads, receipt: await rider.call(tripRoutes.receipt, about(trip)) };
}

test('fixes out of order and a repeated batch are each stored and billed once', async ({
  world,
}) => {
  const { uploads, receipt } = await rideWithBatches(world, (track) => [
    track.slice(0, 40),
    [track[80]],
    track.slice(40, 80),
    track.slice(40, 80),
    track.slice(81),
  ]);
  // Fix 0 was stored when the driver went online.
  expect(uploads.map(({ stored }) => stored)).toEqual([39, 1, 40, 0, 40]);
  expect(receipt.totalCents).toBe(2048);
});

test('invalid points are rejected and the rest of the batch is stored', async ({ world }) => {
  const { uploads, receipt } = await rideWithBatches(world, (track) => [
    [
      { ...track[0], lat: 999 },
      null,
      { ...track[1], at: 'noon' },
      { ...track[2], at: addSeconds(world.clock.now(), 60).toISOString() },
      ...track.slice(1),
    ],
  ]);
  expect(uploads).toMatchObject([{ stored: 120, rejected: 4 }]);
  expect(receipt.totalCents).toBe(2048);
});

test.for([
  ['an exact router bills the road', {}, {}, 6],
  ['an approximate router bills the straight line', { approximate: true }, {}, 5],
  ['a detour that no cab could have driven in the time is not billed', { metres: 30_000 }, {}, 5],
  ['a fare collected offline stays as the phone showed it', {}, { offline: true }, 5],
  [
    '`extraRoadMetres` that the server did not measure are not billed',
    {},
    { extraRoadMetres: 900 },
    5,
  ],
])('across a four-minute gap, %s', async ([, road, endBody, distanceKm], { world }) => {
  const { route } = routerOf(3, 4);
  world.providers.routing = {
    route: async (from, to) => ({ ...(await route(from, to)), ...road }),
  };
  const { receipt } = await rideWithBatches(
    world,
    (track) => [track.slice(0, 41), track.slice(88)],
    {
      endBody,
    },
  );
  expect(receipt.distanceKm).toBe(distanceKm);
});

test('a ride with no track bills the estimated distance and is flagged', async ({ world }) => {
  world.providers.routing = routerOf(4.2, 9);
  const { driver, trip } = await rideUntil(world, 'in_progress');
  world.providers.routing = { route: () => Promise.reject(new Error('Down')) };
  await world.advance(600);
  await driver.call(tripRoutes.end, about(trip));
  expect(await driver.call(tripRoutes.receipt, about(trip))).toMatchObject({
    distanceKm: 4.2,
    seconds: 600,
  });
  expect(await world.listAttentionKinds()).toContain('no_track');
});
