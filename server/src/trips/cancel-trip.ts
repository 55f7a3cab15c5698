import type { Company } from '@resort-taxi/domain/contract/config.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { tripRefusals } from '@resort-taxi/domain/contract/trips.ts';
import { cancellationFare } from '@resort-taxi/domain/fare.ts';
import { getFreeCancelDeadline } from '@resort-taxi/domain/reservations/free-cancel.ts';
import { recordAction } from '../audit/record-action.ts';
import { releaseHolds } from '../billing/payments.ts';
import { billTrip } from '../billing/receipts.ts';
import { readConfig } from '../config/read-config.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { takeStep } from './change-trip.ts';
import { keepHoldBriefly } from './search-again.ts';
import { lockTripFor, type TripRecord, type Viewer } from './trip-record.ts';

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
  await keepHoldBriefly(tx, trip);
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
  if (caller.role === 'agent')
    await recordAction(tx, caller, { action: 'cancel_trip', subjectId: trip.id, reason });
  if (caller.role !== 'rider') return cancelForCompany(tx, trip, caller, reason);

  const now = tx.clock.now();
  const fare = cancellationFare(trip.tariff, trip.acceptedAt, now);
  // Dispatch secured this cab before it had to depart, so dispatch cancels it for the rider.
  const isCabEarly = fare !== null && now <= (getFreeCancelDeadline(trip) ?? now);
  await markCancelled(tx, trip, isCabEarly ? { ...caller, role: 'agent' } : caller, reason);
  if (!fare || isCabEarly) return releaseHolds(tx, trip.bookingId);
  if (fare.totalCents > agreedFeeCents)
    throw new Refusal(tripRefusals.cancel_fee_due, { feeCents: fare.totalCents });
  await billTrip(tx, trip, { fare, company, issuedAt: now });
}

/** A search can be renewed while its cancel is in transit, and the cancel applies to the renewal. */
async function lockLatestSearch(tx: Tx, caller: Viewer, tripId: string): Promise<TripRecord> {
  let trip = await lockTripFor(tx, caller, tripId);
  while (trip.status === 'no_driver' && trip.nextTripId)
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
    cancelLockedTrip(tx, await lockLatestSearch(tx, caller, tripId), caller, {
      ...request,
      company,
    }),
  );
}
