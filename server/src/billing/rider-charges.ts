import { getMaxTipCents } from '@resort-taxi/domain/billing.ts';
import {
  billingRefusals,
  type ChargeRequest,
  type LedgerTotals,
} from '@resort-taxi/domain/contract/billing.ts';
import { cardRefusals } from '@resort-taxi/domain/contract/cards.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import { readConfig } from '../config/read-config.ts';
import type { Context, Person, Scope } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { advancePayment, authorizePayment } from './advance-payment.ts';
import { getBilledTripFor, type BilledTrip } from './billed-trip.ts';
import { chooseCard } from './cards.ts';
import { lockBalance, readLedgerTotals } from './ledger.ts';
import {
  advancePaymentJob,
  assertChargesSettled,
  insertPayment,
  listUnsettledCharges,
  type Payment,
} from './payments.ts';
import { createAuthorizationRefusal } from './provider.ts';
import { isPaidCardRide } from './read-bill.ts';

/** After this, a job captures or releases a charge whose request was never repeated. */
const CHARGE_TIMEOUT_SECONDS = 10 * MINUTE;
/** Job attempts start at 1, so a request's idempotency keys differ from theirs. */
const REQUEST_ATTEMPT = 0;

type Rider = Pick<Person, 'id' | 'role'>;

interface RiderCharge extends ChargeRequest {
  purpose: 'balance' | 'tip';
  /** Runs under the balance lock. Throws a `Refusal` if the charge is not allowed. */
  getAmountCents: (trip: BilledTrip, totals: LedgerTotals) => number;
}

function findPayment({ db }: Scope, id: string): Promise<Payment | undefined> {
  return db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Settles the rider's earlier attempts, such as an abandoned 3-D Secure challenge. */
async function settleEarlierAttempts(
  context: Context,
  tripId: string,
  currentId: string,
): Promise<void> {
  for (const { id, purpose } of await listUnsettledCharges(context, tripId)) {
    if (purpose !== 'fare' && id !== currentId)
      await advancePayment(context, { paymentId: id }, REQUEST_ATTEMPT);
  }
}

async function findOrCreatePayment(
  tx: Tx,
  rider: Rider,
  trip: BilledTrip,
  { id, cardId, purpose, getAmountCents }: RiderCharge,
): Promise<Payment> {
  await lockBalance(tx, trip.id);
  const existing = await findPayment(tx, id);
  if (existing?.tripId === trip.id && existing.purpose === purpose) return existing;
  if (existing) throw new Refusal(generalRefusals.id_taken);
  await assertChargesSettled(tx, trip.id);

  const amountCents = getAmountCents(trip, await readLedgerTotals(tx, trip.id));
  await enqueue(tx, advancePaymentJob, { paymentId: id }, { afterSeconds: CHARGE_TIMEOUT_SECONDS });
  return insertPayment(tx, {
    id,
    purpose,
    bookingId: trip.bookingId,
    tripId: trip.id,
    cardId: await chooseCard(tx, rider.id, cardId),
    amountCents,
    captureCents: amountCents,
    riderPresent: true,
  });
}

async function capturePayment(context: Context, payment: Payment): Promise<void> {
  if (payment.state === 'pending' || payment.state === 'needs_authentication') {
    const authorization = await authorizePayment(context, payment);
    if (authorization.state === 'needs_authentication')
      throw createAuthorizationRefusal(authorization);
  }
  await advancePayment(context, { paymentId: payment.id }, REQUEST_ATTEMPT);
  const settled = await findPayment(context, payment.id);
  if (settled?.state !== 'captured') throw new Refusal(cardRefusals.card_declined);
}

async function chargeRider(
  context: Context,
  rider: Rider,
  tripId: string,
  charge: RiderCharge,
): Promise<void> {
  const trip = await getBilledTripFor(context, rider, tripId);
  const { paymentMethods } = await readConfig(context);
  if (!paymentMethods.includes('card')) throw new Refusal(cardRefusals.payment_method_off);
  try {
    await settleEarlierAttempts(context, tripId, charge.id);
    const payment = await inTransaction(context, (tx) =>
      findOrCreatePayment(tx, rider, trip, charge),
    );
    await capturePayment(context, payment);
  } catch (error) {
    // The general outage message suggests paying the driver, who has left by now.
    const isOutage = error instanceof Refusal && error.kind === cardRefusals.payments_unavailable;
    throw isOutage ? new Refusal(billingRefusals.payment_unconfirmed) : error;
  }
}

export function payBalance(
  context: Context,
  rider: Rider,
  tripId: string,
  request: ChargeRequest,
): Promise<void> {
  return chargeRider(context, rider, tripId, {
    ...request,
    purpose: 'balance',
    getAmountCents(_trip, { owingCents }) {
      if (owingCents <= 0) throw new Refusal(billingRefusals.nothing_owing);
      return owingCents;
    },
  });
}

export function addTip(
  context: Context,
  rider: Rider,
  tripId: string,
  { amountCents, ...request }: ChargeRequest & { amountCents: number },
): Promise<void> {
  return chargeRider(context, rider, tripId, {
    ...request,
    purpose: 'tip',
    getAmountCents(trip, totals) {
      if (!isPaidCardRide(trip, totals)) throw new Refusal(billingRefusals.tip_not_available);
      if (totals.tipCents > 0) throw new Refusal(billingRefusals.already_tipped);
      const maxCents = getMaxTipCents(trip.totalCents);
      if (amountCents > maxCents) throw new Refusal(billingRefusals.tip_too_large, { maxCents });
      return amountCents;
    },
  });
}
