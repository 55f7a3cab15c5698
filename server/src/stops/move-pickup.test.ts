import { stopRoutes } from '@resort-taxi/domain/contract/stops.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import {
  about,
  baseTrack,
  north,
  pickup,
  rideUntil,
  routerOf,
} from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

function movePickup(caller, trip, metres) {
  const place = { label: 'Side door', ...north(pickup, metres) };
  return caller.call(stopRoutes.change, about(trip, { stop: 'pickup', place }));
}

test('Arrived is judged against the moved pick-up', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'accepted');
  await movePickup(rider, trip, 400);
  await expect(driver.call(tripRoutes.arrive, about(trip))).rejects.toMatchObject({
    code: 'too_far_from_pickup',
  });
});

test('moving the pick-up recalculates the cap instead of lifting it', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'accepted');
  world.providers.routing = routerOf(5, 10);
  expect(await movePickup(rider, trip, 400)).toMatchObject({
    estimate: { fareCents: 1950 },
    capCents: 2438,
  });
});

test('cash collected offline under the cap from before a move is billed as collected', async ({
  world,
}) => {
  world.providers.routing = routerOf(0.8, 3);
  const { rider, driver, trip } = await rideUntil(world, 'accepted');
  world.providers.routing = routerOf(5, 10);
  await movePickup(rider, trip, 100);
  await driver.call(tripRoutes.arrive, about(trip));
  const { startedAt } = await driver.call(tripRoutes.start, about(trip));
  await world.advance(600);
  await driver.upload(baseTrack(startedAt));

  const ended = await driver.call(tripRoutes.end, about(trip, { offline: true, capCents: 1000 }));

  expect(ended.totalCents).toBe(1050);
});

test('an agent’s move alerts both rider and driver', async ({ world }) => {
  const { rider, driver, trip } = await rideUntil(world, 'accepted');
  const sockets = [await rider.connect(), await driver.connect()];
  await movePickup(await world.agent(), trip, 200);
  for (const socket of sockets)
    expect((await socket.next({ type: 'news' })).alert.title).toBe('Pick-up moved');
});

test('only an agent can move the pick-up more than 500 m', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'accepted');
  await expect(movePickup(rider, trip, 510)).rejects.toMatchObject({ code: 'pickup_move_too_far' });
  expect((await movePickup(await world.agent(), trip, 2000)).pickup.label).toBe('Side door');
});

test('a rider can move the pick-up three times', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'accepted');
  for (const metres of [100, 200, 300]) await movePickup(rider, trip, metres);
  await expect(movePickup(rider, trip, 400)).rejects.toMatchObject({
    code: 'too_many_pickup_moves',
  });
});

test('the pick-up cannot move after arrival', async ({ world }) => {
  const { rider, trip } = await rideUntil(world, 'arrived');
  await expect(movePickup(rider, trip, 100)).rejects.toMatchObject({ code: 'step_not_allowed' });
});
