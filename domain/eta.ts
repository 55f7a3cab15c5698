import { metresBetween, type LatLng } from './geo.ts';
import { nextStop, type TripStatus } from './trip.ts';

/** Seconds of driving per straight-line metre in the valley: about 31 km/h as the crow flies. */
export const TYPICAL_PACE = 0.117;

/**
 * Driving time with no call to a router. A pace measured on a recent route to the same stop makes
 * it follow the real roads.
 */
export function driveSeconds(from: LatLng, to: LatLng, pace: number | null = null): number {
  return Math.round(metresBetween(from, to) * (pace ?? TYPICAL_PACE));
}

/** The drive from `cab` to the trip's next stop. Null if either is missing. */
export function getEtaSeconds(
  trip: { status: TripStatus; pickup: LatLng; dropoff: LatLng | null; aheadPace: number | null },
  cab: LatLng | null,
): number | null {
  const stop = nextStop(trip);
  return cab && stop && driveSeconds(cab, stop, trip.aheadPace);
}

/** A wait as people are told it: whole minutes, never zero. */
export function waitMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / 60));
}
