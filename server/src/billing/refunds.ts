import { HOUR } from '@resort-taxi/domain/time.ts';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import type { RefundResult } from '../providers.ts';
import { announceBillChange } from './bill-change.ts';
import { lockBalance, writeLedger } from './ledger.ts';
import { updateRefundAttention } from './manual-refunds.ts';
import { callPaymentProvider } from './provider.ts';

const PENDING_POLL_SECONDS = HOUR;

/** A refund only moves forward. A bank can still reject one that the provider reported as made. */
const stateOrder: RefundResult['state'][] = ['pending', 'refunded', 'failed'];

export const advanceRefundJob: Kind<{ refundId: string }> = { name: 'advance_refund' };

const refundableCents = sql<number>`payments.capture_cents - (
  select coalesce(sum(refunds.amount_cents), 0)
  from refunds where refunds.payment_id = payments.id and refunds.state <> 'failed'
)`;

export async function queueCardRefund(
  tx: Tx,
  refund: { id?: string; tripId: string; paymentId: string; amountCents: number },
): Promise<void> {
  const { id } = await tx.db
    .insertInto('refunds')
    .values({ ...refund, state: 'pending', createdAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueue(tx, advanceRefundJob, { refundId: id });
}

/**
 * Queues refunds of up to `totalCents` against the trip's captured payments, tips excluded. Any remainder
 * stays due as a manual refund. The caller holds `lockBalance`.
 */
export async function queueFareRefunds(tx: Tx, tripId: string, totalCents: number): Promise<void> {
  const payments = await tx.db
    .selectFrom('payments')
    .select(['id', refundableCents.as('refundableCents')])
    .where('tripId', '=', tripId)
    .where('purpose', '!=', 'tip')
    .where('state', '=', 'captured')
    .orderBy('number')
    .execute();

  let remainingCents = totalCents;
  for (const payment of payments) {
    const amountCents = Math.min(remainingCents, payment.refundableCents);
    if (amountCents === 0) continue;
    await queueCardRefund(tx, { tripId, paymentId: payment.id, amountCents });
    remainingCents -= amountCents;
  }
}

async function recordRefundResult(
  tx: Tx,
  { id, tripId }: { id: string; tripId: string },
  result: RefundResult,
): Promise<void> {
  await lockBalance(tx, tripId);
  const { state: previousState, amountCents } = await tx.db
    .selectFrom('refunds')
    .select(['state', 'amountCents'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (stateOrder.indexOf(result.state) < stateOrder.indexOf(previousState)) return;
  await tx.db.updateTable('refunds').set(result).where('id', '=', id).execute();
  if (result.state === previousState) return;

  if (result.state === 'refunded') await writeLedger(tx, tripId, { card_refund: amountCents });
  if (previousState === 'refunded') await writeLedger(tx, tripId, { card_refund: -amountCents });
  await updateRefundAttention(tx, tripId);
  await announceBillChange(tx, tripId);
}

/** Requests the refund or reads its current state, and records the result. Idempotent. */
async function syncRefund(context: Context, refundId: string): Promise<RefundResult['state']> {
  const refund = await context.db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .selectAll('refunds')
    .select('payments.reference as paymentReference')
    .where('refunds.id', '=', refundId)
    .$narrowType<{ paymentReference: string }>()
    .executeTakeFirstOrThrow();
  if (refund.state === 'failed') return refund.state;

  const { reference, paymentReference, amountCents } = refund;
  const result = await callPaymentProvider(context, (payments) =>
    reference
      ? payments.checkRefund({ reference })
      : payments.refund({ key: `refund:${refundId}`, reference: paymentReference, amountCents }),
  );
  await inTransaction(context, (tx) => recordRefundResult(tx, refund, result));
  return result.state;
}

export async function advanceRefund(
  context: Context,
  { refundId }: { refundId: string },
): Promise<void> {
  if ((await syncRefund(context, refundId)) !== 'pending') return;
  await inTransaction(context, (tx) =>
    enqueue(tx, advanceRefundJob, { refundId }, { afterSeconds: PENDING_POLL_SECONDS }),
  );
}

export async function recheckRefunds(context: Context, paymentId: string): Promise<void> {
  const refunds = await context.db
    .selectFrom('refunds')
    .select('id')
    .where('paymentId', '=', paymentId)
    .where('reference', 'is not', null)
    .execute();
  for (const { id } of refunds) await syncRefund(context, id);
}
