import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { bundledPlaces } from '@resort-taxi/domain/places/bundled-places.ts';
import { getBounds, isPointInPolygon } from 'geolib';
import { expect, test } from 'vitest';
import { toLatLng } from '../roads/plane.ts';
import { roads } from '../roads/roads.ts';
import { sketchMapStyles } from './sketch-map-styles.ts';
import { waters } from './waters.ts';

/** Checks the bounding box first, because `isPointInPolygon` is slow. */
function createContainmentCheck(polygon) {
  const { minLat, maxLat, minLng, maxLng } = getBounds(polygon);
  const isInBounds = ({ lat, lng }) =>
    lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
  return (point) => isInBounds(point) && isPointInPolygon(point, polygon);
}

test('both styles are valid, and ask nothing of any server', () => {
  for (const style of Object.values(sketchMapStyles())) {
    expect(validateStyleMin(style)).toEqual([]);
    expect(JSON.stringify(style)).not.toMatch(/"(glyphs|sprite|tiles|url)":/);
  }
});

test('no place lies under water, and roads cross it only where there are bridges', () => {
  const shores = waters.map(({ name, shore }) => ({
    name,
    contains: createContainmentCheck(shore.map(toLatLng)),
  }));
  const waterAt = (point) => shores.find(({ contains }) => contains(point))?.name;
  const crossed = roads.flatMap(({ points }) =>
    points.map(toLatLng).flatMap((point) => waterAt(point) ?? []),
  );

  expect(bundledPlaces.filter(waterAt).map(({ label }) => label)).toEqual([]);
  expect(new Set(crossed)).toEqual(new Set(['Burrard Inlet', 'Fraser River']));
});
