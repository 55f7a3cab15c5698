import { getDistance, type Point } from './plane.ts';
import { mapTriples } from './series.ts';

/** How many points on either side of a reversal show how far the track retraces itself. */
const RETRACE_POINT_COUNT = 3;
/** The backtrack of drift seldom exceeds this many times the square of the retraced distance. */
const MAX_RETRACE_RATIO = 3;

/** How far `other` lies behind `point`, in the direction of the step from `before` to `point`. */
function getDistanceBehind(before: Point, point: Point, other: Point): number {
  const dotProduct =
    (point.x - before.x) * (point.x - other.x) + (point.y - before.y) * (point.y - other.y);
  return dotProduct / (getDistance(before, point) || 1);
}

/** For each interior point, how much of the step to it the next step reverses, in square metres. */
export function listBacktracks(points: readonly Point[]): number[] {
  return mapTriples(points, (before, point, after, beforeIndex) => {
    const index = beforeIndex + 1;
    const getMaxDistanceBehind = (others: readonly Point[]): number =>
      Math.max(0, ...others.map((other) => getDistanceBehind(before, point, other)));
    // A metre of noise beside a long driven step has a large product, but retraces only that metre.
    const retracedM = Math.min(
      getMaxDistanceBehind(points.slice(Math.max(index - RETRACE_POINT_COUNT, 0), index)),
      getMaxDistanceBehind(points.slice(index + 1, index + 1 + RETRACE_POINT_COUNT)),
    );
    const stepM = getDistance(before, point);
    const reversal = Math.min(
      stepM * getDistanceBehind(before, point, after),
      MAX_RETRACE_RATIO * retracedM ** 2,
    );
    // A random step is reversed by a quarter of its own square on average.
    const isStationary = before.isReportedStationary && point.isReportedStationary;
    return Math.max(reversal, isStationary ? stepM ** 2 / 4 : 0);
  });
}
