import type { Fix } from '../fix.ts';
import { projectFix, type Point } from './plane.ts';
import { findRejection, MAX_ACCURACY_M } from './rejections.ts';
import { median, quantile } from './series.ts';

/** Between buildings a phone reports up to this accuracy for fixes that are still useful. */
const ALWAYS_ACCEPTED_ACCURACY_M = 50;
/** A fix this many times less accurate than the track's lower quartile is not a satellite fix. */
const COARSE_RATIO = 4;
/** No trip extends this far from its median point, and the projection is not valid there. */
const MAX_EXTENT_M = 2_000_000;

/** Of fixes with the same timestamp, the same one is kept whatever their input order. */
function sortAndDeduplicate(fixes: readonly Fix[]): Fix[] {
  return [...fixes]
    .sort((a, b) => a.at - b.at || a.lat - b.lat || a.lng - b.lng)
    .filter((fix, index, sorted) => fix.at !== sorted[index - 1]?.at);
}

function getAccuracyLimit(fixes: readonly Fix[]): number {
  const reported = fixes.map((fix) => fix.accuracyM ?? 0).filter((metres) => metres > 0);
  const isRarelyReported = reported.length < fixes.length / 2;
  const lowerQuartileM = isRarelyReported ? 0 : quantile(reported, 0.25);
  return Math.min(
    Math.max(COARSE_RATIO * lowerQuartileM, ALWAYS_ACCEPTED_ACCURACY_M),
    MAX_ACCURACY_M,
  );
}

/** Drops rejected and duplicate fixes, sorts the rest by time and projects them onto a plane. */
export function toUsablePoints(fixes: readonly Fix[]): Point[] {
  const valid = sortAndDeduplicate(fixes.filter((fix) => !findRejection(fix)));
  const accuracyLimitM = getAccuracyLimit(valid);
  const accurate = valid.filter((fix) => !findRejection(fix, accuracyLimitM));
  const origin = {
    lat: median(accurate.map(({ lat }) => lat)),
    lng: median(accurate.map(({ lng }) => lng)),
  };
  return accurate
    .map((fix) => projectFix(fix, origin))
    .filter(({ x, y }) => Math.hypot(x, y) < MAX_EXTENT_M);
}
