import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { tripRefusals } from '@resort-taxi/domain/contract/trips.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import { SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import { chooseCard } from '../billing/cards.ts';
import { addHold, hasAuthorizedHold, releaseHolds } from '../billing/payments.ts';
import { takeTurn, type Tx } from '../platform/transaction.ts';
import { generateBoardingCode } from './boarding-code.ts';
import { amendTrip, enterStatus } from './change-trip.ts';
import { findTrip, lockOpenTrip, lockTrip, type TripRecord } from './trip-record.ts';
import { resolveAttention } from '../attention/attention.ts';

/** Longer than a slow authorisation, so that an impatient second tap does not cost a second hold. */
const SLOT_KEPT_SECONDS = 15;

/** Serializes the transactions that open a ride for `riderId`, or that rely on none being opened. */
export function lockRider(tx: Tx, riderId: string): Promise<void> {
  return takeTurn(tx, `rider ${riderId}`);
}

/** Takes back a trip that never got its card, as if it had not been asked for. */
export async function dropRequest(tx: Tx, trip: TripRecord): Promise<void> {
  await releaseHolds(tx, trip.bookingId);
  await tx.db.deleteFrom('trips').where('id', '=', trip.id).execute();
}

/**
 * Makes way for a new trip with this id, or refuses a rider who has another open. Where the request
 * is a repeat, it answers the trip that the first one made.
 */
export async function claimRiderSlot(
  tx: Tx,
  riderId: string,
  tripId: string,
): Promise<TripRecord | null> {
  await lockRider(tx, riderId);
  const earlier = await findTrip(tx, tripId);
  if (earlier && earlier.riderId !== riderId) throw new Refusal(generalRefusals.not_found);
  if (earlier) return earlier;

  const open = await lockOpenTrip(tx, 'riderId', riderId);
  if (!open) return null;
  if (!open.replaceableAt || open.replaceableAt > tx.clock.now())
    throw new Refusal(tripRefusals.trip_already_open);
  await dropRequest(tx, open);
  return null;
}

/** Shows the trip to everyone and starts its 120 seconds. */
export async function beginSearch(tx: Tx, trip: TripRecord): Promise<TripRecord> {
  const before = await tx.db
    .selectFrom('trips')
    .select('id')
    .where('bookingId', '=', trip.bookingId)
    .where('id', '!=', trip.id)
    .where('nextTripId', 'is', null)
    .executeTakeFirst();
  const previous = before && (await lockTrip(tx, before.id));
  if (previous) {
    await amendTrip(tx, previous, { nextTripId: trip.id });
    await resolveAttention(tx, 'no_driver', previous.id);
  }

  const at = tx.clock.now();
  const changes = {
    awaitsCard: false,
    replaceableAt: null,
    requestedAt: at,
    searchEndsAt: addSeconds(at, SEARCH_SECONDS),
  };
  return enterStatus(tx, trip, { userId: trip.riderId, at, changes });
}

interface NewTrip {
  id: string;
  bookingId: string;
  riderId: string | null;
  /** The rider is at the screen and can answer their bank. */
  riderPresent: boolean;
  waitingSince?: Date;
  chosenDriverId?: string | null;
}

/**
 * Opens a trip under a booking. Its search begins at once unless a card must be held first; then
 * `secureCard` takes it from there after the commit.
 */
export async function openTrip(
  tx: Tx,
  { riderPresent, waitingSince, ...identity }: NewTrip,
): Promise<TripRecord> {
  const now = tx.clock.now();
  await tx.db
    .insertInto('trips')
    .values({
      ...identity,
      awaitsCard: true,
      boardingCode: await generateBoardingCode(tx, identity.riderId),
      replaceableAt: addSeconds(now, SLOT_KEPT_SECONDS),
      waitingSince: waitingSince ?? now,
      requestedAt: now,
      searchEndsAt: addSeconds(now, SEARCH_SECONDS),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  const trip = await findTrip(tx, identity.id);
  if (trip?.bookingId !== identity.bookingId) throw new Refusal(generalRefusals.id_taken);

  const { riderId, bookingId, estimate } = trip;
  const paysByCard = trip.paymentMethod === 'card' && riderId && estimate;
  if (!paysByCard || (await hasAuthorizedHold(tx, bookingId))) {
    return beginSearch(tx, trip);
  }
  const cardId = await chooseCard(tx, riderId, trip.cardId);
  await tx.db.updateTable('bookings').set({ cardId }).where('id', '=', bookingId).execute();
  await addHold(tx, { bookingId, cardId }, { amountCents: estimate.holdCents, riderPresent });
  return trip;
}
