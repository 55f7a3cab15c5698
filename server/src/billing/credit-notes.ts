import { calculateCreditTax, MIN_CHARGE_CENTS } from '@resort-taxi/domain/billing.ts';
import {
  billingRefusals,
  type CreditNoteRequest,
  type LedgerTotals,
} from '@resort-taxi/domain/contract/billing.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { sql, type Insertable } from 'kysely';
import { recordAction } from '../audit/record-action.ts';
import type { Context, Person } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import { queueMessage } from '../platform/live/messages.ts';
import type { Tables } from '../platform/tables.ts';
import { inTransaction, takeTurn, type Tx } from '../platform/transaction.ts';
import { announceBillChange, resolveOwingAttention } from './bill-change.ts';
import { getBilledTrip, type BilledTrip } from './billed-trip.ts';
import { creditNoteMessage } from './credit-note-message.ts';
import { lockBalance, readLedgerTotals, writeLedger } from './ledger.ts';
import { updateRefundAttention } from './manual-refunds.ts';
import { assertChargesSettled } from './payments.ts';
import { queueFareRefunds } from './refunds.ts';

export const creditNoteIssuedJob: Kind<{ creditNoteId: string }> = { name: 'credit_note_issued' };

interface CreditAmounts {
  totalCents: number;
  taxCents: number;
  refundCents: number;
  owingAfterCents: number;
}

/** A written-off remainder was never paid, so it cannot be credited. */
export function getCreditableCents(totals: LedgerTotals): number {
  return totals.revenueCents + totals.taxCents - totals.writeOffCents;
}

async function calculateCredit(
  tx: Tx,
  trip: BilledTrip,
  totalCents: number,
): Promise<CreditAmounts> {
  // Until a charge settles it is unknown whether the credit is a waiver or a refund.
  await assertChargesSettled(tx, trip.id);
  const totals = await readLedgerTotals(tx, trip.id);
  const maxCents = getCreditableCents(totals);
  if (totalCents > maxCents) throw new Refusal(billingRefusals.refund_too_large, { maxCents });

  const previousCredits = {
    totalCents: -(totals.creditCents + totals.taxCreditedCents),
    taxCents: -totals.taxCreditedCents,
  };
  const owingCents = Math.max(0, totals.owingCents);
  const waivedCents = Math.min(totalCents, owingCents);
  return {
    totalCents,
    taxCents: calculateCreditTax(trip, previousCredits, totalCents),
    refundCents: totalCents - waivedCents,
    owingAfterCents: owingCents - waivedCents,
  };
}

async function insertCreditNote(
  tx: Tx,
  creditNote: Omit<Insertable<Tables['creditNotes']>, 'number' | 'issuedAt'>,
): Promise<{ issuedAt: Date }> {
  // A sequence would leave a gap in the numbers at every rollback.
  await takeTurn(tx, 'credit note number');
  return tx.db
    .insertInto('creditNotes')
    .values({
      ...creditNote,
      number: sql`(select coalesce(max(number), 0) + 1 from credit_notes)`,
      issuedAt: tx.clock.now(),
    })
    .returning('issuedAt')
    .executeTakeFirstOrThrow();
}

/** Credits `amountCents` of a receipt: waives what is owing first, then refunds the rest. */
export function issueCreditNote(
  context: Context,
  manager: Pick<Person, 'id'>,
  tripId: string,
  { id, amountCents, reason }: CreditNoteRequest,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const trip = await getBilledTrip(tx, tripId);
    await lockBalance(tx, tripId);
    const existing = await tx.db
      .selectFrom('creditNotes')
      .select(['tripId', 'totalCents'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (existing) {
      if (existing.tripId !== tripId) throw new Refusal(generalRefusals.id_taken);
      if (existing.totalCents !== amountCents)
        throw new Refusal(billingRefusals.credit_already_issued);
      return;
    }

    const { owingAfterCents, ...amounts } = await calculateCredit(tx, trip, amountCents);
    const agentActionId = await recordAction(tx, manager, {
      action: 'issue_credit_note',
      subjectId: tripId,
      reason,
    });
    const { issuedAt } = await insertCreditNote(tx, { id, tripId, agentActionId, ...amounts });
    const entries = { credit: amounts.taxCents - amountCents, tax_credit: -amounts.taxCents };
    await writeLedger(tx, tripId, entries, issuedAt);
    if (owingAfterCents < MIN_CHARGE_CENTS) {
      await writeLedger(tx, tripId, { write_off: -owingAfterCents }, issuedAt);
      await resolveOwingAttention(tx, trip);
    }
    await queueFareRefunds(tx, tripId, amounts.refundCents);
    await updateRefundAttention(tx, tripId);

    await announceBillChange(tx, tripId);
    await enqueue(tx, creditNoteIssuedJob, { creditNoteId: id });
    if (trip.riderId)
      await queueMessage(
        tx,
        trip.riderId,
        creditNoteMessage,
        { creditNoteId: id },
        { alerts: true },
      );
  });
}
