import { getBoundsOfDistance, getGreatCircleBearing, getPreciseDistance } from 'geolib';

export interface LatLng {
  lat: number;
  lng: number;
}

export interface Place extends LatLng {
  label: string;
}

export function metresBetween(from: LatLng, to: LatLng): number {
  // geolib rounds to whole metres unless told otherwise, which adds up over a track.
  return getPreciseDistance(from, to, 0.01);
}

/** Returns the south-west and north-east corners of the box around a circle. */
export function getBoundingBox({ lat, lng }: LatLng, radiusMetres: number): LatLng[] {
  const corners = getBoundsOfDistance({ lat, lng }, radiusMetres);
  return corners.map(({ latitude, longitude }) => ({ lat: latitude, lng: longitude }));
}

/** Degrees clockwise from north. */
export function headingBetween(from: LatLng, to: LatLng): number {
  return getGreatCircleBearing(from, to);
}
