import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, baseTrack, north, pickup, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

const formatSecondsAgo = (world, seconds) =>
  new Date(world.clock.now() - seconds * 1000).toISOString();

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

test.for(['start', 'end'])('%s is refused before Arrived', async (step, { world }) => {
  const { driver, trip } = await rideUntil(world, 'accepted');
  await expect(driver.call(tripRoutes[step], about(trip))).rejects.toMatchObject({
    code: 'step_not_allowed',
  });
});

test('a rider cannot cancel after Start', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'in_progress');
  await expect(rider.call(tripRoutes.cancel, about(trip))).rejects.toMatchObject({
    code: 'step_not_allowed',
  });
});

test('a repeated step changes nothing', async ({ world }) => {
  const { driver, trip } = await rideUntil(world, 'in_progress');
  const [endedTrip] = await Promise.all([1, 2].map(() => driver.call(tripRoutes.end, about(trip))));

  await world.advance(60);
  for (const step of [tripRoutes.arrive, tripRoutes.start, tripRoutes.end])
    expect(await driver.call(step, about(trip))).toEqual(endedTrip);
});

test('a step’s time is clamped between the step before it and now', async ({ world }) => {
  const { driver, trip } = await rideUntil(world, 'arrived');
  await driver.call(tripRoutes.start, about(trip, { at: formatSecondsAgo(world, 3600) }));
  await world.advance(600);
  await driver.call(tripRoutes.end, about(trip, { at: formatSecondsAgo(world, -3600) }));
  expect(await driver.call(tripRoutes.receipt, about(trip))).toMatchObject({ seconds: 600 });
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
