import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { nearestPlace } from '@resort-taxi/domain/places/nearest-place.ts';

/** The part of a route that a cab on it has still to drive. */
export function wayLeft(route: readonly LatLng[], cab: LatLng): LatLng[] {
  const nearest = nearestPlace(route, cab);
  if (!nearest) return [];
  const index = route.indexOf(nearest);
  const next = route[index + 1];
  const isPassed = next && metresBetween(cab, next) < metresBetween(nearest, next);
  return [cab, ...route.slice(isPassed ? index + 1 : index)];
}
