import { simulatedDrivers } from '@resort-taxi/dev/accounts.ts';
import { createSimulatedFleet } from '@resort-taxi/dev/demo/simulated-fleet.ts';
import { seedAccounts } from '@resort-taxi/dev/server/seed-accounts.ts';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { metresBetween } from '@resort-taxi/domain/geo.ts';
import { bundledPlace } from '@resort-taxi/domain/places/bundled-places.ts';
import { secondsBetween } from '@resort-taxi/domain/time.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { about, requestRide } from '../support/rides.ts';

const TIMEOUT_SECONDS = 180;
const [simulatedDriver] = simulatedDrivers;
const pickup = bundledPlace('Fairmont Chateau Whistler');
const dropoff = bundledPlace('Creekside Gondola');

/** Brings one simulated cab online, then requests a ride. */
async function requestDemoRide(world, riderDetails = {}) {
  await seedAccounts(world.context, [simulatedDriver]);
  const fleet = createSimulatedFleet(world, [simulatedDriver]);
  await fleet.simulateSecond();
  const rider = await world.rider(riderDetails);
  const trip = await requestRide(rider, { pickup, dropoff });

  async function simulateUntil(predicate) {
    for (let seconds = 0; seconds < TIMEOUT_SECONDS; seconds++) {
      await world.advance(1);
      await fleet.simulateSecond();
      if (await predicate()) return;
    }
    throw new Error(`The predicate was still false after ${TIMEOUT_SECONDS} simulated seconds`);
  }

  return { rider, trip, simulateUntil, getTrip: () => rider.call(tripRoutes.get, about(trip)) };
}

test('a simulated cab completes a metered demo ride in about two minutes', async ({ world }) => {
  const { rider, trip, simulateUntil, getTrip } = await requestDemoRide(world);

  await simulateUntil(async () => (await getTrip()).status === 'completed');

  expect(secondsBetween(new Date(trip.requestedAt), world.clock.now())).toBeLessThan(150);
  const receipt = await rider.call(tripRoutes.receipt, about(trip));
  expect(receipt.distanceKm).toBeGreaterThan(metresBetween(pickup, dropoff) / 1000);
  // A track that the meter rejects is billed at the estimated distance.
  expect(receipt.distanceKm).not.toBe(trip.estimate.distanceKm);
});

test('a simulated cab starts a trip that requires a boarding code', async ({ world }) => {
  const { simulateUntil, getTrip } = await requestDemoRide(world, { wantsBoardingCode: true });

  await simulateUntil(async () => (await getTrip()).startedAt);

  expect(await getTrip()).toMatchObject({ status: 'in_progress' });
});

/** Returns once the request is offered to a driver who is farther away than the simulated cab. */
async function offerToManualDriver(world) {
  const driver = await world.driver({ at: bundledPlace('Nita Lake Lodge') });
  const ride = await requestDemoRide(world);
  await ride.simulateUntil(async () => (await driver.call(dispatchRoutes.offer)).offer);
  return { driver, ...ride };
}

test('simulated cabs leave a request to an online driver who is not simulated', async ({
  world,
}) => {
  const { driver, trip } = await offerToManualDriver(world);

  const acceptedTrip = await driver.call(dispatchRoutes.accept, about(trip));

  expect(acceptedTrip.driver.plate).toBe(driver.plate);
});

test('a simulated cab accepts a request that the other driver declined', async ({ world }) => {
  const { driver, trip, simulateUntil, getTrip } = await offerToManualDriver(world);

  await driver.call(dispatchRoutes.decline, about(trip));
  await simulateUntil(async () => (await getTrip()).status !== 'requested');

  expect((await getTrip()).driver?.plate).toBe(simulatedDriver.vehicle.plate);
});
