import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import {
  isInRetryGrace,
  RETRY_GRACE_SECONDS,
  WAITLIST_SECONDS,
} from '@resort-taxi/domain/dispatch/waitlist.ts';
import { addSeconds, HOUR, secondsBetween } from '@resort-taxi/domain/time.ts';
import { releaseHolds } from '../billing/payments.ts';
import type { Context } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { stepRefusal } from './change-trip.ts';
import { claimRiderSlot, openTrip } from './open-trip.ts';
import { secureCard } from './secure-card.ts';
import { lockTrip, lockTripFor, type TripRecord, type Viewer } from './trip-record.ts';
import { viewTrip } from './trip-view.ts';

const QUOTE_TTL_SECONDS = 12 * HOUR;

export const releaseUnusedHoldJob: Kind<{ tripId: string }> = { name: 'release_unused_hold' };

/** For a trip that ended with no charge and may be tried again. */
export async function keepHoldBriefly(tx: Tx, trip: TripRecord): Promise<void> {
  if (trip.paymentMethod !== 'card') return;
  await enqueue(
    tx,
    releaseUnusedHoldJob,
    { tripId: trip.id },
    { afterSeconds: RETRY_GRACE_SECONDS },
  );
}

export function releaseUnusedHold(context: Context, { tripId }: { tripId: string }): Promise<void> {
  return inTransaction(context, async (tx) => {
    const trip = await lockTrip(tx, tripId);
    if (!trip) return;
    const later = await tx.db
      .selectFrom('trips')
      .select('id')
      .where('bookingId', '=', trip.bookingId)
      .where('number', '>', trip.number)
      .executeTakeFirst();
    if (!later) await releaseHolds(tx, trip.bookingId);
  });
}

export async function searchAgain(
  context: Context,
  rider: Viewer,
  tripId: string,
  { id: newTripId, joinWaitlist }: { id: string; joinWaitlist: boolean },
): Promise<Trip> {
  const trip = await inTransaction(context, async (tx) => {
    const ended = await lockTripFor(tx, rider, tripId);
    const repeated = await claimRiderSlot(tx, rider.id, newTripId);
    if (repeated) return repeated;

    const isRetryable =
      ended.status === 'no_driver' ||
      (ended.status === 'cancelled' && ended.cancelledBy !== 'rider');
    const now = tx.clock.now();
    const secondsSince = secondsBetween(ended.endedAt ?? ended.requestedAt, now);
    if (!isRetryable || ended.nextTripId || secondsSince > QUOTE_TTL_SECONDS)
      throw stepRefusal(ended);

    await tx.db
      .updateTable('bookings')
      .set({ waitlistEndsAt: joinWaitlist ? addSeconds(now, WAITLIST_SECONDS) : null })
      .where('id', '=', ended.bookingId)
      .execute();
    return openTrip(tx, {
      id: newTripId,
      bookingId: ended.bookingId,
      riderId: rider.id,
      riderPresent: true,
      waitingSince: isInRetryGrace(ended.endedAt, now) ? ended.waitingSince : undefined,
    });
  });
  await secureCard(context, trip);
  return viewTrip(context, rider, trip.id);
}
