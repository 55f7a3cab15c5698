import { quoteRoute } from '@resort-taxi/domain/contract/quotes.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { endRide } from '@resort-taxi/test/support/billing.ts';
import { dropoff, north, pickup, routerOf, startHail } from '@resort-taxi/test/support/rides.ts';
import { expect } from 'vitest';

/** A driver at the pick-up with a quote of 8.00 before tax, whose cap is 10.00. */
async function createQuotedDriver(world) {
  const driver = await world.driver({ at: pickup });
  world.providers.routing = routerOf(0.8, 3);
  const quotedRoute = await driver.call(quoteRoute, { body: { pickup, dropoff } });
  return { driver, quotedRoute };
}

test('a quoted hail is billed at most 1.25 times its estimate', async ({ world }) => {
  const { driver, quotedRoute } = await createQuotedDriver(world);
  const trip = await startHail(driver, { dropoff, quotedRoute });
  expect((await endRide(world, { driver, trip }, 120)).totalCents).toBe(1050);
});

test('a hail keeps its quoted cap if the route has changed at upload', async ({ world }) => {
  const { driver, quotedRoute } = await createQuotedDriver(world);
  world.providers.routing = routerOf(5, 10);
  expect((await startHail(driver, { dropoff, quotedRoute })).capCents).toBe(1000);
});

test('a hail keeps its quoted cap if the router is down at upload', async ({ world }) => {
  const { driver, quotedRoute } = await createQuotedDriver(world);
  world.providers.routing = { route: () => Promise.reject(new Error('Router timeout')) };
  expect((await startHail(driver, { dropoff, quotedRoute })).capCents).toBe(1000);
});

test('a hail with a destination but no quote has no cap', async ({ world }) => {
  const trip = await startHail(await world.driver({ at: pickup }), { dropoff });
  expect(trip).toMatchObject({ dropoff, estimate: null, capCents: null });
});

test.for([{ distanceKm: 0.1 }, { minutes: 1 }, { signature: 'é'.repeat(43) }])(
  'a quote altered by %o is ignored',
  async (change, { world }) => {
    const { driver, quotedRoute } = await createQuotedDriver(world);
    const trip = await startHail(driver, { dropoff, quotedRoute: { ...quotedRoute, ...change } });
    expect(trip.capCents).toBeNull();
  },
);

test('a quote for another destination is ignored', async ({ world }) => {
  const { driver, quotedRoute } = await createQuotedDriver(world);
  const pemberton = { label: 'Pemberton', ...north(pickup, 32_000) };
  expect((await startHail(driver, { dropoff: pemberton, quotedRoute })).capCents).toBeNull();
});
