import {
  reportRoutes,
  type RevenueReport as Revenue,
  type SeriesQuery,
} from '@resort-taxi/domain/contract/reports.ts';
import { CENTS_PER_DOLLAR } from '@resort-taxi/domain/money.ts';
import type { ReactNode } from 'react';
import { LedgerSummary } from '../../billing/ledger-summary.tsx';
import { billingText } from '../../billing/text.ts';
import { useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Panel } from '../parts/panel.tsx';
import { useLedgerColumns, usePeriodColumn } from './parts/columns.ts';
import { MetricTiles } from './parts/metric-tiles.tsx';
import { PeriodChart } from './parts/period-chart.tsx';
import { EmptyReport, ReportContent } from './parts/report-content.tsx';
import { ReportTable } from './parts/report-table.tsx';
import { reportText } from './text.ts';

/** The figures of the company or of one driver. */
export function RevenueDetails({
  revenue,
  query,
}: {
  revenue: Revenue;
  query: SeriesQuery;
}): ReactNode {
  const text = useText(billingText);
  const { names } = useText(reportText);
  const { money, wholeMoney } = useFormat();
  const periodColumn = usePeriodColumn(query);
  const ledgerColumns = useLedgerColumns();
  const { totals, periods } = revenue;
  if (periods.length === 0) return <EmptyReport />;
  return (
    <>
      <MetricTiles
        metrics={[
          { label: text.revenue, value: money(totals.revenueCents) },
          { label: text.tax, value: money(totals.taxCents) },
          { label: text.tips, value: money(totals.tipCents) },
          { label: text.rides, value: totals.rideCount },
        ]}
      />
      <PeriodChart
        query={query}
        rows={periods}
        series={[
          { label: text.revenue, color: 'accent' },
          { label: text.tax, color: 'outline' },
        ]}
        getValues={(row) => [row.revenueCents, row.taxCents]}
        unit={CENTS_PER_DOLLAR}
        formatTick={wholeMoney}
      />
      <Panel>
        <LedgerSummary totals={totals} />
      </Panel>
      <ReportTable
        label={names.revenue}
        items={periods}
        columns={[periodColumn, ...ledgerColumns]}
        getKey={({ date }) => date}
      />
    </>
  );
}

export function RevenueReport({ query }: { query: SeriesQuery }): ReactNode {
  const result = useRead(reportRoutes.revenue, { query });
  return (
    <ReportContent result={result}>
      {(revenue) => <RevenueDetails revenue={revenue} query={query} />}
    </ReportContent>
  );
}
