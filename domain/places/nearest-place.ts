import { getDistance } from 'geolib';
import type { LatLng } from '../geo.ts';

const MIN_METRES_PER_LATITUDE_DEGREE = 110_000;

/** The closest of `places` to a point, such as a dropped pin, or null when none is within reach. */
export function nearestPlace<Candidate extends LatLng>(
  places: readonly Candidate[],
  point: LatLng,
  withinM = Infinity,
): Candidate | null {
  let nearest: Candidate | null = null;
  let nearestM = withinM;
  for (const place of places) {
    // Latitude alone rules out most places, at a fraction of the cost of `getDistance`.
    if (Math.abs(place.lat - point.lat) * MIN_METRES_PER_LATITUDE_DEGREE > nearestM) continue;
    const metres = getDistance(point, place, 0.1);
    if (metres < nearestM) [nearest, nearestM] = [place, metres];
  }
  return nearest;
}
