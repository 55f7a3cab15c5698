import type { Company, PaymentMethod } from '@resort-taxi/domain/contract/config.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Receipt } from '@resort-taxi/domain/contract/trip.ts';
import type { Fare } from '@resort-taxi/domain/fare.ts';
import { sql } from 'kysely';
import { raiseAttention } from '../attention/attention.ts';
import type { Scope } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import { takeTurn, type Tx } from '../platform/transaction.ts';
import { writeLedger } from './ledger.ts';
import { collectByCard } from './payments.ts';

export const receiptIssuedJob: Kind<{ tripId: string }> = { name: 'receipt_issued' };

interface TripToBill {
  id: string;
  bookingId: string;
  paymentMethod: PaymentMethod;
  cardId: string | null;
}

/**
 * Issues a trip's one receipt, enters it in the ledger and sets about collecting it. It is dated
 * when the trip ended, so that a ride uploaded late still falls on its own day.
 */
export async function billTrip(
  tx: Tx,
  trip: TripToBill,
  { fare, company, issuedAt }: { fare: Fare; company: Company; issuedAt: Date },
): Promise<void> {
  // A sequence would leave a gap in the numbers at every rollback.
  await takeTurn(tx, 'receipt number');
  await tx.db
    .insertInto('receipts')
    .values({
      ...fare,
      number: sql`(select coalesce(max(number), 0) + 1 from receipts)`,
      tripId: trip.id,
      issuedAt,
      companyName: company.name,
      gstNumber: company.gstNumber,
    })
    .execute();

  const { totalCents, taxCents, cancelFeeCents } = fare;
  // Nobody is there to hand a driver a cancel fee, so that stays owing.
  const driverWasPaid = trip.paymentMethod === 'driver' && cancelFeeCents === 0;
  await writeLedger(
    tx,
    trip.id,
    {
      fare: totalCents - taxCents - cancelFeeCents,
      cancel_fee: cancelFeeCents,
      tax: taxCents,
      cash_kept: driverWasPaid ? -totalCents : 0,
    },
    issuedAt,
  );
  if (trip.paymentMethod === 'card') await collectByCard(tx, trip, trip.id, totalCents);
  else if (!driverWasPaid) await raiseAttention(tx, 'fee_owing', trip.id);
  await enqueue(tx, receiptIssuedJob, { tripId: trip.id });
}

export async function readReceipt({ db }: Scope, tripId: string): Promise<Receipt> {
  const receipt = await db
    .selectFrom('receipts')
    .selectAll()
    .where('tripId', '=', tripId)
    .executeTakeFirst();
  if (!receipt) throw new Refusal(generalRefusals.not_found);
  return { ...receipt, issuedAt: receipt.issuedAt.toISOString() };
}
