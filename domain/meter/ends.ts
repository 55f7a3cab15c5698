import type { Fix } from '../fix.ts';
import { getPlaneDistance } from '../projection.ts';
import type { Point } from './plane.ts';
import { PARKED_RADIUS_M } from './segments.ts';
import { quantile } from './series.ts';
import { findStepFrom, findStepTo, type Step } from './steps.ts';

/** A cab with a rider seldom accelerates or brakes harder. */
const MAX_ACCELERATION_MPS2 = 2.5;

/** The shortest distance between rest and the speed of `step`, when only `seconds` were left out. */
function getRampMetres(step: Step, seconds: number): number {
  if (step.metres <= PARKED_RADIUS_M) return 0;
  return (step.speedMps / 2) * Math.min(seconds, step.speedMps / MAX_ACCELERATION_MPS2);
}

/** Each fix's time relative to `end`, or 0 for a fix at `end`, which shows no further driving. */
function listTimeOffsets(fixes: readonly Fix[], end: Point): number[] {
  return fixes.map((fix) => {
    const isAtEnd = getPlaneDistance(end, fix) <= PARKED_RADIUS_M;
    return isAtEnd || !Number.isFinite(fix.at) ? 0 : fix.at / 1000 - end.seconds;
  });
}

/**
 * The distance driven during the first and last of `fixes`, where these are not among `inliers`.
 * A trip starts and ends at rest, so a cab that is moving at its first inlier has accelerated.
 */
export function estimateEndMetres(fixes: readonly Fix[], inliers: readonly Point[]): number {
  const first = findStepFrom(inliers, 0);
  const last = findStepTo(inliers, inliers.length - 1);
  if (!first || !last) return 0;
  return (
    getRampMetres(first, -quantile(listTimeOffsets(fixes, first.from), 0)) +
    getRampMetres(last, quantile(listTimeOffsets(fixes, last.to), 1))
  );
}
