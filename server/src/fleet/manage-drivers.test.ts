import { randomUUID } from 'node:crypto';
import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { driverProfileSchema, fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { addSeconds, DAY } from '@resort-taxi/domain/time.ts';
import { expect } from 'vitest';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, dropoff, pickup, rideUntil } from '@resort-taxi/test/support/rides.ts';

async function changePlate(world, driver, plate) {
  const agent = await world.agent();
  const body = { ...driverProfileSchema.parse(driver), plate };
  return agent.call(fleetRoutes.update, { params: { userId: driver.id }, body });
}

test('search ignores case, accents and punctuation in every field', async ({ world }) => {
  const driver = await world.driver({
    name: 'Chloé Roy',
    email: 'croy@example.org',
    phone: '+16045550142',
    cab: { cabNumber: 15, plate: 'RT8 15N', licenceNo: '8812345' },
  });
  await world.driver({ cab: { cabNumber: 151, plate: 'AB1 15C' } });
  const agent = await world.agent();
  const searches = ['chloe', 'CROY@', '(604) 555-0142', '15', 'Cab 15', 'rt8-15n', '8812345'];
  for (const search of searches) {
    const { items } = await agent.call(fleetRoutes.list, { query: { search } });
    expect(items, search).toMatchObject([{ userId: driver.id }]);
  }
});

test('paging returns each driver once when drivers share a cab', async ({ world }) => {
  for (const cabNumber of [7, 3, 7]) await world.driver({ cab: { cabNumber } });
  const agent = await world.agent();
  const first = await agent.call(fleetRoutes.list, { query: { limit: 2 } });
  const second = await agent.call(fleetRoutes.list, { query: { limit: 2, cursor: first.next } });
  const drivers = [...first.items, ...second.items];
  expect(drivers.map(({ cabNumber }) => cabNumber)).toEqual([3, 7, 7]);
  expect(new Set(drivers.map(({ userId }) => userId)).size).toBe(3);
});

test('the list reports each driver’s duty status', async ({ world }) => {
  await rideUntil(world, 'accepted');
  await world.driver({ at: pickup });
  await world.driver();
  const { items } = await (await world.agent()).call(fleetRoutes.list);
  expect(items.map(({ duty }) => duty)).toEqual(['on_trip', 'online', 'offline']);
});

test('a waiting rider sees the corrected plate', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'accepted');
  await changePlate(world, driver, 'new 123');
  expect((await rider.call(tripRoutes.get, about(trip))).driver.plate).toBe('NEW 123');
});

test('a completed trip keeps its plate', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'completed');
  await changePlate(world, driver, 'NEW 123');
  expect((await rider.call(tripRoutes.get, about(trip))).driver.plate).toBe(driver.plate);
});

test('a new plate splits the open shift and leaves the driver online', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  await changePlate(world, driver, 'NEW 123');
  const shifts = await world.db.selectFrom('shifts').selectAll().orderBy('id').execute();
  expect(shifts).toMatchObject([
    { plate: driver.plate, endedAt: world.clock.now() },
    { plate: 'NEW 123', endedAt: null },
  ]);
});

test('a rider with an open reservation is not made a driver', async ({ world }) => {
  const [rider, agent] = [await world.rider(), await world.agent()];
  const pickupAt = addSeconds(world.clock.now(), DAY);
  await rider.call(bookingRoutes.create, {
    body: { id: randomUUID(), pickup, dropoff, paymentMethod: 'driver', pickupAt },
  });
  const body = { ...driverProfileSchema.parse(await world.driver()), contact: rider.email };
  await expect(agent.call(fleetRoutes.add, { body })).rejects.toMatchObject({
    code: 'rider_has_reservation',
  });
});
