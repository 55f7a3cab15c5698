import type { Fix } from '../fix.ts';
import { metresBetween, type LatLng } from '../geo.ts';
import { neverLeft, withoutDrift } from './drift.ts';
import { jitterOf, withoutJitter } from './jitter.ts';
import { likeliestDrive } from './likeliest-drive.ts';
import type { Point } from './plane.ts';
import { lastOf, mapPairs, runsOf, sum } from './series.ts';
import { usablePoints } from './usable-points.ts';

/** A stretch with no fixes, counted in the reading as a straight line. */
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

/** Past both of these, the road may be much longer than the straight line. */
const GAP_SECONDS = 30;
const GAP_METRES = 500;

function secondsApart(from: Point, to: Point): number {
  return Math.round((to.seconds - from.seconds) * 1000) / 1000;
}

function isGap(from: Point, to: Point): boolean {
  return secondsApart(from, to) > GAP_SECONDS && metresBetween(from, to) > GAP_METRES;
}

/** Measures the fixes taken from Start to End, in any order. Null where they make no usable track. */
export function readMeter(fixes: readonly Fix[]): MeterReading | null {
  const usable = usablePoints(fixes);
  const believed = likeliestDrive(usable);
  if (believed.length < 2) return null;

  const jitterM = jitterOf(believed);
  const legs = runsOf(believed, (point, leg) => !isGap(lastOf(leg), point)).map((points) => {
    const line = withoutJitter(withoutDrift(points), jitterM);
    const moved = neverLeft(line) ? line.slice(0, 1) : line;
    return { points, path: moved.map(({ lat, lng }) => ({ lat, lng })) };
  });

  const path = legs.flatMap((leg) => leg.path);
  const gaps = mapPairs(legs, (before, after) => {
    const [lost, found] = [lastOf(before.points), after.points[0]];
    const [from, to] = [before.path.at(-1) ?? lost, after.path[0] ?? found];
    return { from, to, metres: metresBetween(from, to), seconds: secondsApart(lost, found) };
  });
  return { metres: sum(mapPairs(path, metresBetween)), path, gaps };
}
