import { isDeepStrictEqual } from 'node:util';
import { bookingRefusals } from '@resort-taxi/domain/contract/bookings.ts';
import type { TripEstimate } from '@resort-taxi/domain/contract/quotes.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Place } from '@resort-taxi/domain/geo.ts';
import type { TripStatus } from '@resort-taxi/domain/trip.ts';
import type { Expression, ExpressionBuilder, Selectable, SqlBool, Updateable } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import type { Tables } from '../platform/tables.ts';
import type { Tx } from '../platform/transaction.ts';
import { dropRequest } from '../trips/open-trip.ts';
import { lockTrip, type Viewer } from '../trips/trip-record.ts';

const bookingColumns = [
  'pickup',
  'needs',
  'paymentMethod',
  'cardId',
  'guestName',
  'guestPhone',
] as const;

/** A reservation's row with its booking and newest trips. */
export interface Reservation
  extends
    Selectable<Tables['reservations']>,
    Pick<Selectable<Tables['bookings']>, (typeof bookingColumns)[number] | 'riderId' | 'kind'> {
  dropoff: Place;
  estimate: TripEstimate;
  riderName: string | null;
  riderPhone: string | null;
  promisedDriverName: string | null;
  promisedCabNumber: number | null;
  tripId: string | null;
  tripStatus: TripStatus | null;
  /** A trip that is still hidden because it awaits its card. */
  pendingTripId: string | null;
  pendingSince: Date | null;
}

export type ReservationFilter = (
  row: ExpressionBuilder<Tables, 'reservations' | 'bookings'>,
) => Expression<SqlBool>;

/** Reads the reservations that match `filter`, soonest first. */
export function readReservations(
  { db }: Scope,
  filter: ReservationFilter,
  limit: number | null = null,
): Promise<Reservation[]> {
  return db
    .selectFrom('reservations')
    .innerJoin('bookings', 'bookings.id', 'reservations.bookingId')
    .where(filter)
    .leftJoin('users as rider', 'rider.id', 'bookings.riderId')
    .leftJoin('users as promised', 'promised.id', 'promisedDriverId')
    .leftJoin('drivers', 'drivers.userId', 'promisedDriverId')
    .leftJoinLateral(
      ({ selectFrom }) =>
        selectFrom('trips')
          .select(['trips.id', 'trips.status'])
          .whereRef('trips.bookingId', '=', 'bookings.id')
          .where('trips.awaitsCard', '=', false)
          .orderBy('trips.number', 'desc')
          .limit(1)
          .as('newest'),
      (join) => join.onTrue(),
    )
    .leftJoin('trips as pending', (join) =>
      join.onRef('pending.bookingId', '=', 'bookings.id').on('pending.awaitsCard', '=', true),
    )
    .selectAll('reservations')
    .select([...bookingColumns, 'bookings.riderId', 'bookings.kind', 'dropoff', 'estimate'])
    .select([
      'rider.name as riderName',
      'rider.phone as riderPhone',
      'promised.name as promisedDriverName',
      'drivers.cabNumber as promisedCabNumber',
      'newest.id as tripId',
      'newest.status as tripStatus',
      'pending.id as pendingTripId',
      'pending.requestedAt as pendingSince',
    ])
    .$narrowType<{ dropoff: Place; estimate: TripEstimate }>()
    .orderBy('reservations.dueAt')
    .orderBy('reservations.bookingId')
    .limit(limit)
    .execute();
}

export async function findReservation(
  scope: Scope,
  bookingId: string,
): Promise<Reservation | undefined> {
  const [reservation] = await readReservations(scope, (row) => row('bookings.id', '=', bookingId));
  return reservation;
}

/** A query that waits for a lock misses the successor that the lock's holder inserts, so it repeats. */
async function lockNewestTrips(tx: Tx, bookingId: string): Promise<void> {
  const newestTrips = tx.db
    .selectFrom('trips')
    .select('id')
    .where('bookingId', '=', bookingId)
    .where('nextTripId', 'is', null)
    // The order of `beginSearch`: the trip that awaits its card, then its predecessor.
    .orderBy('number', 'desc');
  const lockedTrips = await newestTrips.forNoKeyUpdate().execute();
  if (!isDeepStrictEqual(lockedTrips, await newestTrips.execute()))
    await lockNewestTrips(tx, bookingId);
}

/** Locks the reservation, then its newest trips, whose lock covers the booking. */
export async function lockReservation(tx: Tx, bookingId: string): Promise<Reservation | undefined> {
  await tx.db
    .selectFrom('reservations')
    .select('bookingId')
    .where('bookingId', '=', bookingId)
    .forNoKeyUpdate()
    .execute();
  await lockNewestTrips(tx, bookingId);
  return findReservation(tx, bookingId);
}

export function requireVisible(viewer: Viewer, reservation: Reservation | undefined): Reservation {
  const partyId = viewer.role === 'driver' ? reservation?.promisedDriverId : reservation?.riderId;
  if (!reservation || (viewer.role !== 'agent' && viewer.id !== partyId))
    throw new Refusal(generalRefusals.not_found);
  return reservation;
}

export function assertUndispatched({ outcome, tripId }: Reservation): void {
  if (outcome) throw new Refusal(bookingRefusals.booking_closed);
  if (tripId) throw new Refusal(bookingRefusals.booking_dispatched);
}

export function announceBookings(tx: Tx, ...userIds: (string | null | undefined)[]): void {
  announce(tx, 'bookings', { role: 'agent' });
  for (const userId of userIds) if (userId) announce(tx, 'bookings', { userId });
}

export async function updateReservation(
  tx: Tx,
  { bookingId, riderId, promisedDriverId }: Reservation,
  changes: Updateable<Tables['reservations']>,
): Promise<void> {
  await tx.db.updateTable('reservations').set(changes).where('bookingId', '=', bookingId).execute();
  if (changes.dueAt) await updateBookingRow(tx, bookingId, { pickupAt: changes.dueAt });
  announceBookings(tx, riderId, promisedDriverId, changes.promisedDriverId);
}

export async function updateBookingRow(
  tx: Tx,
  bookingId: string,
  changes: Updateable<Tables['bookings']>,
): Promise<void> {
  await tx.db.updateTable('bookings').set(changes).where('id', '=', bookingId).execute();
}

export async function dropPendingTrip(tx: Tx, { pendingTripId }: Reservation): Promise<void> {
  const trip = pendingTripId && (await lockTrip(tx, pendingTripId));
  if (trip) await dropRequest(tx, trip);
}
