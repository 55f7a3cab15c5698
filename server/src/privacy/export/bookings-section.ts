import type { User } from '@resort-taxi/domain/contract/accounts.ts';
import type { Scope } from '../../platform/context.ts';
import { fixesBetween } from '../../tracking/tracks.ts';

async function readTrips(scope: Scope, bookingId: string): Promise<object[]> {
  const { db, clock } = scope;
  const rows = await db
    .selectFrom('trips')
    .select(['id', 'number', 'status', 'driverId', 'vehicle', 'requestedAt', 'startedAt'])
    .select(['endedAt', 'cancelledBy', 'cancelReason', 'rating', 'ratingComment'])
    .where('bookingId', '=', bookingId)
    .orderBy('number')
    .execute();
  const trips = [];
  for (const { driverId, ...trip } of rows) {
    const { id, startedAt, endedAt } = trip;
    const receipt = await db
      .selectFrom('receipts')
      .selectAll()
      .where('tripId', '=', id)
      .executeTakeFirst();
    const ledger = await db
      .selectFrom('ledger')
      .select(['at', 'kind', 'amountCents'])
      .where('tripId', '=', id)
      .orderBy('id')
      .execute();
    const track =
      driverId && startedAt
        ? await fixesBetween(scope, driverId, startedAt, endedAt ?? clock.now())
        : [];
    trips.push({ ...trip, receipt, ledger, track });
  }
  return trips;
}

/** Excludes phone bookings under the user's number, because numbers are shared and reassigned. */
export async function* readBookings(scope: Scope, user: User): AsyncGenerator<object> {
  const bookings = await scope.db
    .selectFrom('bookings')
    .leftJoin('reservations', 'reservations.bookingId', 'bookings.id')
    .leftJoin('shareLinks', 'shareLinks.bookingId', 'bookings.id')
    .select(['id', 'kind', 'createdAt', 'pickupAt', 'arriveBy', 'outcome', 'waitlistEndsAt'])
    .select(['pickup', 'dropoff', 'needs', 'estimate', 'quotedPath', 'paymentMethod'])
    .select((row) => row('token', 'is not', null).as('hasShareLink'))
    .where('riderId', '=', user.id)
    .orderBy('createdAt')
    .execute();
  for (const booking of bookings) yield { ...booking, trips: await readTrips(scope, booking.id) };
}
