import { getDistance, type Point } from './plane.ts';
import { PARKED_RADIUS_M } from './segments.ts';
import { getLast, mapPairs, mapTriples, median, quantile, splitIntoRuns } from './series.ts';
import { createStep, getTurnAngle, MIN_RELIABLE_SECONDS } from './steps.ts';

/** The lower quartile of third differences, lateral or longitudinal, when the noise is 1 m. */
const LOWER_QUARTILE_PER_METRE = 1.42;
const MEDIAN_PER_METRE = 3.02;
/** No receiver is noisier for a whole trip. */
const MAX_JITTER_M = 5;
/** Tight bends between distant fixes look like noise, and smoothing them loses distance. */
const MAX_UNDERSAMPLED_JITTER_M = 2.5;
/** Over steps this long, only bends turn the track by `BEND_RADIANS` at one fix in ten. */
const LONG_STEP_M = 30;
const BEND_RADIANS = 0.8;
/** The longitudinal estimate is too low where steps are hardly longer than the noise. */
const SHORT_STEP_CORRECTION = 1.3;
/** With fewer differences, a single corner decides their median. */
const MIN_DIFFERENCE_COUNT = 4;

type Displacement = [east: number, north: number];

/** The third difference of four points, perpendicular to their least-squares direction. */
function getLateralDifference(
  [ax, ay]: Displacement,
  [bx, by]: Displacement,
  [cx, cy]: Displacement,
): number {
  const east = 3 * ax + 4 * bx + 3 * cx;
  const north = 3 * ay + 4 * by + 3 * cy;
  const crossProduct = east * (ay - 2 * by + cy) - north * (ax - 2 * bx + cx);
  return Math.abs(crossProduct) / (Math.hypot(east, north) || 1);
}

/** Leaves out repeated positions, which would make a noisy receiver look exact. */
function listSteps(points: readonly Point[]): Displacement[] {
  const steps = mapPairs(points, (from, to): Displacement => [to.x - from.x, to.y - from.y]);
  return steps.filter(([east, north]) => east !== 0 || north !== 0);
}

function listLateralDifferences(points: readonly Point[]): number[] {
  return mapTriples(listSteps(points), getLateralDifference);
}

function listLongitudinalDifferences(points: readonly Point[]): number[] {
  const lengths = listSteps(points).map(([east, north]) => Math.hypot(east, north));
  return mapTriples(lengths, (a, b, c) => Math.abs(a - 2 * b + c));
}

/**
 * The standard deviation of the fix-to-fix noise, in metres. A road keeps its curvature from one
 * fix to the next and noise does not; taking the lower quartile excludes the corners.
 */
export function estimateJitter(lines: readonly Point[][]): number {
  return quantile(lines.flatMap(listLateralDifferences), 0.25) / LOWER_QUARTILE_PER_METRE;
}

function isUndersampled(lines: readonly Point[][]): boolean {
  const steps = lines.flatMap((line) => mapPairs(line, createStep));
  const turns = mapPairs(steps, getTurnAngle).map(Math.abs);
  return (
    median(steps.map(({ metres }) => metres)) > LONG_STEP_M && quantile(turns, 0.9) > BEND_RADIANS
  );
}

/** Noise also makes step lengths alternate, which a winding road does not. */
export function estimateDrivingJitter(lines: readonly Point[][]): number {
  const longitudinalM =
    quantile(lines.flatMap(listLongitudinalDifferences), 0.25) / LOWER_QUARTILE_PER_METRE;
  const maxJitterM = isUndersampled(lines) ? MAX_UNDERSAMPLED_JITTER_M : MAX_JITTER_M;
  return Math.min(estimateJitter(lines), SHORT_STEP_CORRECTION * longitudinalM, maxJitterM);
}

function isDenseStep(from: Point, to: Point): boolean {
  return (
    to.seconds - from.seconds < MIN_RELIABLE_SECONDS || getDistance(from, to) < PARKED_RADIUS_M
  );
}

/** No road zigzags between closely spaced fixes, so their lateral differences are all noise. */
export function estimateDenseJitter(points: readonly Point[]): number {
  const denseLines = splitIntoRuns(points, (point, run) => isDenseStep(getLast(run), point));
  const differences = denseLines.flatMap(listLateralDifferences);
  return differences.length < MIN_DIFFERENCE_COUNT ? 0 : median(differences) / MEDIAN_PER_METRE;
}
