import type { QuotedRoute, TripEstimate } from './contract/quotes.ts';
import { estimateFare, type Tariff } from './fare.ts';
import type { LatLng } from './geo.ts';
import { isInServiceArea, journeyProblem, type JourneyProblem } from './service-area.ts';
import { MINUTE } from './time.ts';

/** The longest metered distance at which a driver can still void a street hail. */
export const MAX_VOID_METRES = 200;

/** A street hail follows the service area rules of any trip, but its `dropoff` is optional. */
export function validateHailStops(pickup: LatLng, dropoff: LatLng | null): JourneyProblem | null {
  if (dropoff) return journeyProblem(pickup, dropoff);
  return isInServiceArea(pickup, 'pickup') ? null : 'outside_service_area';
}

/** The phone and the server both call this, so that they cap a hail at the same amount. */
export function estimateHail(tariff: Tariff, route: QuotedRoute): TripEstimate {
  const drive = { metres: route.distanceKm * 1000, seconds: route.minutes * MINUTE };
  return { ...estimateFare(tariff, drive), approximate: route.approximate };
}
