import type { Fix } from '../fix.ts';
import { metresBetween, type LatLng } from '../geo.ts';
import { removeDisplacedRuns } from './displaced.ts';
import { isStationaryTrack, removeDrift } from './drift.ts';
import { findLikeliestPath } from './likeliest-path.ts';
import type { Point } from './plane.ts';
import { getLast, mapPairs, splitIntoRuns, sum } from './series.ts';
import { toUsablePoints } from './usable-points.ts';

/** An interval with no fixes, counted in the reading as a straight line. */
export interface Gap {
  from: LatLng;
  to: LatLng;
  metres: number;
  seconds: number;
}

export interface MeterReading {
  metres: number;
  /** The line that was measured. */
  path: LatLng[];
  gaps: Gap[];
}

/** Above both thresholds, the road may be much longer than the straight line. */
const GAP_SECONDS = 30;
const GAP_METRES = 500;

function getElapsedSeconds(from: Point, to: Point): number {
  return Math.round((to.seconds - from.seconds) * 1000) / 1000;
}

function isGap(from: Point, to: Point): boolean {
  return getElapsedSeconds(from, to) > GAP_SECONDS && metresBetween(from, to) > GAP_METRES;
}

/** Measures the fixes taken from Start to End, in any order. Null where they make no usable track. */
export function readMeter(fixes: readonly Fix[]): MeterReading | null {
  const usable = toUsablePoints(fixes);
  const undisplaced = removeDisplacedRuns(usable);
  const inliers = findLikeliestPath(undisplaced);
  if (inliers.length < 2) return null;

  const legs = splitIntoRuns(inliers, (point, leg) => !isGap(getLast(leg), point)).map((points) => {
    const line = removeDrift(points);
    const vertices = isStationaryTrack(line) ? line.slice(0, 1) : line;
    return { points, path: vertices.map(({ lat, lng }) => ({ lat, lng })) };
  });

  const path = legs.flatMap((leg) => leg.path);
  const gaps = mapPairs(legs, (before, after) => {
    const [lastBefore, firstAfter] = [getLast(before.points), after.points[0]];
    const [from, to] = [before.path.at(-1) ?? lastBefore, after.path[0] ?? firstAfter];
    return {
      from,
      to,
      metres: metresBetween(from, to),
      seconds: getElapsedSeconds(lastBefore, firstAfter),
    };
  });
  return { metres: sum(mapPairs(path, metresBetween)), path, gaps };
}
