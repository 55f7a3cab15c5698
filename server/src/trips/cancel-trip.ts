import type { Company } from '@resort-taxi/domain/contract/config.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { tripRefusals } from '@resort-taxi/domain/contract/trips.ts';
import { calculateCancelFare } from '@resort-taxi/domain/fare.ts';
import { isCancelFree } from '@resort-taxi/domain/reservations/free-cancel.ts';
import { recordAction } from '../audit/record-action.ts';
import { releaseHolds } from '../billing/payments.ts';
import { billTrip } from '../billing/receipts.ts';
import { readConfig } from '../config/read-config.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { takeStep } from './change-trip.ts';
import { lockTripFor, type TripRecord, type Viewer } from './trip-record.ts';
import { scheduleHoldRelease } from './unused-hold.ts';
import { voidHail } from './void-hail.ts';

function markCancelled(
  tx: Tx,
  trip: TripRecord,
  by: Viewer,
  reason: string | undefined,
): Promise<TripRecord> {
  return takeStep(tx, trip, 'cancel', {
    userId: by.id,
    changes: { cancelledBy: by.role, cancelReason: reason || null },
  });
}

/** A driver's or an agent's cancel: always free, and the rider may ask for another cab. */
export async function cancelForCompany(
  tx: Tx,
  trip: TripRecord,
  by: Viewer,
  reason?: string,
): Promise<void> {
  await markCancelled(tx, trip, by, reason);
  await scheduleHoldRelease(tx, trip);
}

export interface CancelRequest {
  reason?: string;
  agreedFeeCents?: number;
}

export async function cancelLockedTrip(
  tx: Tx,
  trip: TripRecord,
  caller: Viewer,
  { reason, agreedFeeCents = Infinity, company }: CancelRequest & { company: Company },
): Promise<void> {
  if (trip.status === 'cancelled') return;
  if (trip.kind === 'hail' && caller.role === 'driver') return voidHail(tx, trip, reason);
  if (caller.role === 'agent')
    await recordAction(tx, caller, { action: 'cancel_trip', subjectId: trip.id, reason });
  if (caller.role !== 'rider') return cancelForCompany(tx, trip, caller, reason);

  const now = tx.clock.now();
  const fare = isCancelFree(trip, now) ? null : calculateCancelFare(trip.tariff);
  await markCancelled(tx, trip, caller, reason);
  if (!fare) return releaseHolds(tx, trip.bookingId);
  if (fare.totalCents > agreedFeeCents)
    throw new Refusal(tripRefusals.cancel_fee_due, { feeCents: fare.totalCents });
  await billTrip(tx, trip, { fare, company, issuedAt: now });
}

/**
 * A trip can get a successor while its cancel is in transit. Any cancel applies to a renewed
 * search. A rider cancels the whole ride, so theirs also applies to a replacement cab.
 */
async function lockTripToCancel(tx: Tx, caller: Viewer, tripId: string): Promise<TripRecord> {
  let trip = await lockTripFor(tx, caller, tripId);
  while (trip.nextTripId && (trip.status === 'no_driver' || caller.role === 'rider'))
    trip = await lockTripFor(tx, caller, trip.nextTripId);
  return trip;
}

export async function cancelTrip(
  context: Context,
  caller: Viewer,
  tripId: string,
  request: CancelRequest,
): Promise<void> {
  const { company } = await readConfig(context);
  await inTransaction(context, async (tx) =>
    cancelLockedTrip(tx, await lockTripToCancel(tx, caller, tripId), caller, {
      ...request,
      company,
    }),
  );
}
