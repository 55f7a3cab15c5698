import type { Fix } from '../fix.ts';
import { getPlaneDistance } from '../projection.ts';
import { PARKED_RADIUS_M, type Point } from './plane.ts';
import { mapPairs, quantile, sum } from './series.ts';
import {
  findStepFrom,
  findStepTo,
  MAX_SPEED_READING_SECONDS,
  MAX_STOPPED_MPS,
  type Step,
} from './steps.ts';

/** A cab with a rider seldom accelerates or brakes harder. */
const MAX_ACCELERATION_MPS2 = 2.5;
/** An omitted fix's speed reading counts up to this many times the speed at the track's end. */
const MAX_REPORTED_SPEED_RATIO = 1.5;

/**
 * The shortest distance between rest and the speed of `step`, the outermost step of the track. It
 * is limited by the time and the distance from `end` to the `omitted` fixes beyond it.
 */
function getRampMetres(step: Step, end: Point, omitted: readonly Fix[]): number {
  if (step.metres <= PARKED_RADIUS_M) return 0;
  const rampSeconds = step.speedMps / MAX_ACCELERATION_MPS2;
  const estimates = omitted.map((fix) => {
    const seconds = Math.min(Math.abs(fix.at / 1000 - end.seconds), rampSeconds);
    const metres = getPlaneDistance(end, fix);
    return metres > PARKED_RADIUS_M ? Math.min((step.speedMps / 2) * seconds, metres) : 0;
  });
  return quantile(estimates, 1);
}

/** The distance at the lower of each two speed readings, up to the farthest `omitted` fix. */
function integrateSpeedReadings(step: Step, end: Point, omitted: readonly Fix[]): number {
  const readings = omitted
    .map((fix) => ({
      seconds: Math.abs(fix.at / 1000 - end.seconds),
      speedMps: Math.max(fix.speedMps || 0, 0),
    }))
    .concat({ seconds: 0, speedMps: end.reportedSpeedMps })
    .sort((a, b) => a.seconds - b.seconds || a.speedMps - b.speedMps);
  const maxSpeedMps = MAX_REPORTED_SPEED_RATIO * step.speedMps;
  const distances = mapPairs(readings, (inner, outer) => {
    const seconds = outer.seconds - inner.seconds;
    const isStale = inner.speedMps === outer.speedMps;
    if (isStale || seconds > MAX_SPEED_READING_SECONDS) return 0;
    const speedMps = Math.min(inner.speedMps, outer.speedMps, maxSpeedMps);
    return speedMps > MAX_STOPPED_MPS ? speedMps * seconds : 0;
  });
  const farthestM = quantile(
    omitted.map((fix) => getPlaneDistance(end, fix) || 0),
    1,
  );
  return Math.min(sum(distances), farthestM);
}

function estimateOmittedMetres(step: Step, end: Point, omitted: readonly Fix[]): number {
  return Math.max(getRampMetres(step, end, omitted), integrateSpeedReadings(step, end, omitted));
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
    estimateOmittedMetres(first, first.from, earlier) + estimateOmittedMetres(last, last.to, later)
  );
}
