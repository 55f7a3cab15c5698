import type { LatLng } from './geo.ts';
import { isInServiceArea, journeyProblem, type JourneyProblem } from './service-area.ts';

/** The longest metered distance at which a driver can still void a street hail. */
export const MAX_VOID_METRES = 200;

/** A street hail follows the service area rules of any trip, but its `dropoff` is optional. */
export function validateHailStops(pickup: LatLng, dropoff: LatLng | null): JourneyProblem | null {
  if (dropoff) return journeyProblem(pickup, dropoff);
  return isInServiceArea(pickup, 'pickup') ? null : 'outside_service_area';
}
