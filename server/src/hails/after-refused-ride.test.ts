import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { HOUR } from '@resort-taxi/domain/time.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  advanceAndSettle,
  readBooking,
  setUpAcceptedReservation,
} from '@resort-taxi/test/support/bookings.ts';
import { about, startHail } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

/** The server refuses Start and End, because it has no Arrived. */
async function startHailAfterRefusedRide(world) {
  const ride = await setUpAcceptedReservation(world);
  for (const route of [tripRoutes.start, tripRoutes.end]) {
    const step = ride.driver.call(route, about(ride.trip, { at: world.clock.now().toISOString() }));
    await expect(step).rejects.toMatchObject({ code: 'step_not_allowed' });
    world.clock.advance(10);
  }
  await startHail(ride.driver);
  await advanceAndSettle(world);
  return ride;
}

test('the refused ride gets no replacement cab', async ({ world }) => {
  const { rider, booking, trip } = await startHailAfterRefusedRide(world);
  expect(await readBooking(rider, booking)).toMatchObject({ status: 'completed', tripId: trip.id });
});

test('its rider is not alerted to a cancellation', async ({ world }) => {
  const { rider } = await startHailAfterRefusedRide(world);
  const live = await rider.connect({ after: 0 });
  expect(await live.next({ type: 'trip_status', status: 'cancelled' })).toMatchObject({
    alert: null,
  });
});

test('an agent can bill it from its card hold an hour later', async ({ world }) => {
  const { trip } = await startHailAfterRefusedRide(world);
  await advanceAndSettle(world, HOUR);

  const agent = await world.agent();
  await agent.call(agentTripRoutes.bill, about(trip, { reason: 'The ride took place' }));
  await world.advance();

  expect(await world.db.selectFrom('payments').select('state').execute()).toEqual([
    { state: 'captured' },
  ]);
});
