import type { Fix } from '../fix.ts';
import type { LatLng } from '../geo.ts';
import { toPlane, type PlanePosition } from '../projection.ts';
import { MAX_SPEED_MPS } from './rejections.ts';
import { mapPairs, sum } from './series.ts';

/** A fix projected onto a local plane, for fast geometry. Billed distances use `lat` and `lng`. */
export interface Point extends LatLng, PlanePosition {
  seconds: number;
  /** 0 if the device reported no accuracy. */
  accuracyM: number;
  /** 0 if the device reported no speed. */
  reportedSpeedMps: number;
  /** The device's own speed reading is below `STATIONARY_MPS`. */
  isReportedStationary: boolean;
}

/** Two fixes of a cab parked in the open lie within this distance of each other. */
export const PARKED_RADIUS_M = 21;
/** A receiver at rest reads up to this speed. A negative speed means unknown. */
const STATIONARY_MPS = 0.3;

export function projectFix(fix: Fix, origin: LatLng): Point {
  const readingMps = fix.speedMps ?? -1;
  const speedMps = readingMps <= MAX_SPEED_MPS ? readingMps : -1;
  const { x, y } = toPlane(fix, origin);
  return {
    lat: fix.lat,
    lng: fix.lng,
    x,
    y,
    seconds: fix.at / 1000,
    accuracyM: Math.max(fix.accuracyM || 0, 0),
    reportedSpeedMps: speedMps > 0 ? speedMps : 0,
    isReportedStationary: speedMps >= 0 && speedMps < STATIONARY_MPS,
  };
}

export function getDistance(from: PlanePosition, to: PlanePosition): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function getPathLength(points: readonly Point[]): number {
  return sum(mapPairs(points, getDistance));
}

export function hasSpeedReading(point: Point): boolean {
  return point.reportedSpeedMps > 0 || point.isReportedStationary;
}

export function getMeanReportedSpeed(from: Point, to: Point): number {
  return (from.reportedSpeedMps + to.reportedSpeedMps) / 2;
}

export function interpolatePosition(
  from: Point,
  to: Point,
  fraction: number,
): LatLng & PlanePosition {
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lng: from.lng + fraction * (to.lng - from.lng),
    x: from.x + fraction * (to.x - from.x),
    y: from.y + fraction * (to.y - from.y),
  };
}
