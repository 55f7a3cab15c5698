import { computeDestinationPoint } from 'geolib';
import type { LatLng } from '../geo.ts';
import { isInServiceArea } from '../service-area.ts';

type Axis = keyof LatLng;

const DECIMAL_DEGREES = /^([+-]?\d{1,3}(?:[.,]\d+)?(?:E[+-]?\d{1,2})?) ?°? ?([A-Z]?)$/;

/** "O" is French for west. */
const hemisphereSigns: Record<Axis, Partial<Record<string, number>>> = {
  lat: { N: 1, S: -1 },
  lng: { E: 1, W: -1, O: -1 },
};

/** Parses decimal degrees such as "-122.95", "−122,95" or "122.95° W". Null for any other text. */
export function parseCoordinate(value: string, axis: Axis): number | null {
  const normalized = value.normalize('NFKC').replace(/[−–]/, '-').trim().toUpperCase();
  const [, digits, hemisphere] = DECIMAL_DEGREES.exec(normalized) ?? [];
  if (!digits) return null;
  const degrees = Number(digits.replace(',', '.'));
  if (!hemisphere) return degrees;
  const sign = hemisphereSigns[axis][hemisphere];
  return sign ? sign * degrees : null;
}

export type PositionError = 'swapped_axes' | 'missing_minus_sign' | 'outside_service_area';

function isServed(point: LatLng): boolean {
  const isOnGlobe = Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180;
  return isOnGlobe && isInServiceArea(point, 'dropoff');
}

/** Null for a position that cabs serve, else the likeliest cause. */
export function findPositionError({ lat, lng }: LatLng): PositionError | null {
  if (isServed({ lat, lng })) return null;
  if (isServed({ lat: lng, lng: lat })) return 'swapped_axes';
  if (isServed({ lat, lng: -lng })) return 'missing_minus_sign';
  return 'outside_service_area';
}

/** `heading` is in degrees clockwise from north. */
export function movePoint(point: LatLng, metres: number, heading: number): LatLng {
  const { latitude, longitude } = computeDestinationPoint(point, metres, heading);
  return { lat: latitude, lng: longitude };
}
