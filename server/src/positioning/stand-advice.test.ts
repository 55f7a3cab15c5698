import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { standAdviceRoute } from '@resort-taxi/domain/contract/positioning.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { ADVICE_INTERVAL_SECONDS } from '@resort-taxi/domain/dispatch/advise-stands.ts';
import { townStands } from '@resort-taxi/domain/dispatch/stands.ts';
import { DAY, MINUTE } from '@resort-taxi/domain/time.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { createBooking, getTimeAfter } from '@resort-taxi/test/support/bookings.ts';
import { about, requestRide } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

const [village, creekside] = ['Whistler Village', 'Creekside Village'].map((label) =>
  townStands.find((stand) => stand.label === label),
);
const getAdvice = async (driver) => (await driver.call(standAdviceRoute)).advice;

async function createDemandAt(world, pickup) {
  const rider = await world.rider();
  await rider.call(tripRoutes.cancel, about(await requestRide(rider, { pickup }), {}));
}

async function advanceToNextUpdate(world, driver, position) {
  world.clock.advance(ADVICE_INTERVAL_SECONDS);
  await driver.moveTo(position);
  await world.advance();
}

async function createAdvisedDriver(world, position) {
  const driver = await world.driver({ at: position });
  await advanceToNextUpdate(world, driver, position);
  return driver;
}

test('an idle cab is sent towards recent demand', async ({ world }) => {
  await createDemandAt(world, creekside);
  expect(await getAdvice(await createAdvisedDriver(world, village))).toEqual({ stand: creekside });
});

test('an idle cab is sent towards the demand of the same hour last week', async ({ world }) => {
  await createDemandAt(world, creekside);
  world.clock.advance(7 * DAY - 20 * MINUTE);
  expect(await getAdvice(await createAdvisedDriver(world, village))).toEqual({ stand: creekside });
});

test('demand on another weekday moves no cab', async ({ world }) => {
  await createDemandAt(world, creekside);
  world.clock.advance(DAY - 20 * MINUTE);
  expect(await getAdvice(await createAdvisedDriver(world, village))).toEqual({ stand: null });
});

test('an idle cab is sent towards an imminent reservation', async ({ world }) => {
  const details = { pickup: creekside, pickupAt: getTimeAfter(world, 30) };
  const driver = await world.driver({ at: village });
  await createBooking(world, await world.rider(), details);
  await advanceToNextUpdate(world, driver, village);
  expect(await getAdvice(driver)).toEqual({ stand: creekside });
});

test('a cab on a break has no advice', async ({ world }) => {
  await createDemandAt(world, creekside);
  const driver = await createAdvisedDriver(world, village);
  await driver.call(driverRoutes.setStatus, { body: { online: true, onBreak: true } });
  await advanceToNextUpdate(world, driver, village);
  expect(await getAdvice(driver)).toBeNull();
});

test('two server processes share one update schedule', async ({ world }) => {
  await world.advance(ADVICE_INTERVAL_SECONDS);
  await createDemandAt(world, creekside);
  const driver = await world.driver({ at: village });
  const secondServer = await world.addServer();
  await secondServer.catchUp();
  expect(await getAdvice(driver)).toBeNull();

  await advanceToNextUpdate(world, driver, village);
  await secondServer.catchUp();
  expect(await getAdvice(driver)).toEqual({ stand: creekside });
});
