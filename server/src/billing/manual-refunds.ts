import { billingRefusals, type Bill } from '@resort-taxi/domain/contract/billing.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { sql } from 'kysely';
import { raiseAttention, resolveAttention } from '../attention/attention.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Context, Person, Scope } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { announceBillChange } from './bill-change.ts';
import { getBilledTrip } from './billed-trip.ts';
import { lockBalance, writeLedger } from './ledger.ts';

/** Splits what the company owes the rider. One statement reads both sums from the same snapshot. */
export async function readRefundBalance(
  { db }: Scope,
  tripId: string,
): Promise<Pick<Bill, 'refundPendingCents' | 'refundDueCents'>> {
  const sumCents = sql<number>`coalesce(sum(amount_cents), 0)`;
  const { balanceCents, pendingCents } = await db
    .selectFrom('ledger')
    .select(({ selectFrom }) => [
      sumCents.as('balanceCents'),
      selectFrom('refunds')
        .select(sumCents.as('sumCents'))
        .where('refunds.tripId', '=', tripId)
        .where('refunds.state', '=', 'pending')
        .$asScalar()
        .as('pendingCents'),
    ])
    .where('tripId', '=', tripId)
    .executeTakeFirstOrThrow();
  return {
    refundPendingCents: pendingCents,
    refundDueCents: Math.max(0, -balanceCents - pendingCents),
  };
}

/** Keeps the trip on the agents' board while a refund is due that no card can receive. */
export async function updateRefundAttention(tx: Tx, tripId: string): Promise<void> {
  const { refundDueCents } = await readRefundBalance(tx, tripId);
  if (refundDueCents > 0) await raiseAttention(tx, 'refund_due', tripId);
  else await resolveAttention(tx, 'refund_due', tripId);
}

/** True for a repeated request. Throws `id_taken` if `refundId` belongs to another trip. */
export async function isRefundRecorded(tx: Tx, refundId: string, tripId: string): Promise<boolean> {
  const refund = await tx.db
    .selectFrom('refunds')
    .select('tripId')
    .where('id', '=', refundId)
    .executeTakeFirst();
  if (refund && refund.tripId !== tripId) throw new Refusal(generalRefusals.id_taken);
  return refund !== undefined;
}

export function recordManualRefund(
  context: Context,
  manager: Pick<Person, 'id'>,
  tripId: string,
  { id, amountCents }: { id: string; amountCents: number },
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const trip = await getBilledTrip(tx, tripId);
    await lockBalance(tx, trip.id);
    if (await isRefundRecorded(tx, id, tripId)) return;

    const { refundDueCents } = await readRefundBalance(tx, tripId);
    if (amountCents > refundDueCents)
      throw new Refusal(billingRefusals.refund_too_large, { maxCents: refundDueCents });
    await tx.db
      .insertInto('refunds')
      .values({ id, tripId, amountCents, state: 'refunded', createdAt: tx.clock.now() })
      .execute();
    await writeLedger(tx, tripId, { manual_refund: amountCents });
    await recordAction(tx, manager, { action: 'record_manual_refund', subjectId: tripId });
    await updateRefundAttention(tx, tripId);
    await announceBillChange(tx, tripId);
  });
}
