import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { about, north, pickup, requestRide } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

test('a pick-up outside the service area is refused', async ({ world }) => {
  const distantPickup = { label: 'Far', ...north(pickup, 60_000) };
  await expect(requestRide(await world.rider(), { pickup: distantPickup })).rejects.toThrow(
    'Outside our service area',
  );
});

test('a request is refused while the router is down', async ({ world }) => {
  world.providers.routing = { route: () => Promise.reject(new Error('Router timeout')) };
  await expect(requestRide(await world.rider())).rejects.toMatchObject({
    code: 'routing_unavailable',
  });
});

test('a rider has one open trip, however the requests race', async ({ world }) => {
  const rider = await world.rider();
  const results = await Promise.allSettled([1, 2, 3].map(() => requestRide(rider)));
  expect(results.map(({ value, reason }) => value?.status ?? reason.code).sort()).toEqual([
    'requested',
    'trip_already_open',
    'trip_already_open',
  ]);
});

test('history is paged, newest first', async ({ world }) => {
  const rider = await world.rider();
  const ids = [];
  for (let ride = 0; ride < 3; ride++)
    ids.unshift((await rider.call(tripRoutes.cancel, about(await requestRide(rider)))).id);
  const first = await rider.call(tripRoutes.list, { query: { limit: 2 } });
  const second = await rider.call(tripRoutes.list, { query: { limit: 2, cursor: first.next } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.next).toBeNull();
});
