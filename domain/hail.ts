import type { LatLng } from './geo.ts';
import { isInServiceArea, journeyProblem, type JourneyProblem } from './service-area.ts';

/** A street hail follows the service area rules of any trip, but its `dropoff` is optional. */
export function validateHailStops(pickup: LatLng, dropoff: LatLng | null): JourneyProblem | null {
  if (dropoff) return journeyProblem(pickup, dropoff);
  return isInServiceArea(pickup, 'pickup') ? null : 'outside_service_area';
}
