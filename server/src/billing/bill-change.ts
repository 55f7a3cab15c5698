import { resolveAttention } from '../attention/attention.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import { announce } from '../platform/live/messages.ts';
import type { Tx } from '../platform/transaction.ts';

/** A charge, credit note or refund changed this trip's bill. */
export const billChangedJob: Kind<{ tripId: string }> = { name: 'bill_changed' };

export async function announceBillChange(tx: Tx, tripId: string): Promise<void> {
  const { riderId } = await tx.db
    .selectFrom('trips')
    .select('riderId')
    .where('id', '=', tripId)
    .executeTakeFirstOrThrow();
  announce(tx, 'billing', { role: 'agent' });
  if (riderId) announce(tx, 'billing', { userId: riderId });
  await enqueue(tx, billChangedJob, { tripId });
}

/** Removes a trip from the agents' board once its rider owes nothing. */
export async function resolveOwingAttention(
  tx: Tx,
  trip: { id: string; bookingId: string },
): Promise<void> {
  await resolveAttention(tx, 'payment_failed', trip.bookingId);
  await resolveAttention(tx, 'fee_owing', trip.id);
}
