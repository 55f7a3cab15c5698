import type { LatLng } from './geo.ts';

/** Metres east and north of an origin. Over a valley, a plane is close enough for geometry. */
export interface PlanePosition {
  x: number;
  y: number;
}

const METRES_PER_DEGREE_LAT = 111_200;

function getMetresPerDegreeLng({ lat }: LatLng): number {
  return METRES_PER_DEGREE_LAT * Math.cos((lat * Math.PI) / 180);
}

export function toPlane({ lat, lng }: LatLng, origin: LatLng): PlanePosition {
  return {
    x: (lng - origin.lng) * getMetresPerDegreeLng(origin),
    y: (lat - origin.lat) * METRES_PER_DEGREE_LAT,
  };
}

export function fromPlane({ x, y }: PlanePosition, origin: LatLng): LatLng {
  return {
    lat: origin.lat + y / METRES_PER_DEGREE_LAT,
    lng: origin.lng + x / getMetresPerDegreeLng(origin),
  };
}

/** Much cheaper than `metresBetween`, for thresholds that every fix is tested against. */
export function getPlaneDistance(from: LatLng, to: LatLng): number {
  const { x, y } = toPlane(to, from);
  return Math.sqrt(x ** 2 + y ** 2);
}

/** The position between `from` and `to` that is nearest to `position`. */
export function findNearestOnSegment(
  position: PlanePosition,
  from: PlanePosition,
  to: PlanePosition,
): PlanePosition {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const dotProduct = (position.x - from.x) * dx + (position.y - from.y) * dy;
  const fraction = dotProduct > 0 ? Math.min(dotProduct / (dx * dx + dy * dy), 1) : 0;
  return { x: from.x + dx * fraction, y: from.y + dy * fraction };
}
