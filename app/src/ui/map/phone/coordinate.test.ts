import { town } from '@resort-taxi/domain/town.ts';
import { expect, test } from 'vitest';
import { fromRegion, toRegion } from './coordinate.ts';

test('fromRegion is the inverse of toRegion', () => {
  const size = { width: 328, height: 340 };
  const region = toRegion({ centre: town.centre, zoom: 13.4 }, size);

  expect(fromRegion(region, size)).toEqual({ centre: town.centre, zoom: expect.closeTo(13.4) });
});
