import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, baseTrack, rideUntil, routerOf } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

const completion = { minutes: 10, reachedDestination: true, reason: 'Phone died' };

/** Completes the base trip, whose track stops at 2.5 km, 30 minutes after Start. */
async function completeHalfTrackedTrip(world, overrides) {
  const { rider, driver, trip } = await rideUntil(world, 'in_progress');
  await world.advance(1800);
  await driver.upload(baseTrack(trip.startedAt).slice(0, 61));
  world.providers.routing = routerOf(3, 5);
  const agent = await world.agent();
  await agent.call(agentTripRoutes.complete, about(trip, { ...completion, ...overrides }));
  return rider.call(tripRoutes.receipt, about(trip));
}

test('the stated duration and the road to the destination are billed', async ({ world }) => {
  expect(await completeHalfTrackedTrip(world)).toMatchObject({
    distanceKm: 5.5,
    seconds: 600,
    totalCents: 2163,
  });
});

test('only the track is billed when the cab did not reach the destination', async ({ world }) => {
  const receipt = await completeHalfTrackedTrip(world, { reachedDestination: false });
  expect(receipt.distanceKm).toBe(2.5);
});

test('the billed duration is limited to the time since Start', async ({ world }) => {
  expect((await completeHalfTrackedTrip(world, { minutes: 90 })).seconds).toBe(1800);
});

test('a trip that has not started cannot be completed', async ({ world }) => {
  const { trip } = await rideUntil(world, 'arrived');
  await expect(
    (await world.agent()).call(agentTripRoutes.complete, about(trip, completion)),
  ).rejects.toMatchObject({ code: 'step_not_allowed' });
});
