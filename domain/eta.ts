import { metresBetween, type LatLng } from './geo.ts';

/** Seconds of driving per straight-line metre in the valley: about 31 km/h as the crow flies. */
export const TYPICAL_PACE = 0.117;

/**
 * Driving time with no call to a router. A pace measured on a recent route to the same stop makes
 * it follow the real roads.
 */
export function driveSeconds(from: LatLng, to: LatLng, pace: number | null = null): number {
  return Math.round(metresBetween(from, to) * (pace ?? TYPICAL_PACE));
}

/** A wait as people are told it: whole minutes, never zero. */
export function waitMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / 60));
}
