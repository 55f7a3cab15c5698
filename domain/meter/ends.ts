import type { Fix } from '../fix.ts';
import { getPlaneDistance } from '../projection.ts';
import { PARKED_RADIUS_M, type Point } from './plane.ts';
import { MAX_ACCURACY_M } from './rejections.ts';
import { quantile } from './series.ts';
import { findStepFrom, findStepTo, type Step } from './steps.ts';
import { ALWAYS_ACCEPTED_ACCURACY_M } from './usable-points.ts';

/** A cab with a rider seldom accelerates or brakes harder. */
const MAX_ACCELERATION_MPS2 = 2.5;

/**
 * The distance driven between `end` and the `omitted` fix beyond it, by a cab that has the speed of
 * `step` at `end`. Beyond the ramp from rest, only a coarse fix is evidence: a stale one is not.
 */
function estimateOmittedMetres({ speedMps }: Step, end: Point, omitted: Fix): number {
  const distanceM = getPlaneDistance(end, omitted);
  if (!(distanceM > PARKED_RADIUS_M)) return 0;
  const seconds = Math.abs(omitted.at / 1000 - end.seconds);
  const rampSeconds = Math.min(seconds, speedMps / MAX_ACCELERATION_MPS2);
  const rampM = (speedMps / 2) * rampSeconds;
  const reachM = rampM + speedMps * (seconds - rampSeconds);
  const accuracyM = omitted.accuracyM ?? 0;
  const isCoarse = accuracyM > ALWAYS_ACCEPTED_ACCURACY_M && accuracyM <= MAX_ACCURACY_M;
  const minDistanceM = distanceM - accuracyM;
  const evidentM = isCoarse && minDistanceM <= reachM ? minDistanceM : 0;
  return Math.max(Math.min(rampM, distanceM), evidentM);
}

function estimateMetresBeyond(step: Step, end: Point, omitted: readonly Fix[]): number {
  if (step.metres <= PARKED_RADIUS_M) return 0;
  const estimates = omitted.map((fix) => estimateOmittedMetres(step, end, fix));
  return quantile(estimates, 1);
}

/**
 * The distance driven during the first and last of `fixes`, where these are not among `inliers`.
 * A trip starts and ends at rest, so a cab that is moving at its first inlier has accelerated.
 */
export function estimateEndMetres(fixes: readonly Fix[], inliers: readonly Point[]): number {
  const first = findStepFrom(inliers, 0);
  const last = findStepTo(inliers, inliers.length - 1);
  if (!first || !last) return 0;
  const timed = fixes.filter(({ at }) => Number.isFinite(at));
  const earlier = timed.filter(({ at }) => at / 1000 < first.from.seconds);
  const later = timed.filter(({ at }) => at / 1000 > last.to.seconds);
  return (
    estimateMetresBeyond(first, first.from, earlier) + estimateMetresBeyond(last, last.to, later)
  );
}
