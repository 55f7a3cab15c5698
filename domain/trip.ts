import { metresBetween, type LatLng } from './geo.ts';

/** The cab is driving to the pick-up. */
export const approachingStatuses = ['accepted', 'arriving'] as const;
/** A driver is on the trip. */
export const activeStatuses = [...approachingStatuses, 'arrived', 'in_progress'] as const;
export const openStatuses = ['requested', ...activeStatuses] as const;
export const tripStatuses = [...openStatuses, 'completed', 'cancelled', 'no_driver'] as const;
export type TripStatus = (typeof tripStatuses)[number];

/** What a trip's timeline records. */
export const tripEventKinds = [
  ...tripStatuses,
  'offered',
  'offer_declined',
  'offer_lapsed',
  'offer_withdrawn',
  'pickup_moved',
  'destination_changed',
  'boarding_code_waived',
  // Taps made without a connection that the trip could no longer take.
  'start_refused',
  'end_refused',
] as const;
export type TripEventKind = (typeof tripEventKinds)[number];

export const SEARCH_SECONDS = 120;
export const OFFER_SECONDS = 20;
/** How long a trip reads "accepted" before it turns to "arriving". */
export const SET_OFF_SECONDS = 10;
/** The rider is alerted once the cab is this close to the pick-up. */
export const NEAR_SECONDS = 120;
const ARRIVAL_RADIUS_M = 150;

export function isOpen(status: TripStatus): boolean {
  return openStatuses.some((open) => open === status);
}

export function isActive(status: TripStatus): boolean {
  return activeStatuses.some((active) => active === status);
}

export function isApproaching(status: TripStatus): boolean {
  return approachingStatuses.some((approaching) => approaching === status);
}

export function isAtPickup(cab: LatLng, pickup: LatLng): boolean {
  return metresBetween(cab, pickup) <= ARRIVAL_RADIUS_M;
}

/** Where the cab is driving to at this stage, if anywhere. */
export function nextStop<Point>(trip: {
  status: TripStatus;
  pickup: Point;
  dropoff: Point | null;
}): Point | null {
  if (isApproaching(trip.status)) return trip.pickup;
  return trip.status === 'in_progress' ? trip.dropoff : null;
}
