import { randomUUID } from 'node:crypto';
import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  about,
  cards,
  north,
  pickup,
  requestRide,
  rideUntil,
} from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

const outsideMatchRadius = north(pickup, 25_000);

const getOfferedTripId = async (driver) => (await driver.call(dispatchRoutes.offer)).offer?.tripId;

async function offerTrip(world, trip, driver) {
  return (await world.agent()).call(agentTripRoutes.offer, about(trip, { driverId: driver.id }));
}

async function redispatchTrip(world, trip, body = {}) {
  const input = about(trip, { id: randomUUID(), ...body });
  const { tripId } = await (await world.agent()).call(agentTripRoutes.redispatch, input);
  return { id: tripId };
}

test('a chosen cab outside the match radius takes over the live offer', async ({ world }) => {
  const nearDriver = await world.driver({ at: pickup });
  const farDriver = await world.driver({ at: outsideMatchRadius });
  const trip = await requestRide(await world.rider());
  await world.advance();
  await offerTrip(world, trip, farDriver);

  expect(await getOfferedTripId(nearDriver)).toBeUndefined();
  expect(await getOfferedTripId(farDriver)).toBe(trip.id);
});

test('a cab without the required equipment cannot be chosen', async ({ world }) => {
  await world.driver({ cab: { hasRamp: true } });
  const sedanDriver = await world.driver({ at: pickup });
  const trip = await requestRide(await world.rider(), { needs: { wheelchair: true } });
  await expect(offerTrip(world, trip, sedanDriver)).rejects.toMatchObject({
    code: 'cab_does_not_fit',
  });
});

test('a cab on another trip cannot be chosen', async ({ world }) => {
  const { driver } = await rideUntil(world, 'accepted');
  const trip = await requestRide(await world.rider());
  await expect(offerTrip(world, trip, driver)).rejects.toMatchObject({ code: 'cab_unavailable' });
});

test('a driver who declined the trip cannot be chosen', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  const trip = await requestRide(await world.rider());
  await world.advance();
  await driver.call(dispatchRoutes.decline, about(trip));
  await expect(offerTrip(world, trip, driver)).rejects.toMatchObject({ code: 'cab_passed_trip' });
});

test('replacing a cab charges no fee and reuses the card hold', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'accepted', { card: cards.good });
  await world.advance(400);
  const replacementDriver = await world.driver({ at: north(pickup, 500) });
  const newTrip = await redispatchTrip(world, trip);
  await world.advance();
  await replacementDriver.call(dispatchRoutes.accept, about(newTrip));
  await world.advance(400);

  expect(await rider.call(tripRoutes.get, about(trip))).toMatchObject({
    status: 'cancelled',
    totalCents: null,
    nextTripId: newTrip.id,
  });
  expect(world.providers.payments.holds()).toMatchObject([{ state: 'authorized' }]);
});

test('a refused replacement leaves the current cab on the trip', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'accepted');
  const offlineDriver = await world.driver();
  await expect(redispatchTrip(world, trip, { driverId: offlineDriver.id })).rejects.toMatchObject({
    code: 'cab_unavailable',
  });
  expect(await rider.call(tripRoutes.get, about(trip))).toMatchObject({ status: 'accepted' });
});

test('a repeated replacement returns the same trip', async ({ world }) => {
  const { trip } = await rideUntil(world, 'accepted');
  const newTrip = await redispatchTrip(world, trip);
  expect(await redispatchTrip(world, trip, newTrip)).toEqual(newTrip);
});

test('a request that found no driver can be sent a distant cab', async ({ world }) => {
  const trip = await requestRide(await world.rider({ card: cards.good }), {
    paymentMethod: 'card',
  });
  await world.advance(120);
  await world.advance(300);
  const driver = await world.driver({ at: outsideMatchRadius });
  const newTrip = await redispatchTrip(world, trip, { driverId: driver.id });
  await world.advance();
  expect(await getOfferedTripId(driver)).toBe(newTrip.id);
});

test('a trip that the rider cancelled cannot be redispatched', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'accepted');
  await rider.call(tripRoutes.cancel, about(trip));
  await expect(redispatchTrip(world, trip)).rejects.toMatchObject({ code: 'trip_cancelled' });
});

test('a rider’s cancel that arrives after a replacement cancels the new trip', async ({
  world,
}) => {
  const { rider, trip } = await rideUntil(world, 'accepted');
  const agent = await world.agent();
  await agent.call(agentTripRoutes.redispatch, about(trip, { id: randomUUID() }));
  await rider.call(tripRoutes.cancel, about(trip));
  expect(await rider.call(tripRoutes.current)).toEqual({ trip: null });
});
