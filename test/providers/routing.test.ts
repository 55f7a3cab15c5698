import { createRoutingStandIn } from '@resort-taxi/dev/stand-ins/routing.ts';
import { metresBetween } from '@resort-taxi/domain/geo.ts';
import { createOsrmRouting } from '@resort-taxi/production/providers/osrm.ts';
import { describe, expect, test } from 'vitest';
import { forThisTest } from './for-this-test.ts';
import { bowenIsland, glacier, startOsrm } from './loopback/osrm.ts';

const village = { lat: 50.1163, lng: -122.9574 };
const creekside = { lat: 50.0937, lng: -122.9892 };

async function withOsrm(settings = {}) {
  const osrm = await forThisTest(startOsrm);
  return { osrm, routing: createOsrmRouting({ url: osrm.url, ...settings }) };
}

describe.each([
  ['the stand-in', async () => ({ routing: createRoutingStandIn() })],
  ['OSRM', withOsrm],
])('routing through %s', (_name, setUp) => {
  test('gives metres and seconds that a car could drive', async () => {
    const { routing } = await setUp();
    const { metres, seconds } = await routing.route(village, creekside);
    expect(metres).toBeGreaterThan(metresBetween(village, creekside));
    expect(metres).toBeLessThan(6000);
    expect(metres / seconds).toBeGreaterThan(5);
    expect(metres / seconds).toBeLessThan(30);
  });

  test('draws a line from the start to the end', async () => {
    const { routing } = await setUp();
    const { path } = await routing.route(village, creekside);
    expect(metresBetween(path[0], village)).toBeLessThan(500);
    expect(metresBetween(path.at(-1), creekside)).toBeLessThan(500);
  });
});

test('the stand-in is the straight line × 1.3 at 40 km/h, and says it is approximate', async () => {
  const route = await createRoutingStandIn().route(village, creekside);
  expect(route.metres).toBeCloseTo(metresBetween(village, creekside) * 1.3);
  expect((route.metres / route.seconds) * 3.6).toBeCloseTo(40);
  expect(route.approximate).toBe(true);
});

describe('OSRM', () => {
  test('gives every bend of a measured route', async () => {
    const { routing } = await withOsrm();
    expect(await routing.route(village, creekside)).toMatchObject({
      approximate: false,
      path: [village, { lat: village.lat, lng: creekside.lng }, creekside],
    });
  });

  test.each([
    ['far from any road', glacier],
    ['across a ferry', bowenIsland],
  ])('has no route to a place %s', async (_where, place) => {
    const { routing } = await withOsrm();
    expect(await routing.route(village, place)).toBeNull();
    expect(await routing.route(place, village)).toBeNull();
  });

  test.each([
    ['refuses the request', { status: 400, body: { code: 'InvalidValue' } }, /InvalidValue/],
    ['is behind a failing proxy', { status: 502, body: 'Bad gateway' }, /expected object/],
    ['does not answer', undefined, /timeout/],
  ])('throws when the router %s', async (_fault, reply, error) => {
    const { osrm, routing } = await withOsrm(reply ? {} : { timeoutMs: 50 });
    osrm.intercept(() => reply);
    await expect(routing.route(village, creekside)).rejects.toThrow(error);
  });
});
