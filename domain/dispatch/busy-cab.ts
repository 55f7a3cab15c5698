import { TYPICAL_PACE } from '../eta.ts';
import type { LatLng } from '../geo.ts';
import { MINUTE } from '../time.ts';
import type { FreeCab } from './assign-cabs.ts';
import { getDistanceMetres, toEcef } from './ecef.ts';

const BOARDING_SECONDS = MINUTE;
const PAYMENT_SECONDS = 30;
/** A ride with no destination is assumed to last this long and to end at the cab's position. */
const DEFAULT_RIDE_SECONDS = 10 * MINUTE;

/** The position of a cab on a trip, and its remaining stops. */
export interface Itinerary {
  position: LatLng;
  /** Null once the rider is aboard. */
  pickup: LatLng | null;
  /** Null for a street hail with no destination. */
  dropoff: LatLng | null;
}

export type BusyCab = FreeCab & Itinerary;

export function estimateDriveSeconds(from: LatLng, to: LatLng): number {
  return getDistanceMetres(toEcef(from), toEcef(to)) * TYPICAL_PACE;
}

/** Estimates where a busy cab's trip ends, and after how many seconds. */
export function estimateTripEnd({ position, pickup, dropoff }: Itinerary): {
  position: LatLng;
  seconds: number;
} {
  const pickupSeconds = pickup ? estimateDriveSeconds(position, pickup) + BOARDING_SECONDS : 0;
  const rideSeconds = dropoff
    ? estimateDriveSeconds(pickup ?? position, dropoff)
    : DEFAULT_RIDE_SECONDS;
  return { position: dropoff ?? position, seconds: pickupSeconds + rideSeconds + PAYMENT_SECONDS };
}
