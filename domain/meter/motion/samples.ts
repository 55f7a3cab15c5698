import { getDistance, PARKED_RADIUS_M, type Point } from '../plane.ts';
import { splitByPosition } from '../repeats.ts';
import { getLast, mean, splitIntoRuns, type Run } from '../series.ts';

/** A step that is shorter than both adds little information, and costs as much to search. */
const MIN_STEP_SECONDS = 3.5;
const MIN_STEP_M = 6;
/** A moving phone repeats a position for less time. */
const MIN_STOP_SECONDS = 4;
/** A cab that stays within `PARKED_RADIUS_M` of one fix for this long is parked. */
const PARKED_SECONDS = 90;
/** A receiver at rest drifts no further. */
const MAX_STATIONARY_DRIFT_M = 60;

/** A repeated position is no new measurement. Only the last repeat of a stop is kept, for its time. */
function removeRepeats(points: readonly Point[]): Point[] {
  return splitByPosition(points).flatMap((run) =>
    getLast(run).seconds - run[0].seconds < MIN_STOP_SECONDS ? run[0] : [run[0], getLast(run)],
  );
}

function isLongStep(from: Point, to: Point): boolean {
  return to.seconds - from.seconds >= MIN_STEP_SECONDS || getDistance(from, to) >= MIN_STEP_M;
}

/** Leaves out each interior point that is close both to the last one kept and to the next one. */
function downsample(points: readonly Point[]): Point[] {
  const kept: Point[] = [];
  points.forEach((point, index) => {
    const [last, next] = [kept.at(-1), points[index + 1]];
    if (!last || !next || isLongStep(last, point) || isLongStep(point, next)) kept.push(point);
  });
  return kept;
}

function hasSameSpeed(point: Point, [first]: Run<Point>): boolean {
  if (first.isReportedStationary || point.isReportedStationary)
    return first.isReportedStationary && point.isReportedStationary;
  return point.reportedSpeedMps === first.reportedSpeedMps;
}

function isSpeedContradicted(run: Run<Point>): boolean {
  const [first] = run;
  const isAtRest = run.every((point) => getDistance(first, point) <= MAX_STATIONARY_DRIFT_M);
  if (first.isReportedStationary) return !isAtRest;
  const reportedM = first.reportedSpeedMps * (getLast(run).seconds - first.seconds);
  return isAtRest && reportedM > 2 * MAX_STATIONARY_DRIFT_M;
}

/** Android reports an unknown speed as 0, and some phones repeat their last one. */
function clearStaleSpeeds(points: readonly Point[]): Point[] {
  return splitIntoRuns(points, hasSameSpeed).flatMap((run) =>
    isSpeedContradicted(run)
      ? run.map((point) => ({ ...point, reportedSpeedMps: 0, isReportedStationary: false }))
      : run,
  );
}

/** Replaces each long stop with its first and last point, both moved to its mean position. */
function collapseParkedRuns(points: readonly Point[]): Point[] {
  return splitIntoRuns(
    points,
    (point, [first]) => getDistance(first, point) <= PARKED_RADIUS_M,
  ).flatMap((run) => {
    if (getLast(run).seconds - run[0].seconds < PARKED_SECONDS) return run;
    const lat = mean(run.map((point) => point.lat));
    const lng = mean(run.map((point) => point.lng));
    const x = mean(run.map((point) => point.x));
    const y = mean(run.map((point) => point.y));
    return [run[0], getLast(run)].map((point) => ({ ...point, lat, lng, x, y }));
  });
}

/** The points that the motion filter runs on. */
export function selectSamples(points: readonly Point[]): Point[] {
  return collapseParkedRuns(clearStaleSpeeds(downsample(removeRepeats(points))));
}
