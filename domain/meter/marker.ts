import type { Fix } from '../fix.ts';
import { getPlaneDistance } from '../projection.ts';
import { findRejection, MAX_SPEED_MPS } from './rejections.ts';

/** Where a cab is believed to be. Plain data, stored as JSON between uploads. */
export interface Marker {
  fix: Fix | null;
  /** Newer fixes that disagree with `fix` and may yet overrule it. */
  doubted: Fix[];
}

export const emptyMarker: Marker = { fix: null, doubted: [] };

/** A phone that finds the sky again corrects itself by this much, and Arrived must not wait. */
const FREE_HOP_M = 500;
const FIXES_TO_OVERRULE = 3;
/** Room for fixes that agree to have a spike between each two. */
const MOST_DOUBTED = 4;

function agree(one: Fix, other: Fix): boolean {
  const seconds = Math.abs(other.at - one.at) / 1000;
  return getPlaneDistance(one, other) <= Math.max(FREE_HOP_M, MAX_SPEED_MPS * seconds);
}

function moveTo(fix: Fix, marker: Marker): Marker {
  return { fix, doubted: marker.doubted.filter(({ at }) => at > fix.at) };
}

/** Takes in one more fix. Where it does not move the marker, `fix` stays the same object. */
export function advanceMarker(marker: Marker, fix: Fix): Marker {
  if (findRejection(fix)) return marker;
  if (!marker.fix) return moveTo(fix, marker);
  if (fix.at <= marker.fix.at || marker.doubted.some(({ at }) => at === fix.at)) return marker;
  if (agree(marker.fix, fix)) return moveTo(fix, marker);

  const witnesses = [fix, ...marker.doubted.filter((doubted) => agree(doubted, fix))];
  if (witnesses.length < FIXES_TO_OVERRULE) {
    return { fix: marker.fix, doubted: [...marker.doubted, fix].slice(-MOST_DOUBTED) };
  }
  const newest = witnesses.reduce((one, other) => (other.at > one.at ? other : one));
  return moveTo(newest, marker);
}
