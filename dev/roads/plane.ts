import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { findNearestOnSegment, fromPlane, toPlane } from '@resort-taxi/domain/projection.ts';
import { town } from '@resort-taxi/domain/town.ts';

/** Metres east and north of the town centre: flat enough for a sketch. */
export type Point = [x: number, y: number];

export function toPoint(position: LatLng): Point {
  const { x, y } = toPlane(position, town.centre);
  return [x, y];
}

export function toLatLng([x, y]: Point): LatLng {
  const roundDegrees = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;
  const { lat, lng } = fromPlane({ x, y }, town.centre);
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

export function distance(a: Point, b: Point): number {
  return Math.sqrt((b[0] - a[0]) ** 2 + (b[1] - a[1]) ** 2);
}

/** The point between `a` and `b` that is nearest to `point`. */
export function nearestOnSegment([x, y]: Point, [ax, ay]: Point, [bx, by]: Point): Point {
  const nearest = findNearestOnSegment({ x, y }, { x: ax, y: ay }, { x: bx, y: by });
  return [nearest.x, nearest.y];
}
