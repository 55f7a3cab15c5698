import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, north, pickup, requestRide, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

test('the timeline lists every offer, step and agent action in order', async ({ world }) => {
  const agent = await world.agent({ name: 'Noor' });
  const firstDriver = await world.driver({ name: 'Sam', at: pickup });
  const secondDriver = await world.driver({ name: 'Lee', at: north(pickup, 900) });
  const trip = await requestRide(await world.rider({ name: 'Alex' }));
  await world.advance();
  await firstDriver.call(dispatchRoutes.decline, about(trip));
  await world.advance();
  await secondDriver.call(dispatchRoutes.accept, about(trip));
  await agent.call(tripRoutes.cancel, about(trip, { reason: 'Road closed' }));

  expect((await agent.call(agentTripRoutes.detail, about(trip))).timeline).toMatchObject([
    { kind: 'requested', userName: 'Alex' },
    { kind: 'offered', userName: 'Sam' },
    { kind: 'offer_declined', userName: 'Sam' },
    { kind: 'offered', userName: 'Lee' },
    { kind: 'accepted', userName: 'Lee' },
    { kind: 'cancelled', userName: 'Noor' },
    { action: 'cancel_trip', userName: 'Noor', reason: 'Road closed' },
  ]);
});

test.for(['rider', 'driver'])('the trip’s %s cannot read its contacts', async (role, { world }) => {
  const ride = await rideUntil(world, 'accepted');
  await expect(ride[role].call(agentTripRoutes.detail, about(ride.trip))).rejects.toMatchObject({
    status: 404,
  });
});
