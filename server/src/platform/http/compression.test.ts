import { placeRoutes } from '@resort-taxi/domain/contract/places.ts';
import { bundledPlaces } from '@resort-taxi/domain/places/bundled-places.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { expect } from 'vitest';

test.for([
  { accepted: 'br', expected: 'br' },
  { accepted: 'gzip', expected: 'gzip' },
  { accepted: 'br, gzip;q=0', expected: 'br' },
  { accepted: 'identity', expected: null },
])('a read honours Accept-Encoding: $accepted', async ({ accepted, expected }, { world }) => {
  const rider = await world.rider();
  const response = await rider.send(placeRoutes.list, { headers: { 'accept-encoding': accepted } });
  expect(response.headers.get('content-encoding')).toBe(expected);
  expect((await response.json()).items).toHaveLength(bundledPlaces.length);
});
