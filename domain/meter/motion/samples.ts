import { getDistance, PARKED_RADIUS_M, type Point } from '../plane.ts';
import { splitByPosition } from '../repeats.ts';
import { getLast, mean, splitIntoRuns } from '../series.ts';

/** Fixes that are closer in time add little information, and each costs a step of the search. */
const MIN_STEP_SECONDS = 3.5;
/** A cab that stays within `PARKED_RADIUS_M` of one fix for this long is parked. */
const PARKED_SECONDS = 90;
/** A receiver at rest drifts no further, so a speed of 0 over a longer distance is wrong. */
const MAX_STATIONARY_DRIFT_M = 60;

/** Keeps a point every `MIN_STEP_SECONDS`, and the last one before each longer interval. */
function downsample(points: readonly Point[]): Point[] {
  let keptSeconds = -Infinity;
  return points.filter(({ seconds }, index) => {
    const nextSeconds = points[index + 1]?.seconds ?? Infinity;
    const isKept = Math.max(seconds - keptSeconds, nextSeconds - seconds) >= MIN_STEP_SECONDS;
    if (isKept) keptSeconds = seconds;
    return isKept;
  });
}

/** Android reports an unknown speed as 0. */
function clearFalseZeroSpeeds(points: readonly Point[]): Point[] {
  return splitIntoRuns(
    points,
    (point, [first]) => first.isReportedStationary && point.isReportedStationary,
  ).flatMap((run) =>
    run.every((point) => getDistance(run[0], point) <= MAX_STATIONARY_DRIFT_M)
      ? run
      : run.map((point) => ({ ...point, reportedSpeedMps: 0, isReportedStationary: false })),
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
  // A repeated position is no new measurement, and would make a noisy receiver look exact.
  const measured = splitByPosition(points).map(([first]) => first);
  return collapseParkedRuns(clearFalseZeroSpeeds(downsample(measured)));
}
