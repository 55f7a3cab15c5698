import type { Fix } from '../fix.ts';
import type { LatLng } from '../geo.ts';
import { mean } from './series.ts';

/** A fix on a flat map of the trip: good for judging shapes quickly, and never billed from. */
export interface Point extends LatLng {
  /** Metres east and north of the map's origin. */
  x: number;
  y: number;
  seconds: number;
  /** 0 where the phone did not say. */
  accuracyM: number;
  /** The phone's own speed reading says that it stood still. */
  saysStill: boolean;
}

const METRES_PER_DEGREE = 111_200;
/** A receiver at rest reads up to this. A negative speed means that it does not know. */
const STILL_MPS = 0.3;

export function toPoint(fix: Fix, origin: LatLng): Point {
  const speedMps = fix.speedMps ?? -1;
  return {
    lat: fix.lat,
    lng: fix.lng,
    x: (fix.lng - origin.lng) * METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    y: (fix.lat - origin.lat) * METRES_PER_DEGREE,
    seconds: fix.at / 1000,
    accuracyM: Math.max(fix.accuracyM || 0, 0),
    saysStill: speedMps >= 0 && speedMps < STILL_MPS,
  };
}

export function apart(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** How far a point lies from the nearest part of the straight line between two others. */
export function offLine(point: Point, from: Point, to: Point): number {
  const east = to.x - from.x;
  const north = to.y - from.y;
  const x = point.x - from.x;
  const y = point.y - from.y;
  const along = Math.min(Math.max((x * east + y * north) / (east ** 2 + north ** 2 || 1), 0), 1);
  return Math.sqrt((x - along * east) ** 2 + (y - along * north) ** 2);
}

export function centreOf(points: readonly Point[]): Point {
  return {
    lat: mean(points.map(({ lat }) => lat)),
    lng: mean(points.map(({ lng }) => lng)),
    x: mean(points.map(({ x }) => x)),
    y: mean(points.map(({ y }) => y)),
    seconds: mean(points.map(({ seconds }) => seconds)),
    accuracyM: mean(points.map(({ accuracyM }) => accuracyM)),
    saysStill: points.every(({ saysStill }) => saysStill),
  };
}
