import {
  billingRefusals,
  type ManualPaymentRequest,
} from '@resort-taxi/domain/contract/billing.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Context, Person } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import { announceBillChange, resolveOwingAttention } from './bill-change.ts';
import { getBilledTrip } from './billed-trip.ts';
import { lockBalance, readLedgerTotals, writeLedger } from './ledger.ts';
import { assertChargesSettled } from './payments.ts';

/** Settles the whole balance, so a trip has at most one manual payment and a repeat is ignored. */
export function recordManualPayment(
  context: Context,
  manager: Pick<Person, 'id'>,
  tripId: string,
  { amountCents, reason }: ManualPaymentRequest,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const trip = await getBilledTrip(tx, tripId);
    await lockBalance(tx, tripId);
    await assertChargesSettled(tx, tripId);
    const { owingCents, manualPaymentCents } = await readLedgerTotals(tx, tripId);
    if (manualPaymentCents === amountCents) return;
    if (owingCents <= 0) throw new Refusal(billingRefusals.nothing_owing);
    if (owingCents !== amountCents) throw new Refusal(billingRefusals.balance_changed);

    await writeLedger(tx, tripId, { manual_payment: -amountCents });
    await recordAction(tx, manager, { action: 'record_manual_payment', subjectId: tripId, reason });
    await resolveOwingAttention(tx, trip);
    await announceBillChange(tx, tripId);
  });
}
