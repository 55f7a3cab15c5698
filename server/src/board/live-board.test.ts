import { boardRoutes } from '@resort-taxi/domain/contract/board.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { pickup, requestRide, rideUntil } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

const readBoard = async (world) => (await world.agent()).call(boardRoutes.get);

test('open trips are listed unassigned first, then by longest wait', async ({ world }) => {
  const { trip: inProgress } = await rideUntil(world, 'in_progress');
  const { trip: accepted } = await rideUntil(world, 'accepted');
  const older = await requestRide(await world.rider());
  await world.advance(5);
  const newer = await requestRide(await world.rider());

  const { trips } = await readBoard(world);
  expect(trips.map(({ id }) => id)).toEqual([older.id, newer.id, accepted.id, inProgress.id]);
});

test('a waiting trip names the cab that holds its offer', async ({ world }) => {
  const driver = await world.driver({ at: pickup });
  await requestRide(await world.rider());
  await world.advance();
  expect((await readBoard(world)).trips).toMatchObject([{ offeredCabNumber: driver.cabNumber }]);
});

test('only online cabs are listed, each with its position and trip', async ({ world }) => {
  const { driver: busyDriver, trip } = await rideUntil(world, 'arrived');
  const freeDriver = await world.driver({ at: pickup });
  await world.driver();
  expect((await readBoard(world)).cabs).toMatchObject([
    { driverId: busyDriver.id, trip: { id: trip.id, status: 'arrived' } },
    { driverId: freeDriver.id, trip: null, position: { lat: pickup.lat, lng: pickup.lng } },
  ]);
});
