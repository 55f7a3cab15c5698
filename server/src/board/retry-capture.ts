import { agentTripRefusals } from '@resort-taxi/domain/contract/agent-trips.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { recordAction } from '../audit/record-action.ts';
import { retryCharge } from '../billing/retry-charge.ts';
import type { Caller, Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import { amendTrip } from '../trips/change-trip.ts';
import { lockTripFor } from '../trips/trip-record.ts';

export function retryCapture(context: Context, agent: Caller, tripId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const trip = await lockTripFor(tx, agent, tripId);
    if (!(await retryCharge(tx, tripId))) throw new Refusal(agentTripRefusals.nothing_to_capture);
    await amendTrip(tx, trip);
    await recordAction(tx, agent, { action: 'retry_capture', subjectId: tripId });
  });
}
