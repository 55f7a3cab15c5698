import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, baseTrack, north, pickup, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

async function watchTrip({ rider, trip }) {
  const live = await rider.connect();
  live.send({ type: 'watch', tripId: trip.id });
  await live.next({ type: 'position' });
  return live;
}

/** Moves the cab `metres` north of the pick-up, and returns the message that `live` receives. */
async function relayFix(world, driver, live, metres) {
  const position = north(pickup, metres);
  world.clock.advance(1);
  await driver.moveTo(position);
  return live.next({ type: 'position', lat: position.lat });
}

test('a rider receives no position once the trip has ended', async ({ world }) => {
  const ride = await rideUntil(world, 'accepted');
  const live = await watchTrip(ride);
  const lastPosition = await relayFix(world, ride.driver, live, 10);
  await ride.rider.call(tripRoutes.cancel, about(ride.trip));

  const nextRide = await rideUntil(world, 'accepted', { driver: ride.driver });
  await relayFix(world, ride.driver, await watchTrip(nextRide), 20);
  await world.advance(1);
  await live.next({ type: 'heartbeat', now: world.clock.now().toISOString() });

  expect(live.messages.findLast(({ type }) => type === 'position')).toBe(lastPosition);
});

test('the time in a position message follows a change of status', async ({ world }) => {
  const ride = await rideUntil(world, 'accepted');
  const live = await watchTrip(ride);
  expect((await relayFix(world, ride.driver, live, 10)).etaSeconds).toBe(1);

  await ride.driver.call(tripRoutes.arrive, about(ride.trip));

  expect((await relayFix(world, ride.driver, live, 20)).etaSeconds).toBeNull();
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
