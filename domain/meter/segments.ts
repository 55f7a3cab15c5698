import { getCentroid, getDistance, type Point } from './plane.ts';
import { mapPairs, mean, splitIntoRuns } from './series.ts';

/** Two windows together are longer than a U-turn or a roundabout. */
const WINDOW_SECONDS = 15;
/** Over two windows, the fixes of a cab at 2 m/s lie this far from their centroid on average. */
const SLOW_SPREAD_M = 16;
/** Inaccurate fixes spread further at a standstill, but a larger spread is always driving. */
const MAX_SLOW_SPREAD_M = 35;
/** Two fixes of a cab parked in the open lie within this distance of each other. */
export const PARKED_RADIUS_M = 21;

export interface Segment {
  /** Parked or crawling, where the noise is as large as the movement. */
  isSlow: boolean;
  points: Point[];
}

function isClustered(points: readonly Point[]): boolean {
  const centroid = getCentroid(points);
  const spreadM = mean(points.map((point) => getDistance(point, centroid)));
  return spreadM < Math.min(Math.max(centroid.accuracyM, SLOW_SPREAD_M), MAX_SLOW_SPREAD_M);
}

/** A stop seldom ends on a window boundary, so following points within its radius belong to it. */
function findTrailingPoints(slow: ReadonlySet<Point>, points: readonly Point[]): Point[] {
  let stop: Point | null = null;
  return points.filter((point) => {
    if (slow.has(point)) stop = point;
    else if (stop && getDistance(stop, point) > PARKED_RADIUS_M) stop = null;
    return stop !== null && stop !== point;
  });
}

/** Splits a track into alternating slow and driven segments. */
export function splitBySpeed(points: readonly Point[]): Segment[] {
  const windows = splitIntoRuns(
    points,
    (point, [first]) => point.seconds - first.seconds < WINDOW_SECONDS,
  );
  const clustered = mapPairs(windows, (current, next) => isClustered(current.concat(next)));
  const slow = new Set(
    windows.filter((_, index) => clustered[index - 1] || clustered[index]).flat(),
  );
  const adjacent = new Set([
    ...findTrailingPoints(slow, points),
    ...findTrailingPoints(slow, [...points].reverse()),
  ]);
  const isSlow = (point: Point): boolean => slow.has(point) || adjacent.has(point);
  return splitIntoRuns(points, (point, [first]) => isSlow(point) === isSlow(first)).map((run) => ({
    isSlow: isSlow(run[0]),
    points: run,
  }));
}

export function listDrivenLines(segments: readonly Segment[]): Point[][] {
  return segments.filter(({ isSlow }) => !isSlow).map(({ points }) => points);
}
