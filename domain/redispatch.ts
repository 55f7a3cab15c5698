import type { Role } from './contract/route.ts';
import { isErasedPlace } from './erasure.ts';
import type { Place } from './geo.ts';
import { HOUR, secondsBetween } from './time.ts';
import { isApproaching, type TripStatus } from './trip.ts';

/** How long after a failed trip an agent can still send a cab on the same booking. */
const REDISPATCH_WINDOW_SECONDS = HOUR;

interface TripState {
  status: TripStatus;
  pickup: Place;
  cancelledBy: Role | null;
  nextTripId: string | null;
  startedAt: Date | string | null;
  endedAt: Date | string | null;
}

/** True when an agent can replace the trip's cab, or search again after the company failed it. */
export function canRedispatch(trip: TripState, now: Date): boolean {
  if (!trip.endedAt) return isApproaching(trip.status) || trip.status === 'arrived';
  return (
    trip.startedAt === null &&
    trip.cancelledBy !== 'rider' &&
    trip.nextTripId === null &&
    !isErasedPlace(trip.pickup) &&
    secondsBetween(new Date(trip.endedAt), now) <= REDISPATCH_WINDOW_SECONDS
  );
}
