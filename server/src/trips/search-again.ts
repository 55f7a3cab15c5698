import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { isInRetryGrace, WAITLIST_SECONDS } from '@resort-taxi/domain/dispatch/waitlist.ts';
import { addSeconds, HOUR, secondsBetween } from '@resort-taxi/domain/time.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import { createStepRefusal } from './change-trip.ts';
import { claimRiderSlot, openTrip } from './open-trip.ts';
import { secureCard } from './secure-card.ts';
import { lockTripFor, type Viewer } from './trip-record.ts';
import { viewTrip } from './trip-view.ts';

const QUOTE_TTL_SECONDS = 12 * HOUR;

export async function searchAgain(
  context: Context,
  rider: Viewer,
  tripId: string,
  { id: newTripId, joinWaitlist }: { id: string; joinWaitlist: boolean },
): Promise<Trip> {
  const trip = await inTransaction(context, async (tx) => {
    const endedTrip = await lockTripFor(tx, rider, tripId);
    const existingTrip = await claimRiderSlot(tx, rider.id, newTripId);
    if (existingTrip) return existingTrip;

    const isRetryable =
      endedTrip.status === 'no_driver' ||
      (endedTrip.status === 'cancelled' && endedTrip.cancelledBy !== 'rider');
    const now = tx.clock.now();
    const elapsedSeconds = secondsBetween(endedTrip.endedAt ?? endedTrip.requestedAt, now);
    if (!isRetryable || endedTrip.nextTripId || elapsedSeconds > QUOTE_TTL_SECONDS)
      throw createStepRefusal(endedTrip);

    await tx.db
      .updateTable('bookings')
      .set({ waitlistEndsAt: joinWaitlist ? addSeconds(now, WAITLIST_SECONDS) : null })
      .where('id', '=', endedTrip.bookingId)
      .execute();
    return openTrip(tx, {
      id: newTripId,
      bookingId: endedTrip.bookingId,
      riderId: rider.id,
      riderPresent: true,
      waitingSince: isInRetryGrace(endedTrip.endedAt, now) ? endedTrip.waitingSince : undefined,
    });
  });
  await secureCard(context, trip);
  return viewTrip(context, rider, trip.id);
}
