import type { LatLng } from '@resort-taxi/domain/geo.ts';

export interface Pixel {
  x: number;
  y: number;
}

/** The world's width at zoom 0, as MapLibre counts it. Each zoom level doubles it. */
const WORLD_PX = 512;
const RADIANS = Math.PI / 180;

/** Pixels east and south of where the equator meets the prime meridian. */
export function project({ lat, lng }: LatLng, zoom: number): Pixel {
  const radius = (WORLD_PX * 2 ** zoom) / (2 * Math.PI);
  return { x: radius * lng * RADIANS, y: -radius * Math.asinh(Math.tan(lat * RADIANS)) };
}

export function unproject({ x, y }: Pixel, zoom: number): LatLng {
  const radius = (WORLD_PX * 2 ** zoom) / (2 * Math.PI);
  return { lat: Math.atan(Math.sinh(-y / radius)) / RADIANS, lng: x / radius / RADIANS };
}

export function pixelsBetween(from: LatLng, to: LatLng, zoom: number): Pixel {
  const [start, end] = [project(from, zoom), project(to, zoom)];
  return { x: end.x - start.x, y: end.y - start.y };
}
