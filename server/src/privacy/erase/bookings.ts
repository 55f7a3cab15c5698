import { ERASED_TEXT, erasedPlace } from '@resort-taxi/domain/erasure.ts';
import { sql } from 'kysely';
import { releaseHolds } from '../../billing/payments.ts';
import { announceBookings, lockReservation } from '../../bookings/reservation-record.ts';
import { closeReservation } from '../../bookings/reservation-state.ts';
import { announce } from '../../platform/live/messages.ts';
import { matchAnyId } from '../../platform/match-any-id.ts';
import type { Tx } from '../../platform/transaction.ts';
import { deleteShareLinks } from '../../sharing/share-links.ts';
import { eraseActionReasons } from './action-reasons.ts';
import { eraseTracks } from './tracks.ts';

/** Locks the open reservations among `bookingIds` and returns their ids. */
export async function lockOpenReservations({ db }: Tx, bookingIds: string[]): Promise<string[]> {
  const reservations = await db
    .selectFrom('reservations')
    .select('bookingId')
    .where('bookingId', '=', matchAnyId(bookingIds))
    .where('outcome', 'is', null)
    .forNoKeyUpdate()
    .execute();
  return reservations.map(({ bookingId }) => bookingId);
}

export async function cancelReservations(tx: Tx, bookingIds: string[]): Promise<void> {
  for (const bookingId of await lockOpenReservations(tx, bookingIds)) {
    const reservation = await lockReservation(tx, bookingId);
    await releaseHolds(tx, bookingId);
    if (reservation) await closeReservation(tx, reservation, 'cancelled');
  }
}

async function eraseTrips({ db }: Tx, bookingIds: string[]): Promise<string[]> {
  const trips = await db
    .updateTable('trips')
    .set({
      version: sql`version + 1`,
      acceptedFrom: null,
      aheadPath: null,
      boardingCode: null,
      wrongBoardingCodes: [],
      cancelReason: null,
      rating: null,
      ratingComment: null,
    })
    .where('bookingId', '=', matchAnyId(bookingIds))
    .returning('id')
    .execute();
  return trips.map(({ id }) => id);
}

/** Erases who travelled and where. Times, distances and amounts remain for the tax records. */
export async function eraseBookings(tx: Tx, bookingIds: string[]): Promise<void> {
  const place = JSON.stringify(erasedPlace);
  await tx.db
    .updateTable('bookings')
    .set({
      guestName: sql`case when guest_name is not null then ${ERASED_TEXT} end`,
      guestPhone: null,
      pickup: place,
      dropoff: sql`case when dropoff is not null then ${place}::jsonb end`,
      needs: sql`jsonb_set(needs, '{note}', '""')`,
      quotedPath: null,
      waitlistEndsAt: null,
    })
    .where('id', '=', matchAnyId(bookingIds))
    .execute();
  await deleteShareLinks(tx, bookingIds);

  const tripIds = await eraseTrips(tx, bookingIds);
  await eraseTracks(tx, tripIds);
  await tx.db
    .updateTable('emergencies')
    .set({ position: null })
    .where('tripId', '=', matchAnyId(tripIds))
    .execute();
  await eraseActionReasons(tx, [...bookingIds, ...tripIds]);
  announceBookings(tx);
  announce(tx, 'attention', { role: 'agent' });
}
