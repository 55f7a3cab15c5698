import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { town } from '@resort-taxi/domain/town.ts';

/** Metres east and north of the town centre: flat enough for a sketch. */
export type Point = [x: number, y: number];

const METRES_PER_LAT = 111_200;
const METRES_PER_LNG = METRES_PER_LAT * Math.cos((town.centre.lat * Math.PI) / 180);

export function toPoint({ lat, lng }: LatLng): Point {
  return [(lng - town.centre.lng) * METRES_PER_LNG, (lat - town.centre.lat) * METRES_PER_LAT];
}

export function toLatLng([x, y]: Point): LatLng {
  const round = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;
  return {
    lat: round(town.centre.lat + y / METRES_PER_LAT),
    lng: round(town.centre.lng + x / METRES_PER_LNG),
  };
}

export function distance([ax, ay]: Point, [bx, by]: Point): number {
  return Math.hypot(bx - ax, by - ay);
}

/** The point between `a` and `b` that is nearest to `point`. */
export function nearestOnSegment([x, y]: Point, [ax, ay]: Point, [bx, by]: Point): Point {
  const [dx, dy] = [bx - ax, by - ay];
  const along = ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return [ax + dx * share, ay + dy * share];
}
