import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Selectable } from 'kysely';
import type { Person, Scope } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';
import type { Tx } from '../platform/transaction.ts';

export const bookingColumns = [
  'bookings.kind',
  'guestName',
  'guestPhone',
  'pickupAt',
  'waitlistEndsAt',
  'pickup',
  'dropoff',
  'needs',
  'tariff',
  'estimate',
  'capCents',
  'paymentMethod',
  'cardId',
] as const;

/** A trip's row with what its booking says about it. */
export type TripRecord = Selectable<Tables['trips']> &
  Omit<Selectable<Tables['bookings']>, 'quotedPath' | 'createdAt'>;

export type Viewer = Pick<Person, 'id' | 'role'>;

export function maySee(
  viewer: Viewer,
  trip: Pick<TripRecord, 'riderId' | 'driverId' | 'awaitsCard'>,
): boolean {
  return (
    !trip.awaitsCard &&
    (viewer.role === 'agent' || viewer.id === trip.riderId || viewer.id === trip.driverId)
  );
}

export function findTrip({ db }: Scope, tripId: string): Promise<TripRecord | undefined> {
  return db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .selectAll('trips')
    .select(bookingColumns)
    .where('trips.id', '=', tripId)
    .executeTakeFirst();
}

/** The lock covers the trip's booking too: whatever changes one locks its newest trip first. */
export async function lockTrip(tx: Tx, tripId: string): Promise<TripRecord | undefined> {
  await tx.db.selectFrom('trips').select('id').where('id', '=', tripId).forNoKeyUpdate().execute();
  return findTrip(tx, tripId);
}

function seenBy(viewer: Viewer, trip: TripRecord | undefined): TripRecord {
  if (!trip || !maySee(viewer, trip)) throw new Refusal(generalRefusals.not_found);
  return trip;
}

export async function findTripFor(
  scope: Scope,
  viewer: Viewer,
  tripId: string,
): Promise<TripRecord> {
  return seenBy(viewer, await findTrip(scope, tripId));
}

export async function lockTripFor(tx: Tx, viewer: Viewer, tripId: string): Promise<TripRecord> {
  return seenBy(viewer, await lockTrip(tx, tripId));
}

/** The one open trip of a rider or a driver. */
export async function lockOpenTrip(
  tx: Tx,
  party: 'riderId' | 'driverId',
  userId: string,
): Promise<TripRecord | undefined> {
  const open = await tx.db
    .selectFrom('trips')
    .select('id')
    .where(party, '=', userId)
    .where('endedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return open && findTrip(tx, open.id);
}
