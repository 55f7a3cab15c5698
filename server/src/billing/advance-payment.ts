import { raiseAttention } from '../attention/attention.ts';
import type { Context, Scope } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import type { Authorization } from '../providers.ts';
import { announceBillChange, resolveOwingAttention } from './bill-change.ts';
import { readLedgerTotals, writeLedger } from './ledger.ts';
import { unsettledStates, type Payment } from './payments.ts';
import { callPaymentProvider } from './provider.ts';
import { recheckRefunds } from './refunds.ts';
import type { PaymentState } from './tables.ts';

function lockPayment({ db }: Scope, id: string): Promise<Payment> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** A payment only moves forward, so a late or repeated answer changes nothing. */
function getStageIndex(state: PaymentState): number {
  const stage = unsettledStates.findIndex((unsettled) => unsettled === state);
  return stage === -1 ? Infinity : stage;
}

async function recordCapture(
  tx: Tx,
  {
    tripId,
    bookingId,
    cardId,
    purpose,
    captureCents,
  }: Payment & { tripId: string; captureCents: number },
): Promise<void> {
  await writeLedger(tx, tripId, { card_payment: -captureCents });
  // A tip is voluntary, so it enters the ledger only with its payment and is never owing.
  if (purpose === 'tip') return writeLedger(tx, tripId, { tip: captureCents });

  // The receipt names the booking's card, and a balance may have been paid with another one.
  await tx.db
    .updateTable('bookings')
    .set({ cardId })
    .where('id', '=', bookingId)
    .where('cardId', 'is distinct from', cardId)
    .execute();
}

function recordProviderResult(
  context: Context,
  id: string,
  result: { state: PaymentState; reference?: string },
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const payment = await lockPayment(tx, id);
    const { tripId, bookingId, captureCents } = payment;
    if (getStageIndex(result.state) <= getStageIndex(payment.state)) return;

    const endsCharge =
      tripId !== null && captureCents !== null && getStageIndex(result.state) === Infinity;
    const state = endsCharge && result.state !== 'captured' ? 'failed' : result.state;
    await tx.db
      .updateTable('payments')
      .set({ state, reference: result.reference })
      .where('id', '=', id)
      .execute();
    if (!endsCharge) return;

    if (state === 'captured') await recordCapture(tx, { ...payment, tripId, captureCents });
    const { owingCents } = await readLedgerTotals(tx, tripId);
    if (owingCents <= 0) await resolveOwingAttention(tx, { id: tripId, bookingId });
    else if (state === 'failed') await raiseAttention(tx, 'payment_failed', bookingId);
    await announceBillChange(tx, tripId);
  });
}

async function askForAuthorization(context: Context, payment: Payment): Promise<Authorization> {
  const { id: key, reference, amountCents, riderPresent } = payment;
  if (reference)
    return callPaymentProvider(context, (payments) => payments.checkAuthorization({ reference }));
  const payer = await context.db
    .selectFrom('cards')
    .innerJoin('paymentCustomers', 'paymentCustomers.userId', 'cards.userId')
    .select(['customer', 'reference as card'])
    .where('cards.id', '=', payment.cardId)
    .executeTakeFirst();
  if (!payer) return { state: 'declined' };
  return callPaymentProvider(context, (payments) =>
    payments.authorize({ key, ...payer, amountCents, riderPresent }),
  );
}

/** Asks the provider for the authorisation, or how it stands. Safe to repeat and to race. */
export async function authorizePayment(context: Context, payment: Payment): Promise<Authorization> {
  const authorization = await askForAuthorization(context, payment);
  await recordProviderResult(context, payment.id, authorization);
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
  const isInDoubt =
    known.state === 'authorized' ? attempt > 1 : getStageIndex(known.state) < Infinity;
  if (isInDoubt) await authorizePayment(context, known);

  const { state, reference, captureCents } = await lockPayment(context, paymentId);
  if (getStageIndex(state) === Infinity || reference === null || captureCents === null) return;
  // A key for each attempt, since a provider replays failures too. It captures a hold only once.
  const call = `${paymentId}:${attempt}`;
  if (state === 'authorized' && captureCents > 0) {
    const capture = { key: `capture:${call}`, reference, amountCents: captureCents };
    if (
      (await callPaymentProvider(context, (payments) => payments.capture(capture))) === 'captured'
    ) {
      return recordProviderResult(context, paymentId, { state: 'captured' });
    }
    // It may have been refused only because an earlier attempt got through after all.
    const authorization = await authorizePayment(context, { ...known, reference });
    if (authorization.state !== 'authorized') return;
  }
  await callPaymentProvider(context, (payments) =>
    payments.release({ key: `release:${call}`, reference }),
  );
  await recordProviderResult(context, paymentId, { state: 'released' });
}

/** For a webhook, which may repeat or come late: only the provider's present answer counts. */
export async function recheckPayment(context: Context, reference: string): Promise<void> {
  const payment = await context.db
    .selectFrom('payments')
    .selectAll()
    .where('reference', '=', reference)
    .executeTakeFirst();
  if (!payment) return;
  if (payment.state === 'captured') await recheckRefunds(context, payment.id);
  else if (getStageIndex(payment.state) < Infinity) await authorizePayment(context, payment);
}
