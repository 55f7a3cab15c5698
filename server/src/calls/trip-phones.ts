import { activeStatuses } from '@resort-taxi/domain/trip.ts';
import { sql } from 'kysely';
import type { Scope } from '../platform/context.ts';

export interface TripPhones {
  /** The rider's number, or the guest's on a phone booking. */
  passenger: string | null;
  driver: string | null;
}

const passengerPhone = sql<string | null>`coalesce(rider.phone, bookings.guest_phone)`;

/** Lists both parties' numbers for the active trips that have this id or this phone number. */
export function listTripPhones(
  { db }: Scope,
  filter: { tripId: string } | { phone: string },
): Promise<TripPhones[]> {
  return db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .innerJoin('users as driver', 'driver.id', 'trips.driverId')
    .leftJoin('users as rider', 'rider.id', 'trips.riderId')
    .select([passengerPhone.as('passenger'), 'driver.phone as driver'])
    .where('trips.endedAt', 'is', null)
    .where('trips.status', 'in', activeStatuses)
    .where((trip) =>
      'tripId' in filter
        ? trip('trips.id', '=', filter.tripId)
        : trip(passengerPhone, '=', filter.phone).or('driver.phone', '=', filter.phone),
    )
    .execute();
}
