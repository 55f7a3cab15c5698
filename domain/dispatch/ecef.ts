import { toRad } from 'geolib';
import type { LatLng } from '../geo.ts';

/**
 * Earth-centred, earth-fixed WGS 84 coordinates in metres. Dispatch compares every cab with every
 * rider, and in this form a distance costs one square root. Across town it agrees with
 * `metresBetween` to a centimetre.
 */
export interface EcefPoint {
  x: number;
  y: number;
  z: number;
}

const EQUATORIAL_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;

export function toEcef({ lat, lng }: LatLng): EcefPoint {
  const sinLat = Math.sin(toRad(lat));
  const radius = EQUATORIAL_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat);
  const axisDistance = radius * Math.sqrt(1 - sinLat * sinLat);
  return {
    x: axisDistance * Math.cos(toRad(lng)),
    y: axisDistance * Math.sin(toRad(lng)),
    z: radius * (1 - ECCENTRICITY_SQUARED) * sinLat,
  };
}

export function getDistanceMetres(a: EcefPoint, b: EcefPoint): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}
