import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { metresBetween } from '../geo.ts';
import { isInServiceArea } from '../service-area.ts';
import { town } from '../town.ts';
import { bundledPlaces } from './bundled-places.ts';
import { createPlaceSearch } from './place-search.ts';

const search = createPlaceSearch(bundledPlaces);
const labels = (query, stop = 'dropoff') => search(query, stop).places.map(({ label }) => label);

describe('what a visitor types', () => {
  test.each([
    ['Vancouver Airport (YVR)', ['yvr', 'airport', 'airp', 'airprot', 'l’aéroport', 'vancouver']],
    ['Fairmont Chateau Whistler', ['chateau', 'Château', 'fairmount', ' FAIRMONT hotel ', 'fiarm']],
    ['Creekside Gondola', ['creekside', 'creek side', 'creakside', 'gondola, creeks']],
    ['Downtown Vancouver', ['vancouver', 'vanc', 'vancover']],
    ['Squamish', ['squamish', 'squam', 'sqamish']],
    ['Pemberton', ['pemberton']],
    ['Westin Resort & Spa', ['the westin', 'westin resort and spa', 'westin whistler']],
    ["St. Paul's Hospital", ['st pauls', 'Saint Paul’s']],
    ["Squamish Lil'wat Cultural Centre", ['lilwat', "lil'wat", 'cultural center']],
    ['Four Seasons', ['4 seasons', 'fourseasons']],
    ['Lorimer Road', ['lorimer rd']],
    ['Legends', ['legends creekside']],
    ['Whistler Medical Clinic', ['hospital', 'hôpital']],
  ])('offers %s', (label, queries) => {
    for (const query of queries) expect(labels(query), query).toContain(label);
  });

  test('every place is found by its own label', () => {
    for (const { label } of bundledPlaces) expect(labels(label)).toContain(label);
  });

  test('a slip is forgiven only when nothing matches exactly', () => {
    expect(labels('mons')).toEqual(['Mons Road']);
    expect(labels('monz')).toContain('Montebello');
  });

  test.each(['', '  ', '.*(', 'zzzzqq', 'constructor'])('%j offers nothing', (query) => {
    expect(search(query, 'dropoff')).toEqual({ places: [], onlyOutsideArea: false });
  });
});

test('the five matches nearest to the town centre are offered, nearest first', () => {
  const cabins = [7, 2, 5, 1, 6, 3, 4].map((step) => ({
    label: `Cabin ${step}`,
    lat: town.centre.lat + step / 100,
    lng: town.centre.lng,
    kind: 'lodging',
    area: '',
    aliases: [],
  }));
  const { places } = createPlaceSearch(cabins)('cabin', 'pickup');
  expect(places.map(({ label }) => label)).toEqual([1, 2, 3, 4, 5].map((n) => `Cabin ${n}`));
});

test('each field keeps to its own service area, and says when that hid every match', () => {
  expect(search('yvr', 'pickup')).toEqual({ places: [], onlyOutsideArea: true });
  expect(search('yvr', 'dropoff').onlyOutsideArea).toBe(false);
  expect(labels('pemberton', 'pickup')).toContain('Pemberton');
  expect(labels('squamish', 'pickup')).not.toContain('Squamish');
});

test('any text gives at most five places, in the area and in order', () => {
  const fragment = fc
    .tuple(fc.constantFrom(...bundledPlaces), fc.nat(12))
    .map(([{ label }, length]) => label.slice(0, length));
  const query = fc.oneof(fragment, fc.string({ unit: 'binary', maxLength: 400, size: 'max' }));
  fc.assert(
    fc.property(query, fc.constantFrom('pickup', 'dropoff'), (text, stop) => {
      const { places } = search(text, stop);
      const distances = places.map((place) => metresBetween(town.centre, place));
      expect(places.length).toBeLessThanOrEqual(5);
      expect(places.every((place) => isInServiceArea(place, stop))).toBe(true);
      expect(distances).toEqual(distances.toSorted((a, b) => a - b));
    }),
    { seed: 1, numRuns: 300 },
  );
});
