import { metresBetween, type LatLng } from './geo.ts';
import { town } from './town.ts';

export type Stop = 'pickup' | 'dropoff';
export type JourneyProblem = 'outside_service_area' | 'too_close';

const SHORTEST_JOURNEY_M = 100;

export function isInServiceArea(point: LatLng, stop: Stop): boolean {
  const radiusKm = stop === 'pickup' ? town.pickupRadiusKm : town.dropoffRadiusKm;
  return metresBetween(town.centre, point) <= radiusKm * 1000;
}

export function journeyProblem(pickup: LatLng, dropoff: LatLng): JourneyProblem | null {
  if (!isInServiceArea(pickup, 'pickup') || !isInServiceArea(dropoff, 'dropoff')) {
    return 'outside_service_area';
  }
  return metresBetween(pickup, dropoff) > SHORTEST_JOURNEY_M ? null : 'too_close';
}
