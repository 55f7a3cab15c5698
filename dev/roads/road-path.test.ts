import { metresBetween } from '@resort-taxi/domain/geo.ts';
import { bundledPlace, bundledPlaces } from '@resort-taxi/domain/places/bundled-places.ts';
import { town } from '@resort-taxi/domain/town.ts';
import { expect, test } from 'vitest';
import { shortestWay } from './road-network.ts';
import { roadPath } from './road-path.ts';
import { roads } from './roads.ts';

const kmOf = (path) =>
  path.slice(1).reduce((sum, point, index) => sum + metresBetween(path[index], point), 0) / 1000;

test('every road joins the highway', () => {
  for (const { name, points } of roads) {
    expect(shortestWay(roads[0].points[1], points[0]).length, name).toBeGreaterThan(1);
  }
});

test.each([
  ['Creekside Gondola', 4.1],
  ['Pemberton', 31.6],
  ['Squamish', 57.9],
  ['Vancouver Airport (YVR)', 134.5],
])('the way to %s cuts bends, but is within an eighth of the real %d km', (label, realKm) => {
  const km = kmOf(roadPath(town.centre, bundledPlace(label)));
  expect(Math.abs(km / realKm - 1)).toBeLessThan(1 / 8);
});

test('a path to any place starts and ends exactly where asked', () => {
  for (const { lat, lng } of bundledPlaces) {
    const path = roadPath(town.centre, { lat, lng });
    expect([path[0], path.at(-1)]).toEqual([town.centre, { lat, lng }]);
  }
});

test('a cab that asks again part-way is not sent back, in either direction', () => {
  const ends = [bundledPlace('Fairmont Chateau Whistler'), bundledPlace('Creekside Gondola')];
  for (const [from, to] of [ends, ends.toReversed()]) {
    const path = roadPath(from, to);
    path.slice(1).forEach((next, index) => {
      const cab = { lat: (path[index].lat + next.lat) / 2, lng: (path[index].lng + next.lng) / 2 };
      expect(kmOf(roadPath(cab, to))).toBeCloseTo(kmOf([cab, ...path.slice(index + 1)]), 2);
    });
  }
});

test('two points that are closer to each other than to a road are joined directly', () => {
  const from = { lat: 50.101, lng: -122.95 };
  const to = { lat: 50.1, lng: -122.95 };
  expect(roadPath(from, to)).toEqual([from, to]);
});
