import type { Fix } from '../fix.ts';

/** 252 km/h: well past any cab, so that a late timestamp on the highway is still believed. */
export const TOP_SPEED_MPS = 70;
/** Satellites and Wi-Fi do better than this. Only a cell tower or an IP address is so vague. */
export const COARSEST_ACCURACY_M = 200;
/** A receiver with no position reports 0,0, sometimes with a little noise on top. */
const NULL_ISLAND_DEGREES = 0.01;

type Rejection = 'no-time' | 'off-the-globe' | 'null-island' | 'coarse';

/** What is wrong with a fix on its face, before it is compared with any other. */
export function rejectionOf(fix: Fix, coarsestM = COARSEST_ACCURACY_M): Rejection | null {
  const lat = Math.abs(fix.lat);
  const lng = Math.abs(fix.lng);
  if (!Number.isFinite(fix.at)) return 'no-time';
  if (!(lat <= 90 && lng <= 180)) return 'off-the-globe';
  if (lat < NULL_ISLAND_DEGREES && lng < NULL_ISLAND_DEGREES) return 'null-island';
  if ((fix.accuracyM ?? 0) > coarsestM) return 'coarse';
  return null;
}
