import { enqueue } from '../platform/jobs.ts';
import type { Tx } from '../platform/transaction.ts';
import { announceBillChange } from './bill-change.ts';
import { getBilledTrip } from './billed-trip.ts';
import { listCards } from './cards.ts';
import { lockBalance, readLedgerTotals } from './ledger.ts';
import { advancePaymentJob, insertPayment, listUnsettledCharges } from './payments.ts';

/**
 * Charges a card trip's balance to the rider's default card. Returns false if nothing is owing, a
 * charge is already in progress, or the rider never agreed to pay this trip by card.
 */
export async function retryCharge(tx: Tx, tripId: string): Promise<boolean> {
  await lockBalance(tx, tripId);
  const { bookingId, riderId, paymentMethod } = await getBilledTrip(tx, tripId);
  if (paymentMethod !== 'card' || !riderId) return false;
  if ((await listUnsettledCharges(tx, tripId)).length > 0) return false;
  const { owingCents } = await readLedgerTotals(tx, tripId);
  if (owingCents <= 0) return false;

  const [defaultCard] = await listCards(tx, riderId);
  const payment = await insertPayment(tx, {
    bookingId,
    tripId,
    cardId: defaultCard?.id,
    amountCents: owingCents,
    captureCents: owingCents,
    riderPresent: false,
  });
  await enqueue(tx, advancePaymentJob, { paymentId: payment.id });
  await announceBillChange(tx, tripId);
  return true;
}
