import { getDistance, PARKED_RADIUS_M, type Point } from './plane.ts';
import { getLast, mapPairs, splitIntoRuns, type Run } from './series.ts';
import { createStep, getAllowedVelocityChange } from './steps.ts';

/** A phone that is polled faster than it computes positions reports one up to this many times. */
export const MAX_STALE_RUN_LENGTH = 3;
/** The step after stale fixes also covers their distance, so it is at least this much faster. */
const MIN_CATCH_UP_RATIO = 1.3;

/** Splits a track into runs of points with exactly the same position. */
export function splitByPosition(points: readonly Point[]): Run<Point>[] {
  return splitIntoRuns(points, (point, [first]) => getDistance(first, point) === 0);
}

/** Whether the step out of the second of four `runs` makes up for the distance of its repeats. */
function isCatchUp(runs: readonly Run<Point>[]): boolean {
  const [arrival, exit, later] = mapPairs(runs, (from, [to]) => createStep(getLast(from), to));
  if (!arrival || !exit || !later) return false;
  const isExitReversed = getDistance(exit.from, later.to) < exit.metres / 2;
  const isArrivalJump =
    runs[0]?.length === 1 &&
    arrival.speedMps - later.speedMps > getAllowedVelocityChange(arrival, later);
  // Either one means an outlier, and without the repeats its jump would look slower.
  if (isExitReversed || isArrivalJump) return false;
  return exit.speedMps > MIN_CATCH_UP_RATIO * Math.min(arrival.speedMps, later.speedMps);
}

/** Removes the brief repeats of a moving cab's position, which look like a stop and a jump. */
export function removeStaleRepeats(points: readonly Point[]): Point[] {
  return splitByPosition(points).flatMap((run, index, runs) => {
    // A repeated first position may be a stale one, which `removeFrozenRuns` removes whole.
    if (index === 0 || run.length === 1 || run.length > MAX_STALE_RUN_LENGTH) return run;
    return isCatchUp(runs.slice(index - 1, index + 3)) ? [run[0]] : run;
  });
}

/** The first, third and fifth run, if they are single points at one position while the others move. */
function findFallbackPoints([first, second, third, fourth, fifth]: readonly Run<Point>[]): Point[] {
  if (!first || !second || !third || !fourth || !fifth) return [];
  const isFixed = [first, third, fifth].every(
    (run) => run.length === 1 && getDistance(first[0], run[0]) === 0,
  );
  const isMoving = getDistance(second[0], fourth[0]) > PARKED_RADIUS_M;
  return isFixed && isMoving ? [first[0], third[0], fifth[0]] : [];
}

/** Removes a fixed position, such as a Wi-Fi access point's, that alternates with the cab's. */
export function removeFallbackPositions(points: readonly Point[]): Point[] {
  const runs = splitByPosition(points);
  const fallbacks = new Set(
    runs.flatMap((_, index) => findFallbackPoints(runs.slice(index, index + 5))),
  );
  return points.filter((point) => !fallbacks.has(point));
}
