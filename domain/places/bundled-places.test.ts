import { expect, test } from 'vitest';
import { isInServiceArea } from '../service-area.ts';
import { bundledPlace, bundledPlaces } from './bundled-places.ts';
import { placeKinds } from './known-place.ts';
import { nearestPlace } from './nearest-place.ts';

test('at least 250 places are bundled, each under a label of its own', () => {
  const labels = new Set(bundledPlaces.map(({ label }) => label.toLowerCase()));
  expect(labels.size).toBe(bundledPlaces.length);
  expect(labels.size).toBeGreaterThanOrEqual(250);
});

test('each has a known kind and an area, and a cab may go there', () => {
  for (const place of bundledPlaces) {
    expect(placeKinds, place.label).toContain(place.kind);
    expect(place.area, place.label).not.toBe('');
    expect(isInServiceArea(place, 'dropoff'), place.label).toBe(true);
  }
});

test('a pin is named after the nearest place, unless that is out of reach', () => {
  const lodge = bundledPlace('Nita Lake Lodge');
  const pin = { lat: lodge.lat + 0.0005, lng: lodge.lng };
  expect(nearestPlace(bundledPlaces, pin)).toBe(lodge);
  expect(nearestPlace(bundledPlaces, pin, 60)).toBe(lodge);
  expect(nearestPlace(bundledPlaces, pin, 50)).toBeNull();
});
