import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import {
  about,
  getOffer,
  north,
  pickup,
  requestRide,
  rideUntil,
} from '@resort-taxi/test/support/rides.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { expect } from 'vitest';

const getStatus = async (rider, trip) => (await rider.call(tripRoutes.get, about(trip))).status;
const createDriversAt = (world, ...distances) =>
  Promise.all(distances.map((metres) => world.driver({ at: north(pickup, metres) })));

async function createWaitingTrip(world, details = {}) {
  const rider = await world.rider();
  const trip = await requestRide(rider, details);
  await world.advance();
  return { rider, trip };
}

test('a request passes from the nearest driver to the next on a decline or after 20 s', async ({
  world,
}) => {
  const drivers = await createDriversAt(world, 500, 2000, 4000);
  const listOfferFlags = async () => (await Promise.all(drivers.map(getOffer))).map(Boolean);
  const { rider, trip } = await createWaitingTrip(world);
  expect(await listOfferFlags()).toEqual([true, false, false]);

  await drivers[0].call(dispatchRoutes.decline, about(trip));
  await world.advance();
  await world.advance(19);
  expect(await listOfferFlags()).toEqual([false, true, false]);
  await world.advance(1);
  expect(await listOfferFlags()).toEqual([false, false, true]);

  await expect(drivers[1].call(dispatchRoutes.accept, about(trip))).rejects.toMatchObject({
    code: 'offer_ended',
  });
  await drivers[2].call(dispatchRoutes.accept, about(trip));
  await world.advance(9);
  expect(await getStatus(rider, trip)).toBe('accepted');
  await world.advance(1);
  expect(await getStatus(rider, trip)).toBe('arriving');
});

test('no offer goes to a cab that is far, silent, offline or busy', async ({ world }) => {
  const [silent] = await createDriversAt(world, 100);
  await silent.connect();
  const lastFix = world.clock.now();
  await world.advance(32);
  await silent.upload([{ ...pickup, at: new Date(+lastFix + 1000).toISOString() }]);
  const { driver: busy } = await rideUntil(world, 'accepted');
  const [far, offline] = await createDriversAt(world, 10_100, 100);
  await offline.call(driverRoutes.setStatus, { body: { online: false } });

  const { trip } = await createWaitingTrip(world);
  expect(await Promise.all([silent, busy, far, offline].map(getOffer))).toEqual([
    null,
    null,
    null,
    null,
  ]);
  await expect(far.call(dispatchRoutes.accept, about(trip))).rejects.toMatchObject({ status: 404 });
});

test('the search runs its 120 s, takes in a late driver and survives a restart', async ({
  world,
}) => {
  const { rider, trip } = await createWaitingTrip(world);
  await world.advance(110);
  const [late] = await createDriversAt(world, 300);
  await world.advance();
  expect(await getOffer(late)).toMatchObject({ tripId: trip.id, expiresAt: trip.searchEndsAt });

  await world.restart({ downSeconds: 10 });
  await expect(late.call(dispatchRoutes.accept, about(trip))).rejects.toMatchObject({
    code: 'offer_ended',
  });
  await world.advance();
  expect(await getStatus(rider, trip)).toBe('no_driver');
});

test('a driver who goes offline hands the offer on at once', async ({ world }) => {
  const [first, second] = await createDriversAt(world, 100, 900);
  const { trip } = await createWaitingTrip(world);
  const live = await second.connect();
  await first.call(driverRoutes.setStatus, { body: { online: false } });
  expect(await live.next({ type: 'offer' })).toMatchObject({
    tripId: trip.id,
    alert: { title: 'New request' },
  });
});

test('two riders at once, one driver, two servers, Accept sent twice: one winner', async ({
  world,
}) => {
  const second = await world.addServer();
  const [driver] = await createDriversAt(world, 100);
  const waiting = await Promise.all([createWaitingTrip(world), createWaitingTrip(world)]);
  await second.catchUp();

  const { tripId } = await getOffer(driver);
  const accepts = [...waiting, ...waiting].map(async ({ trip }) => {
    const { status } = await driver.send(dispatchRoutes.accept, about(trip));
    expect(status).toBe(trip.id === tripId ? 200 : 404);
  });
  await Promise.all(accepts);
  for (const { rider, trip } of waiting)
    expect(await getStatus(rider, trip)).toBe(trip.id === tripId ? 'accepted' : 'requested');
});

test('a cancel that races Accept leaves the driver free', async ({ world }) => {
  const [driver] = await createDriversAt(world, 100);
  for (let round = 0; round < 5; round++) {
    const { rider, trip } = await createWaitingTrip(world);
    expect(await getOffer(driver)).toMatchObject({ tripId: trip.id });
    await Promise.all([
      driver.send(dispatchRoutes.accept, about(trip)),
      rider.call(tripRoutes.cancel, about(trip)),
    ]);
    expect(await getStatus(rider, trip)).toBe('cancelled');
    expect(await driver.call(tripRoutes.current)).toEqual({ trip: null });
  }
});

test('only a cab that fits is offered the trip, and it is not told of a service animal', async ({
  world,
}) => {
  const [sedan] = await createDriversAt(world, 100);
  const van = await world.driver({ at: north(pickup, 5000), cab: { seats: 6, hasSkiRack: true } });
  await expect(createWaitingTrip(world, { needs: { wheelchair: true } })).rejects.toMatchObject({
    code: 'no_cab_fits',
  });

  await createWaitingTrip(world, { needs: { passengers: 5, skis: true, serviceAnimal: true } });
  expect(await getOffer(sedan)).toBeNull();
  expect((await getOffer(van)).needs).toEqual({ passengers: 5, skis: true, wheelchair: false });
});

test('the home map shows eight blurred cars under keys of each rider’s own', async ({ world }) => {
  await createDriversAt(world, ...Array.from({ length: 10 }, (_, n) => 1030 + n * 230));
  const getNearbyCabs = async () =>
    (await world.rider()).call(dispatchRoutes.nearbyCabs, { query: pickup });
  const [mine, theirs] = [await getNearbyCabs(), await getNearbyCabs()];
  expect(mine.items).toHaveLength(8);
  expect(mine.items[0]).toMatchObject({ lat: 50.109, lng: -122.95 });
  expect(mine.pickupMinutes).toBe(2);
  expect(mine.items[0].key).not.toBe(theirs.items[0].key);
});
