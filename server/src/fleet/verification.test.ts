import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { about, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { expect } from 'vitest';

const goOnline = (driver) => driver.call(driverRoutes.setStatus, { body: { online: true } });
const buildDriverInput = (driver) => ({
  params: { userId: driver.id },
  body: { reason: 'Checked by phone' },
});

test('a driver goes online only while verified', async ({ world }) => {
  const agent = await world.agent();
  const driver = await world.driver({ cab: { verification: 'pending' } });
  await expect(goOnline(driver)).rejects.toMatchObject({ code: 'not_verified' });
  await agent.call(fleetRoutes.verify, buildDriverInput(driver));
  expect(await goOnline(driver)).toMatchObject({ online: true });

  await agent.call(fleetRoutes.suspend, buildDriverInput(driver));
  expect(await driver.call(driverRoutes.status)).toMatchObject({ online: false });
  await expect(goOnline(driver)).rejects.toMatchObject({ code: 'suspended' });
});

test('a suspension before Start cancels the trip for free', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'arrived');
  await world.advance(400);
  await (await world.agent()).call(fleetRoutes.suspend, buildDriverInput(driver));
  expect(await rider.call(tripRoutes.get, about(trip))).toMatchObject({
    status: 'cancelled',
    cancelReason: null,
    totalCents: null,
  });
});

test('a driver suspended after Start finishes the ride, and agents are alerted', async ({
  world,
}) => {
  const { driver, trip } = await rideUntil(world, 'in_progress');
  await (await world.agent()).call(fleetRoutes.suspend, buildDriverInput(driver));
  expect(await world.listAttentionKinds()).toEqual(['suspended_on_trip']);
  expect(await driver.call(tripRoutes.end, about(trip))).toMatchObject({ status: 'completed' });
});
