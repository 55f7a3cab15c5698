import type { LedgerTotals } from '@resort-taxi/domain/contract/billing.ts';
import type { RevenueReport, SeriesQuery } from '@resort-taxi/domain/contract/reports.ts';
import { selectLedgerSums, summarizeLedger, type LedgerSum } from '../billing/ledger.ts';
import type { Scope } from '../platform/context.ts';
import type { CsvColumn } from './csv.ts';
import { isInRange, truncateToPeriod } from './town-dates.ts';

export const ledgerTotalsColumns: CsvColumn<LedgerTotals>[] = [
  { header: 'rides', getValue: (row) => row.rideCount },
  { header: 'fares', getValue: (row) => row.fareCents, isMoney: true },
  { header: 'cancel_fees', getValue: (row) => row.cancelFeeCents, isMoney: true },
  { header: 'credits', getValue: (row) => row.creditCents, isMoney: true },
  { header: 'revenue', getValue: (row) => row.revenueCents, isMoney: true },
  { header: 'gst_charged', getValue: (row) => row.taxChargedCents, isMoney: true },
  { header: 'gst_credited', getValue: (row) => row.taxCreditedCents, isMoney: true },
  { header: 'gst', getValue: (row) => row.taxCents, isMoney: true },
  { header: 'tips', getValue: (row) => row.tipCents, isMoney: true },
  { header: 'card_payments', getValue: (row) => row.cardPaymentCents, isMoney: true },
  { header: 'card_refunds', getValue: (row) => row.cardRefundCents, isMoney: true },
  { header: 'manual_payments', getValue: (row) => row.manualPaymentCents, isMoney: true },
  { header: 'manual_refunds', getValue: (row) => row.manualRefundCents, isMoney: true },
  { header: 'cash_kept_by_driver', getValue: (row) => row.cashKeptCents, isMoney: true },
  { header: 'written_off', getValue: (row) => row.writeOffCents, isMoney: true },
  { header: 'change_in_owing', getValue: (row) => row.owingCents, isMoney: true },
];

export const revenueColumns: CsvColumn<RevenueReport['periods'][number]>[] = [
  { header: 'date', getValue: (row) => row.date },
  ...ledgerTotalsColumns,
];

/** Sums the ledger entries dated in the range, optionally for one driver's trips only. */
export async function readRevenue(
  scope: Scope,
  query: SeriesQuery,
  driverId?: string,
): Promise<RevenueReport> {
  let sumsQuery = selectLedgerSums(scope)
    .select(truncateToPeriod('at', query.period).as('date'))
    .where(isInRange('at', query))
    .groupBy('date')
    .orderBy('date');
  if (driverId) sumsQuery = sumsQuery.where('driverId', '=', driverId);
  const sums = await sumsQuery.execute();

  const sumsByDate = new Map<string, LedgerSum[]>();
  for (const sum of sums) sumsByDate.set(sum.date, [...(sumsByDate.get(sum.date) ?? []), sum]);
  return {
    totals: summarizeLedger(sums),
    periods: [...sumsByDate].map(([date, dateSums]) => ({ date, ...summarizeLedger(dateSums) })),
  };
}
