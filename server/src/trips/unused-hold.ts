import { RETRY_GRACE_SECONDS } from '@resort-taxi/domain/dispatch/waitlist.ts';
import { releaseHolds } from '../billing/payments.ts';
import type { Context } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { lockTrip, type TripRecord } from './trip-record.ts';

export const releaseUnusedHoldJob: Kind<{ tripId: string }> = { name: 'release_unused_hold' };

/** For a trip that ended with no charge. The delay lets another search reuse the hold. */
export async function scheduleHoldRelease(
  tx: Tx,
  trip: TripRecord,
  afterSeconds: number = RETRY_GRACE_SECONDS,
): Promise<void> {
  if (trip.paymentMethod !== 'card') return;
  await enqueue(tx, releaseUnusedHoldJob, { tripId: trip.id }, { afterSeconds });
}

export function releaseUnusedHold(context: Context, { tripId }: { tripId: string }): Promise<void> {
  return inTransaction(context, async (tx) => {
    const trip = await lockTrip(tx, tripId);
    if (!trip) return;
    const laterTrip = await tx.db
      .selectFrom('trips')
      .select('id')
      .where('bookingId', '=', trip.bookingId)
      .where('number', '>', trip.number)
      .executeTakeFirst();
    if (!laterTrip) await releaseHolds(tx, trip.bookingId);
  });
}
