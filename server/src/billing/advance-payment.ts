import { raiseAttention, resolveAttention } from '../attention/attention.ts';
import type { Context, Scope } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import { inTransaction } from '../platform/transaction.ts';
import type { Authorization } from '../providers.ts';
import { owingCents, writeLedger } from './ledger.ts';
import { unsettledStates, type Payment } from './payments.ts';
import { askPayments } from './provider.ts';
import type { PaymentState } from './tables.ts';

/** A charge for this trip has succeeded or failed. */
export const chargeSettledJob: Kind<{ tripId: string }> = { name: 'charge_settled' };

function lockPayment({ db }: Scope, id: string): Promise<Payment> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** A payment only moves forward, so a late or repeated answer changes nothing. */
function stageOf(state: PaymentState): number {
  const stage = unsettledStates.findIndex((unsettled) => unsettled === state);
  return stage === -1 ? Infinity : stage;
}

function recordAnswer(
  context: Context,
  id: string,
  answer: { state: PaymentState; reference?: string },
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const { tripId, bookingId, captureCents, ...payment } = await lockPayment(tx, id);
    if (stageOf(answer.state) <= stageOf(payment.state)) return;

    const endsCharge =
      tripId !== null && captureCents !== null && stageOf(answer.state) === Infinity;
    const state = endsCharge && answer.state !== 'captured' ? 'failed' : answer.state;
    await tx.db
      .updateTable('payments')
      .set({ state, reference: answer.reference })
      .where('id', '=', id)
      .execute();
    if (!endsCharge) return;

    if (state === 'captured') await writeLedger(tx, tripId, { card_payment: -captureCents });
    if ((await owingCents(tx, tripId)) <= 0)
      await resolveAttention(tx, 'payment_failed', bookingId);
    else if (state === 'failed') await raiseAttention(tx, 'payment_failed', bookingId);
    await enqueue(tx, chargeSettledJob, { tripId });
  });
}

async function askForAuthorization(context: Context, payment: Payment): Promise<Authorization> {
  const { id: key, reference, amountCents, riderPresent } = payment;
  if (reference)
    return askPayments(context, (payments) => payments.checkAuthorization({ reference }));
  const payer = await context.db
    .selectFrom('cards')
    .innerJoin('paymentCustomers', 'paymentCustomers.userId', 'cards.userId')
    .select(['customer', 'reference as card'])
    .where('cards.id', '=', payment.cardId)
    .executeTakeFirst();
  if (!payer) return { state: 'declined' };
  return askPayments(context, (payments) =>
    payments.authorize({ key, ...payer, amountCents, riderPresent }),
  );
}

/** Asks the provider for the authorisation, or how it stands. Safe to repeat and to race. */
export async function authorizePayment(context: Context, payment: Payment): Promise<Authorization> {
  const authorization = await askForAuthorization(context, payment);
  await recordAnswer(context, payment.id, authorization);
  return authorization;
}

/** Carries a payment as far as what has been decided for it. */
export async function advancePayment(
  context: Context,
  { paymentId }: { paymentId: string },
  attempt: number,
): Promise<void> {
  // Also before a release, because an unanswered call may have left a hold that only this finds.
  const known = await lockPayment(context, paymentId);
  const isInDoubt = known.state === 'pending' || (attempt > 1 && stageOf(known.state) < Infinity);
  if (isInDoubt) await authorizePayment(context, known);

  const { state, reference, captureCents } = await lockPayment(context, paymentId);
  if (stageOf(state) === Infinity || reference === null || captureCents === null) return;
  // A key for each attempt, since a provider replays failures too. It captures a hold only once.
  const call = `${paymentId}:${attempt}`;
  if (state === 'authorized' && captureCents > 0) {
    const capture = { key: `capture:${call}`, reference, amountCents: captureCents };
    if ((await askPayments(context, (payments) => payments.capture(capture))) === 'captured') {
      return recordAnswer(context, paymentId, { state: 'captured' });
    }
    // It may have been refused only because an earlier attempt got through after all.
    const authorization = await authorizePayment(context, { ...known, reference });
    if (authorization.state !== 'authorized') return;
  }
  await askPayments(context, (payments) => payments.release({ key: `release:${call}`, reference }));
  await recordAnswer(context, paymentId, { state: 'released' });
}

/** For a webhook, which may repeat or come late: only the provider's present answer counts. */
export async function recheckPayment(context: Context, reference: string): Promise<void> {
  const payment = await context.db
    .selectFrom('payments')
    .selectAll()
    .where('reference', '=', reference)
    .where('state', 'in', unsettledStates)
    .executeTakeFirst();
  if (payment) await authorizePayment(context, payment);
}
