import type { Fix } from '../fix.ts';
import { metresBetween, type LatLng } from '../geo.ts';
import { estimateBendMetres } from './bends.ts';
import { removeDisplacedRuns } from './displaced.ts';
import { isStationaryTrack, removeDrift } from './drift.ts';
import { estimateEndMetres } from './ends.ts';
import { removeFrozenRuns } from './frozen.ts';
import { getElapsedSeconds, splitAtGaps, type Gap } from './gaps.ts';
import { findLikeliestPath } from './likeliest-path.ts';
import type { Point } from './plane.ts';
import { removeFallbackPositions, removeStaleRepeats } from './repeats.ts';
import { listDrivenLines, splitBySpeed } from './segments.ts';
import { getLast, mapPairs, sum, type Run } from './series.ts';
import { removeLoneSpikes } from './spikes.ts';
import { toUsablePoints } from './usable-points.ts';

export interface MeterReading {
  /** The length of `path`, plus what it cuts off the bends and the ends of the road. */
  metres: number;
  path: LatLng[];
  gaps: Gap[];
}

/** The part of a track between two gaps. */
interface Leg {
  points: Run<Point>;
  path: LatLng[];
  bendMetres: number;
}

function measureLeg(points: Run<Point>): Leg {
  const segments = splitBySpeed(points);
  const line = removeDrift(segments);
  const path = line.map(({ lat, lng }) => ({ lat, lng }));
  if (isStationaryTrack(line)) return { points, path: path.slice(0, 1), bendMetres: 0 };
  return { points, path, bendMetres: sum(listDrivenLines(segments).map(estimateBendMetres)) };
}

function createGap(before: Leg, after: Leg): Gap {
  const [lastBefore, firstAfter] = [getLast(before.points), after.points[0]];
  const [from, to] = [before.path.at(-1) ?? lastBefore, after.path[0] ?? firstAfter];
  const seconds = getElapsedSeconds(lastBefore, firstAfter);
  return { from, to, metres: metresBetween(from, to), seconds };
}

function findInliers(fixes: readonly Fix[]): Point[] {
  const unrepeated = removeFallbackPositions(removeStaleRepeats(toUsablePoints(fixes)));
  const candidates = removeFrozenRuns(removeDisplacedRuns(unrepeated));
  return removeLoneSpikes(findLikeliestPath(candidates));
}

/** Measures the fixes taken from Start to End, in any order. Null where they make no usable track. */
export function readMeter(fixes: readonly Fix[]): MeterReading | null {
  const inliers = findInliers(fixes);
  if (inliers.length < 2) return null;

  const legs = splitAtGaps(inliers).map(measureLeg);
  const path = legs.flatMap((leg) => leg.path);
  const metres =
    sum(mapPairs(path, metresBetween)) +
    sum(legs.map((leg) => leg.bendMetres)) +
    estimateEndMetres(fixes, inliers);
  return { metres, path, gaps: mapPairs(legs, createGap) };
}
