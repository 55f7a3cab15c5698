import type { LatLng } from '@resort-taxi/domain/geo.ts';
import simplify from 'simplify-js';

/** About two metres. */
const TOLERANCE_DEGREES = 0.00002;

/** A line for drawing, without the points and digits that no map would show. */
export function thinLine(line: LatLng[]): LatLng[] {
  return simplify(
    line.map(({ lat, lng }) => ({ x: lng, y: lat })),
    TOLERANCE_DEGREES,
  ).map(({ x, y }) => ({
    lat: Number(y.toFixed(6)),
    lng: Number(x.toFixed(6)),
  }));
}
