import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import {
  about,
  baseTrack,
  north,
  pickup,
  requestRide,
  rideUntil,
  routerOf,
} from '@resort-taxi/test/support/rides.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { expect } from 'vitest';

const formatSecondsAgo = (world, seconds) =>
  new Date(world.clock.now() - seconds * 1000).toISOString();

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

test('the server refuses a journey outside the area, and while the router is down', async ({
  world,
}) => {
  const rider = await world.rider();
  await expect(
    requestRide(rider, { pickup: { label: 'Far', ...north(pickup, 60_000) } }),
  ).rejects.toThrow('Outside our service area');
  world.providers.routing = { route: () => Promise.reject(new Error('Down')) };
  await expect(requestRide(rider)).rejects.toMatchObject({ code: 'routing_unavailable' });
});

test('a rider has one open trip, however the requests race', async ({ world }) => {
  const rider = await world.rider();
  const results = await Promise.allSettled([1, 2, 3].map(() => requestRide(rider)));
  expect(results.map(({ value, reason }) => value?.status ?? reason.code).sort()).toEqual([
    'requested',
    'trip_already_open',
    'trip_already_open',
  ]);
});

test('Arrived is judged by where the cab was at the tap', async ({ world }) => {
  const driver = await world.driver({ at: north(pickup, 400) });
  const { trip } = await rideUntil(world, 'accepted', { driver });
  const arrive = (at) => driver.call(tripRoutes.arrive, about(trip, { at }));
  await expect(arrive()).rejects.toMatchObject({ code: 'too_far_from_pickup' });

  for (const metres of [100, 900]) {
    await world.advance(60);
    await driver.moveTo(north(pickup, metres));
  }
  await expect(arrive(formatSecondsAgo(world, 61))).rejects.toMatchObject({
    code: 'too_far_from_pickup',
  });
  expect(await arrive(formatSecondsAgo(world, 60))).toMatchObject({
    status: 'arrived',
    arrivedAt: formatSecondsAgo(world, 60),
  });
});

test('steps keep their order, and a repeat changes nothing', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'accepted');
  for (const step of [tripRoutes.start, tripRoutes.end]) {
    await expect(driver.call(step, about(trip))).rejects.toMatchObject({
      code: 'step_not_allowed',
    });
  }
  await driver.call(tripRoutes.arrive, about(trip));
  await driver.call(tripRoutes.start, about(trip));
  await expect(rider.call(tripRoutes.cancel, about(trip))).rejects.toMatchObject({
    code: 'step_not_allowed',
  });
  const [ended] = await Promise.all([1, 2].map(() => driver.call(tripRoutes.end, about(trip))));

  await world.advance(60);
  for (const step of [tripRoutes.arrive, tripRoutes.start, tripRoutes.end])
    expect(await driver.call(step, about(trip))).toEqual(ended);
});

test('a step’s time is clamped between the step before it and now', async ({ world }) => {
  const { driver, trip } = await rideUntil(world, 'arrived');
  await driver.call(tripRoutes.start, about(trip, { at: formatSecondsAgo(world, 3600) }));
  await world.advance(600);
  await driver.call(tripRoutes.end, about(trip, { at: formatSecondsAgo(world, -3600) }));
  expect(await driver.call(tripRoutes.receipt, about(trip))).toMatchObject({ seconds: 600 });
});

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
      { ...track[2], at: formatSecondsAgo(world, -60) },
      ...track.slice(1),
    ],
  ]);
  expect(uploads).toMatchObject([{ stored: 120, rejected: 4 }]);
  expect(receipt.totalCents).toBe(2048);
});

test('the rider’s marker neither jumps to an outlier nor moves back to a late one', async ({
  world,
}) => {
  const { rider, driver, trip } = await rideUntil(world, 'in_progress');
  const live = await rider.connect();
  live.send({ type: 'watch', tripId: trip.id });
  await live.next({ type: 'position' });
  await world.advance(30);
  const track = baseTrack(trip.startedAt);
  for (const point of [track[1], { ...track[2], lng: -122.922 }, track[4], track[3], track[5]])
    await driver.upload([point]);

  await live.next({ type: 'position', at: track[5].at });
  const shown = live.messages.filter(({ type }) => type === 'position').map(({ at }) => at);
  expect(shown).not.toContain(track[2].at);
  expect(shown).not.toContain(track[3].at);
});

test('a ride ended without signal is billed from its tap, whenever that arrives', async ({
  world,
}) => {
  const { rider, driver, trip } = await rideUntil(world, 'in_progress');
  const track = baseTrack(trip.startedAt);
  await world.advance(1800);
  expect(await rider.call(tripRoutes.get, about(trip))).toMatchObject({ status: 'in_progress' });
  await driver.upload([...track, { ...north(track[120], 3000), at: formatSecondsAgo(world, 900) }]);
  const { at } = track[120];
  expect(await driver.call(tripRoutes.end, about(trip, { at }))).toMatchObject({
    endedAt: at,
    totalCents: 2048,
  });
});

test.for([
  ['an exact router bills the road', {}, {}, 6],
  ['an approximate router bills the straight line', { approximate: true }, {}, 5],
  ['a detour that no cab could have driven in the time is not billed', { metres: 30_000 }, {}, 5],
  ['a fare collected offline stays as the phone showed it', {}, { offline: true }, 5],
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

test('a cancel that beats an offline Start stands, and agents hear of the ride', async ({
  world,
}) => {
  const { rider, driver, trip } = await rideUntil(world, 'arrived');
  await world.advance(60);
  await rider.call(tripRoutes.cancel, about(trip));
  await expect(
    driver.call(tripRoutes.start, about(trip, { at: formatSecondsAgo(world, 30) })),
  ).rejects.toMatchObject({ code: 'trip_cancelled' });
  expect(await world.listAttentionKinds()).toContain('unbilled_ride');
});

test('Cancel racing Start has one winner, and both parties see the same', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'arrived');
  const [cancel, start] = await Promise.all([
    rider.send(tripRoutes.cancel, about(trip)),
    driver.send(tripRoutes.start, about(trip)),
  ]);
  expect([cancel.status, start.status].sort()).toEqual([200, 409]);
  for (const party of [rider, driver]) {
    expect((await party.call(tripRoutes.get, about(trip))).status).toBe(
      cancel.ok ? 'cancelled' : 'in_progress',
    );
  }
});

test('history is paged, newest first', async ({ world }) => {
  const rider = await world.rider();
  const ids = [];
  for (let ride = 0; ride < 3; ride++)
    ids.unshift((await rider.call(tripRoutes.cancel, about(await requestRide(rider)))).id);
  const first = await rider.call(tripRoutes.list, { query: { limit: 2 } });
  const second = await rider.call(tripRoutes.list, { query: { limit: 2, cursor: first.next } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.next).toBeNull();
});
