import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { about, routerOf } from '../support/rides.ts';
import { readReceipt, startBaseTrip } from './connected-phone.ts';

const STRAIGHT_LINE_RECEIPT = { distanceKm: 5, totalCents: 2048 };
const ROAD_RECEIPT = { distanceKm: 6, totalCents: 2279 };

/** Drives the base trip with four minutes of fixes missing, where the road is 1 km longer. */
async function driveWithGap(world) {
  const ride = await startBaseTrip(world);
  world.providers.routing = routerOf(3, 4);
  await ride.cab.driveBaseTrip(1, 40);
  await ride.cab.advanceTime(235);
  await ride.cab.driveBaseTrip(88, 120);
  await ride.cab.restoreSignal();
  return ride;
}

test('an End that loses its reply shows the road fare that is on its receipt', async ({
  world,
}) => {
  const ride = await driveWithGap(world);
  const handled = ride.cab.cutSignalBeforeReply('/end');
  await ride.cab.shift.steps.end();
  await handled;
  await ride.cab.restartApp();

  expect(ride.cab.getMeterTotalCents()).toBe(ROAD_RECEIPT.totalCents);
  expect(await readReceipt(ride)).toMatchObject(ROAD_RECEIPT);
});

test('a phone that never learns the road distance is billed its straight line', async ({
  world,
}) => {
  const ride = await driveWithGap(world);
  const handled = ride.cab.cutSignalBeforeReply('/gap-distance');
  await ride.cab.shift.steps.end();
  await handled;
  await ride.cab.advanceTime(30);
  expect(ride.cab.getMeterTotalCents()).toBe(STRAIGHT_LINE_RECEIPT.totalCents);

  await ride.cab.restoreSignal();
  expect(await readReceipt(ride)).toMatchObject(STRAIGHT_LINE_RECEIPT);
});

test('End survives a restart while the phone waits for the road distance', async ({ world }) => {
  const ride = await driveWithGap(world);
  const handled = ride.cab.cutSignalBeforeReply('/gap-distance');
  await ride.cab.shift.steps.end();
  await handled;
  await ride.cab.restartApp();

  await ride.cab.restoreSignal();
  expect(await readReceipt(ride)).toMatchObject(STRAIGHT_LINE_RECEIPT);
});

test('the road distance that the phone got is billed though the router then fails', async ({
  world,
}) => {
  const ride = await driveWithGap(world);
  const body = await ride.driver.call(tripRoutes.measureGaps, about(ride.trip));
  world.providers.routing = { route: () => Promise.reject(new Error('Router unavailable')) };
  await ride.driver.call(tripRoutes.end, about(ride.trip, { ...body, offline: true }));

  expect(await readReceipt(ride)).toMatchObject(ROAD_RECEIPT);
});
