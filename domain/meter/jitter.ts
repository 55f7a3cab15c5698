import { getCentroid, getDistance, type Point } from './plane.ts';
import { PARKED_RADIUS_M } from './segments.ts';
import { getLast, mapPairs, mapTriples, median, quantile, splitIntoRuns } from './series.ts';
import { simplifyLine } from './simplify.ts';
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
/** Most noise stays within this many standard deviations of the road. */
const ROAD_DEVIATIONS = 2.5;
/** Two fixes within this many standard deviations may have the same true position. */
const SAME_POSITION_DEVIATIONS = 5;
/** Long enough to average out noise, short enough to follow a crawl round a corner. */
const AVERAGING_WINDOW_SECONDS = 20;
/** Noise rises between buildings, so it is estimated again for each window of this many points. */
const WINDOW_POINT_COUNT = 10;
/** With fewer differences, a single corner decides their median. */
const MIN_DIFFERENCE_COUNT = 4;

type Step = [east: number, north: number];

/** The third difference of four points, perpendicular to their least-squares direction. */
function getLateralDifference([ax, ay]: Step, [bx, by]: Step, [cx, cy]: Step): number {
  const east = 3 * ax + 4 * bx + 3 * cx;
  const north = 3 * ay + 4 * by + 3 * cy;
  const crossProduct = east * (ay - 2 * by + cy) - north * (ax - 2 * bx + cx);
  return Math.abs(crossProduct) / (Math.hypot(east, north) || 1);
}

/** Leaves out repeated positions, which would make a noisy receiver look exact. */
function listSteps(points: readonly Point[]): Step[] {
  const steps = mapPairs(points, (from, to): Step => [to.x - from.x, to.y - from.y]);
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
function estimateDenseJitter(points: readonly Point[]): number {
  const denseLines = splitIntoRuns(points, (point, run) => isDenseStep(getLast(run), point));
  const differences = denseLines.flatMap(listLateralDifferences);
  return differences.length < MIN_DIFFERENCE_COUNT ? 0 : median(differences) / MEDIAN_PER_METRE;
}

/** Averages consecutive points that differ only by noise. With `jitterM` 0, distinct points stay. */
export function averageNeighbours(points: readonly Point[], jitterM: number): Point[] {
  return splitIntoRuns(
    points,
    (point, [first]) =>
      point.seconds - first.seconds < AVERAGING_WINDOW_SECONDS &&
      getDistance(first, point) <= SAME_POSITION_DEVIATIONS * jitterM,
  ).map(getCentroid);
}

/** Smooths a driven segment, because noise only ever adds distance. */
export function removeJitter(points: readonly Point[], minJitterM: number): Point[] {
  const windows = splitIntoRuns(points, (_, window) => window.length < WINDOW_POINT_COUNT);
  const averaged = windows.flatMap((window, index) => {
    // The sample includes half of each adjacent window.
    const sampleStart = Math.max(index - 0.5, 0) * WINDOW_POINT_COUNT;
    const sample = points.slice(sampleStart, (index + 1.5) * WINDOW_POINT_COUNT);
    const jitterM = Math.max(estimateDenseJitter(sample), minJitterM);
    return averageNeighbours(window, jitterM).map((point) => ({ ...point, jitterM }));
  });
  return simplifyLine(averaged, (_, furthest) => ROAD_DEVIATIONS * furthest.jitterM);
}
