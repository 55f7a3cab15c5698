import type { LedgerTotals } from '@resort-taxi/domain/contract/billing.ts';
import { reportRoutes, type SeriesQuery } from '@resort-taxi/domain/contract/reports.ts';
import { CENTS_PER_DOLLAR } from '@resort-taxi/domain/money.ts';
import type { ReactNode } from 'react';
import { useRead } from '../../../sync/use-read.ts';
import { useFormat } from '../../../text/format.ts';
import { PeriodChart } from './period-chart.tsx';

interface LedgerChartProps {
  query: SeriesQuery;
  label: string;
  getValue: (totals: LedgerTotals) => number;
  isMoney?: boolean;
}

/** Charts one ledger figure above a list. The list shows the loading and failed states. */
export function LedgerChart({ query, label, getValue, isMoney }: LedgerChartProps): ReactNode {
  const { wholeMoney } = useFormat();
  const periods = useRead(reportRoutes.revenue, { query }).data?.periods ?? [];
  return (
    <PeriodChart
      query={query}
      rows={periods.filter((row) => getValue(row) !== 0)}
      series={[{ label, color: 'accent' }]}
      getValues={(row) => [getValue(row)]}
      unit={isMoney ? CENTS_PER_DOLLAR : 1}
      formatTick={isMoney ? wholeMoney : String}
    />
  );
}
