import type { LatLng } from '../geo.ts';
import type { Stop } from '../service-area.ts';

/** A changed booking keeps its price if this holds. Labels are ignored. */
export function hasSameStops(a: Record<Stop, LatLng>, b: Record<Stop, LatLng | null>): boolean {
  return (['pickup', 'dropoff'] as const).every(
    (stop) => a[stop].lat === b[stop]?.lat && a[stop].lng === b[stop].lng,
  );
}
