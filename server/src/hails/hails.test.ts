import { randomUUID } from 'node:crypto';
import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { endRide } from '@resort-taxi/test/support/billing.ts';
import { addPlace } from '@resort-taxi/test/support/places.ts';
import {
  about,
  dropoff,
  north,
  pickup,
  requestRide,
  rideUntil,
  startHail,
} from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

async function suspendDriver(world, driver) {
  const agent = await world.agent();
  await agent.call(fleetRoutes.suspend, { params: { userId: driver.id } });
}

test('a hail starts in progress, with no rider, paid to the driver', async ({ world }) => {
  expect(await startHail(await world.driver({ at: pickup }))).toMatchObject({
    kind: 'hail',
    status: 'in_progress',
    rider: null,
    dropoff: null,
    capCents: null,
    paymentMethod: 'driver',
    startedAt: world.clock.now().toISOString(),
  });
});

test('a hail without a destination is billed by the meter', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  const trip = await endRide(world, { driver, trip: await startHail(driver) }, 120);
  expect(trip.totalCents).toBe(2048);
});

test('a hail without a destination records where it ended', async ({ world }) => {
  const chalet = { ...dropoff, label: 'Cedar Chalet' };
  await addPlace(await world.agent(), chalet);
  const driver = await world.driver({ at: pickup });
  const trip = await endRide(world, { driver, trip: await startHail(driver) }, 120);
  expect(trip.dropoff).toEqual(chalet);
});

test('a hail without a track does not record its pick-up as the drop-off', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  const trip = await startHail(driver);
  await world.advance(600);
  expect((await driver.call(tripRoutes.end, about(trip))).dropoff).toBeNull();
});

test('a driver on a hail gets no offer', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  await startHail(driver);
  await requestRide(await world.rider());
  await world.advance();
  expect(await driver.call(dispatchRoutes.offer)).toEqual({ offer: null });
});

test('starting a hail passes the open offer to the next driver', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  const nextDriver = await world.driver({ at: north(pickup, 2000) });
  const trip = await requestRide(await world.rider());
  await world.advance();
  await startHail(driver);
  await world.advance();
  expect((await nextDriver.call(dispatchRoutes.offer)).offer).toMatchObject({ tripId: trip.id });
});

test('starting a hail ends a break', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  await driver.call(driverRoutes.setStatus, { body: { online: true, onBreak: true } });
  await startHail(driver);
  expect((await driver.call(driverRoutes.status)).breakStartedAt).toBeNull();
});

test('concurrent requests with one id create one trip', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  const id = randomUUID();
  const trips = await Promise.all([startHail(driver, { id }), startHail(driver, { id })]);
  expect(trips[1]).toEqual(trips[0]);
});

test('the id of another trip is refused', async ({ world }) => {
  const { id } = await requestRide(await world.rider());
  const driver = await world.driver({ at: pickup });
  await expect(startHail(driver, { id })).rejects.toMatchObject({ code: 'id_taken' });
});

test('an offline driver is refused', async ({ world }) => {
  await expect(startHail(await world.driver())).rejects.toMatchObject({ code: 'driver_offline' });
});

test('a driver with an open trip is refused', async ({ world }) => {
  const { driver } = await rideUntil(world, 'accepted');
  await expect(startHail(driver)).rejects.toMatchObject({ code: 'driver_on_trip' });
});

test('a pick-up outside the service area is refused', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  const distantPickup = { ...pickup, ...north(pickup, 60_000) };
  await expect(startHail(driver, { pickup: distantPickup })).rejects.toThrow(
    'Outside our service area',
  );
});

test('a suspended driver is refused', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  await suspendDriver(world, driver);
  await expect(startHail(driver)).rejects.toMatchObject({ code: 'suspended' });
});

test('a hail queued before a suspension starts at its tap time', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  const at = world.clock.now().toISOString();
  await world.advance(120);
  await suspendDriver(world, driver);
  expect((await startHail(driver, { at })).startedAt).toBe(at);
});

test('a hail cannot start before the previous trip ended', async ({ world }) => {
  const { driver, trip } = await rideUntil(world, 'completed');
  expect((await startHail(driver, { at: trip.startedAt })).startedAt).toBe(trip.endedAt);
});

test.for([
  ['a cancel', async (world, driver) => (await rideUntil(world, 'arrived', { driver })).trip],
  ['a void', (world, driver) => startHail(driver)],
])('a hail queued behind %s starts at its tap time', async ([, openPreviousTrip], { world }) => {
  const driver = await world.driver({ at: pickup });
  const previousTrip = await openPreviousTrip(world, driver);
  await world.advance(60);
  const at = world.clock.now().toISOString();
  await world.advance(600);

  await driver.call(tripRoutes.cancel, about(previousTrip));

  expect((await startHail(driver, { at })).startedAt).toBe(at);
});

test('a hail cannot start before the shift', async ({ world }) => {
  const shiftStart = world.clock.now().toISOString();
  const driver = await world.driver({ at: pickup });
  await world.advance(60);
  expect((await startHail(driver, { at: '2020-01-01T00:00:00Z' })).startedAt).toBe(shiftStart);
});
