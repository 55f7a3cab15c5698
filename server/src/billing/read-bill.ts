import type { Bill, CreditNote, LedgerTotals } from '@resort-taxi/domain/contract/billing.ts';
import { readConfig } from '../config/read-config.ts';
import type { Context, Person, Scope } from '../platform/context.ts';
import { getBilledTripFor, type BilledTrip } from './billed-trip.ts';
import { getCreditableCents } from './credit-notes.ts';
import { selectLedgerSums, summarizeLedger } from './ledger.ts';
import { readRefundBalance } from './manual-refunds.ts';
import { owingCents, paymentStatus } from './payment-status.ts';

export function isPaidCardRide(trip: BilledTrip, totals: LedgerTotals): boolean {
  return trip.paymentMethod === 'card' && trip.cancelFeeCents === 0 && totals.owingCents <= 0;
}

async function listCreditNotes(
  { db }: Scope,
  viewer: Person,
  tripId: string,
): Promise<CreditNote[]> {
  const rows = await db
    .selectFrom('creditNotes')
    .innerJoin('agentActions', 'agentActions.id', 'creditNotes.agentActionId')
    .innerJoin('users', 'users.id', 'agentActions.agentId')
    .select(['creditNotes.id', 'number', 'issuedAt', 'totalCents', 'taxCents', 'refundCents'])
    .select(['users.name as agentName', 'agentActions.reason'])
    .where('creditNotes.tripId', '=', tripId)
    .orderBy('number')
    .execute();
  return rows.map(({ agentName, reason, issuedAt, ...creditNote }) => ({
    ...creditNote,
    issuedAt: issuedAt.toISOString(),
    audit: viewer.role === 'agent' ? { agentName, reason } : null,
  }));
}

function listCardPayments({ db }: Scope, tripId: string): Promise<Bill['cardPayments']> {
  return db
    .selectFrom('payments')
    .leftJoin('cards', 'cards.id', 'payments.cardId')
    .select(['payments.id', 'purpose', 'captureCents as amountCents', 'last4'])
    .where('tripId', '=', tripId)
    .where('state', '=', 'captured')
    .orderBy('number')
    .$narrowType<{ amountCents: number }>()
    .execute();
}

export async function readBill(context: Context, viewer: Person, tripId: string): Promise<Bill> {
  const trip = await getBilledTripFor(context, viewer, tripId);
  const acceptsCards = (await readConfig(context)).paymentMethods.includes('card');
  const sums = await selectLedgerSums(context).where('tripId', '=', tripId).execute();
  const totals = summarizeLedger(sums);
  const tipCredits = sums.find(({ kind }) => kind === 'tip_credit');
  return {
    totalCents: trip.totalCents,
    owingCents: Math.max(0, totals.owingCents),
    manualPaymentCents: totals.manualPaymentCents,
    tipCents: totals.tipCents,
    refundedTipCents: tipCredits ? -tipCredits.sumCents : 0,
    creditableCents: getCreditableCents(totals),
    ...(await readRefundBalance(context, tripId)),
    canTip: acceptsCards && isPaidCardRide(trip, totals) && totals.tipCents === 0,
    creditNotes: await listCreditNotes(context, viewer, tripId),
    cardPayments: await listCardPayments(context, tripId),
  };
}

/** Excludes receipts whose card charge is still in progress. */
export async function listUnpaidReceipts(
  { db }: Scope,
  riderId: string,
): Promise<{ tripId: string; issuedAt: string; owingCents: number }[]> {
  const rows = await db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .innerJoin('receipts', 'receipts.tripId', 'trips.id')
    .select(['receipts.tripId', 'receipts.issuedAt'])
    .select([owingCents.as('owingCents'), paymentStatus.as('paymentStatus')])
    .where('trips.riderId', '=', riderId)
    .where(owingCents, '>', 0)
    .orderBy('receipts.issuedAt')
    .execute();
  return rows
    .filter((row) => row.paymentStatus !== 'authorized')
    .map((row) => ({ ...row, issuedAt: row.issuedAt.toISOString() }));
}
