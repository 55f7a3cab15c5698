import type { Fix } from '../fix.ts';

/** 252 km/h: well above any cab's speed, so that a late timestamp on the highway still passes. */
export const MAX_SPEED_MPS = 70;
/** Satellite and Wi-Fi fixes are more accurate. Only cell-tower and IP locations exceed this. */
export const MAX_ACCURACY_M = 200;
/** A receiver with no position reports 0,0, sometimes with a little noise. */
const NULL_ISLAND_DEGREES = 0.01;

type Rejection = 'invalid-time' | 'out-of-range' | 'null-island' | 'zero-latitude' | 'coarse';

/** Why `fix` is unusable regardless of its neighbours, or null if it is usable. */
export function findRejection(fix: Fix, maxAccuracyM = MAX_ACCURACY_M): Rejection | null {
  const lat = Math.abs(fix.lat);
  const lng = Math.abs(fix.lng);
  if (!Number.isFinite(fix.at)) return 'invalid-time';
  if (!(lat <= 90 && lng <= 180)) return 'out-of-range';
  if (lat < NULL_ISLAND_DEGREES && lng < NULL_ISLAND_DEGREES) return 'null-island';
  if (lat < Number.EPSILON) return 'zero-latitude';
  if ((fix.accuracyM ?? 0) > maxAccuracyM) return 'coarse';
  return null;
}
