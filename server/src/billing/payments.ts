import { MIN_CHARGE_CENTS } from '@resort-taxi/domain/billing.ts';
import { billingRefusals } from '@resort-taxi/domain/contract/billing.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Insertable, Selectable } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import type { Tables } from '../platform/tables.ts';
import type { Tx } from '../platform/transaction.ts';
import { writeLedger } from './ledger.ts';

// What should happen to a payment is decided here, inside the trip's transaction. Making it happen
// at the provider is left to advance-payment.ts, which can be repeated after any failure.

export type Payment = Selectable<Tables['payments']>;
export const unsettledStates = ['pending', 'needs_authentication', 'authorized'] as const;

export const advancePaymentJob: Kind<{ paymentId: string }> = { name: 'advance_payment' };

interface Payer {
  bookingId: string;
  cardId: string | null;
}

export function insertPayment(
  tx: Tx,
  payment: Omit<Insertable<Tables['payments']>, 'createdAt'>,
): Promise<Payment> {
  return tx.db
    .insertInto('payments')
    .values({ ...payment, createdAt: tx.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The booking's holds that are neither captured nor released yet, oldest first. */
export function lockOpenHolds({ db }: Scope, bookingId: string): Promise<Payment[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .where('captureCents', 'is', null)
    .where('state', 'in', unsettledStates)
    .orderBy('number')
    .forNoKeyUpdate()
    .execute();
}

export async function hasAuthorizedHold(scope: Scope, bookingId: string): Promise<boolean> {
  return (await lockOpenHolds(scope, bookingId)).some(({ state }) => state === 'authorized');
}

export function findLatestPayment({ db }: Scope, bookingId: string): Promise<Payment | undefined> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Returns the trip's charges that have neither succeeded nor failed yet. */
export function listUnsettledCharges({ db }: Scope, tripId: string): Promise<Payment[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('tripId', '=', tripId)
    .where('state', 'in', unsettledStates)
    .execute();
}

/** The trip's balance is unknown while a charge is unsettled. The caller holds `lockBalance`. */
export async function assertChargesSettled(tx: Tx, tripId: string): Promise<void> {
  const charges = await listUnsettledCharges(tx, tripId);
  if (charges.length > 0) throw new Refusal(billingRefusals.payment_in_progress);
}

/** Inserts a pending hold, which `authorizePayment` requests after the commit. */
export function addHold(
  tx: Tx,
  { bookingId, cardId }: Payer,
  hold: { amountCents: number; riderPresent: boolean },
): Promise<Payment> {
  const amountCents = Math.max(hold.amountCents, MIN_CHARGE_CENTS);
  return insertPayment(tx, { bookingId, cardId, amountCents, riderPresent: hold.riderPresent });
}

async function scheduleSettlement(
  tx: Tx,
  hold: Payment,
  decision: Pick<Payment, 'captureCents' | 'tripId'>,
): Promise<void> {
  await tx.db.updateTable('payments').set(decision).where('id', '=', hold.id).execute();
  await enqueue(tx, advancePaymentJob, { paymentId: hold.id });
}

export function releaseHold(tx: Tx, hold: Payment): Promise<void> {
  return scheduleSettlement(tx, hold, { captureCents: 0, tripId: null });
}

export async function releaseHolds(tx: Tx, bookingId: string): Promise<void> {
  for (const hold of await lockOpenHolds(tx, bookingId)) await releaseHold(tx, hold);
}

/** Takes an amount from the booking's holds, frees the rest of them and charges any remainder. */
export async function collectByCard(
  tx: Tx,
  { bookingId, cardId }: Payer,
  tripId: string,
  totalCents: number,
): Promise<void> {
  let remainder = totalCents;
  for (const hold of await lockOpenHolds(tx, bookingId)) {
    const captureCents = hold.state === 'authorized' ? Math.min(remainder, hold.amountCents) : 0;
    if (captureCents < MIN_CHARGE_CENTS) {
      await releaseHold(tx, hold);
    } else {
      await scheduleSettlement(tx, hold, { captureCents, tripId });
      remainder -= captureCents;
    }
  }
  if (remainder < MIN_CHARGE_CENTS) return writeLedger(tx, tripId, { write_off: -remainder });

  const charge = { amountCents: remainder, captureCents: remainder, riderPresent: false };
  const { id } = await insertPayment(tx, { bookingId, cardId, tripId, ...charge });
  await enqueue(tx, advancePaymentJob, { paymentId: id });
}
