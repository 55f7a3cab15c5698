import type { Fix } from '../fix.ts';
import { metresBetween, type LatLng } from '../geo.ts';
import { estimateBendMetres } from './bends.ts';
import { estimateEndMetres } from './ends.ts';
import { getElapsedSeconds, splitAtGaps, type Gap } from './gaps.ts';
import { findInliers } from './inliers.ts';
import { listDrivenSteps, type DrivenStep, type SearchCache } from './motion/driven-steps.ts';
import { getDistance, PARKED_RADIUS_M, type Point } from './plane.ts';
import { getLast, mapPairs, sum, type Run } from './series.ts';

export interface MeterReading {
  metres: number;
  /** The fixes between which the cab drove, for drawing. Its length is not `metres`. */
  path: LatLng[];
  gaps: Gap[];
}

/** The part of a track between two gaps. */
interface Leg {
  points: Run<Point>;
  path: Run<LatLng>;
  metres: number;
}

function toLatLng({ lat, lng }: Point): LatLng {
  return { lat, lng };
}

/** Drift before the first movement or after the last is never cancelled by a return to the road. */
function trimStops(steps: readonly DrivenStep[]): DrivenStep[] {
  const isMoving = steps.map(({ isStop, metres }) => !isStop && metres > 0);
  return steps.slice(isMoving.indexOf(true), isMoving.lastIndexOf(true) + 1);
}

function measureLeg(points: Run<Point>, cache: SearchCache): Leg {
  const [first] = points;
  const isParked = points.every((point) => getDistance(first, point) <= PARKED_RADIUS_M);
  const steps = isParked ? [] : trimStops(listDrivenSteps(points, cache));
  const vertices = steps.filter(({ isStop }) => !isStop).map(({ to }) => toLatLng(to));
  return {
    points,
    path: [toLatLng(steps[0]?.from ?? first), ...vertices],
    metres: Math.max(sum(steps.map(({ metres }) => metres)), 0) + estimateBendMetres(steps),
  };
}

function createGap(before: Leg, after: Leg): Gap {
  const [from, to] = [getLast(before.path), after.path[0]];
  const seconds = getElapsedSeconds(getLast(before.points), after.points[0]);
  return { from, to, metres: metresBetween(from, to), seconds };
}

/**
 * Measures the fixes taken from Start to End, in any order. Null where they make no usable track.
 * A `cache` that is reused as the track grows saves time, and never changes the result.
 */
export function readMeter(
  fixes: readonly Fix[],
  cache: SearchCache = new Map(),
): MeterReading | null {
  const inliers = findInliers(fixes);
  if (inliers.length < 2) return null;

  const legs = splitAtGaps(inliers).map((points) => measureLeg(points, cache));
  const gaps = mapPairs(legs, createGap);
  const trackMetres = sum([...legs, ...gaps].map(({ metres }) => metres));
  return {
    metres: trackMetres + estimateEndMetres(fixes, inliers),
    path: legs.flatMap(({ path }) => path),
    gaps,
  };
}
