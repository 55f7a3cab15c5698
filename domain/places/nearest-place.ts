import { getDistance } from 'geolib';
import type { LatLng } from '../geo.ts';

/** The closest of `places` to a point, such as a dropped pin, or null when none is within reach. */
export function nearestPlace<Candidate extends LatLng>(
  places: readonly Candidate[],
  point: LatLng,
  withinM = Infinity,
): Candidate | null {
  let nearest: Candidate | null = null;
  let nearestM = withinM;
  for (const place of places) {
    const metres = getDistance(point, place, 0.1);
    if (metres < nearestM) [nearest, nearestM] = [place, metres];
  }
  return nearest;
}
