import type { Alert } from '@resort-taxi/domain/contract/live.ts';
import type { Role } from '@resort-taxi/domain/contract/route.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { MINUTE, secondsBetween } from '@resort-taxi/domain/time.ts';
import { isApproaching, type TripStatus } from '@resort-taxi/domain/trip.ts';
import type { Context, Person } from '../platform/context.ts';
import type { Kind } from '../platform/kind.ts';
import type { Inbox } from '../platform/live/inbox.ts';
import { alertText } from './text.ts';
import { findTripView } from './trip-view.ts';

/** A message delivered this long after its trip ended carries no alert. */
const ENDED_ALERT_TTL_SECONDS = 15 * MINUTE;

export const tripStatusMessage: Kind<{ tripId: string; status: TripStatus }> = {
  name: 'trip_status',
};
export const tripChangedMessage: Kind<{ tripId: string }> = { name: 'trip_changed' };
export const driverNearMessage: Kind<{ tripId: string }> = { name: 'driver_near' };

type Headline = 'accepted' | 'near' | 'arrived' | 'cancelled' | 'no_driver';

/** Nobody is alerted to what they did themselves, or to the system closing a ride that took place. */
function getHeadline(
  role: Role,
  { status, cancelledBy }: Pick<Trip, 'status' | 'cancelledBy'>,
): Headline | null {
  if (status === 'cancelled') return cancelledBy === role || !cancelledBy ? null : status;
  const isForRiders = status === 'accepted' || status === 'arrived' || status === 'no_driver';
  return isForRiders && role === 'rider' ? status : null;
}

export function hasStatusAlert(role: Role, trip: Pick<Trip, 'status' | 'cancelledBy'>): boolean {
  return getHeadline(role, trip) !== null;
}

function buildAlert(reader: Person, trip: Trip, headline: Headline): Alert {
  const text = alertText[reader.language];
  const title = text[headline];
  if (reader.role === 'driver')
    return { title, body: text.noPickup, href: '/drive', channel: 'trips' };
  const href = `/trips/${trip.id}`;
  if (headline === 'no_driver' && trip.waitlistEndsAt)
    return { title: text.waitlistEnded, body: text.waitlistEndedHint, href, channel: 'trips' };
  const body = trip.driver && !trip.endedAt ? text.cab(trip.driver) : text.noCharge;
  return { title, body, href, channel: 'trips' };
}

function isStatusCurrent(status: TripStatus, trip: Trip, now: Date): boolean {
  if (isApproaching(status)) return isApproaching(trip.status);
  const isOld =
    trip.endedAt !== null && secondsBetween(new Date(trip.endedAt), now) > ENDED_ALERT_TTL_SECONDS;
  return trip.status === status && trip.nextTripId === null && !isOld;
}

export function describeTripMessages(context: Context, inbox: Inbox): void {
  inbox.describe(tripStatusMessage, async (reader, { tripId, status }) => {
    const trip = await findTripView(context, reader, tripId);
    const headline =
      trip &&
      isStatusCurrent(status, trip, context.clock.now()) &&
      getHeadline(reader.role, { ...trip, status });
    return {
      type: 'trip_status',
      tripId,
      status,
      trip,
      alert: headline ? buildAlert(reader, trip, headline) : null,
    };
  });
  inbox.describe(driverNearMessage, async (reader, { tripId }) => {
    const trip = await findTripView(context, reader, tripId);
    const alert = trip && isApproaching(trip.status) ? buildAlert(reader, trip, 'near') : null;
    return { type: 'driver_near', tripId, trip, alert };
  });
  inbox.describe(tripChangedMessage, async (reader, { tripId }) => ({
    type: 'trip_changed',
    tripId,
    trip: await findTripView(context, reader, tripId),
    alert: null,
  }));
}
