import type { LedgerTotals } from '@resort-taxi/domain/contract/billing.ts';
import type { SeriesQuery } from '@resort-taxi/domain/contract/reports.ts';
import { townInstant } from '@resort-taxi/domain/time.ts';
import { billingText } from '../../../billing/text.ts';
import { useFormat } from '../../../text/format.ts';
import { useText } from '../../../text/language.tsx';
import type { TableColumn } from '../../parts/data-table.tsx';
import { reportText } from '../text.ts';

export function createNumericColumn<Row>(
  title: string,
  render: (row: Row) => string | number,
): TableColumn<Row> {
  return { title, align: 'right', render };
}

export function usePeriodColumn({ period }: SeriesQuery): TableColumn<{ date: string }> {
  const text = useText(reportText);
  const format = useFormat();
  const formatPeriod = period === 'day' ? format.date : format.month;
  return { title: text.date, width: 120, render: ({ date }) => formatPeriod(townInstant(date)) };
}

export function useLedgerColumns(): TableColumn<LedgerTotals>[] {
  const text = { ...useText(billingText), ...useText(reportText) };
  const { money } = useFormat();
  return [
    createNumericColumn(text.rides, (row) => row.rideCount),
    createNumericColumn(text.revenue, (row) => money(row.revenueCents)),
    createNumericColumn(text.tax, (row) => money(row.taxCents)),
    createNumericColumn(text.tips, (row) => money(row.tipCents)),
    createNumericColumn(text.netCard, (row) => money(row.cardPaymentCents + row.cardRefundCents)),
    createNumericColumn(text.cash, (row) => money(row.cashKeptCents)),
  ];
}
