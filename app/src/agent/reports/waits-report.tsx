import {
  reportRoutes,
  type SeriesQuery,
  type WaitReport,
  type WaitStatistics,
} from '@resort-taxi/domain/contract/reports.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Text } from '../../ui/text.tsx';
import { createNumericColumn, usePeriodColumn } from './parts/columns.ts';
import { MetricTiles } from './parts/metric-tiles.tsx';
import { PeriodChart } from './parts/period-chart.tsx';
import { EmptyReport, ReportContent } from './parts/report-content.tsx';
import { ReportTable } from './parts/report-table.tsx';
import { reportText } from './text.ts';

/** Stacks to the 90th percentile. */
function getChartValues({ medianSeconds, p90Seconds }: WaitStatistics): number[] {
  const median = medianSeconds ?? 0;
  return [median, (p90Seconds ?? 0) - median];
}

function WaitDetails({ waits, query }: { waits: WaitReport; query: SeriesQuery }): ReactNode {
  const text = useText(reportText);
  const { duration, exactDuration } = useFormat();
  const periodColumn = usePeriodColumn(query);
  if (waits.periods.length === 0) return <EmptyReport />;

  const metrics: { label: string; getValue: (row: WaitStatistics) => string | number }[] = [
    { label: text.medianWait, getValue: (row) => exactDuration(row.medianSeconds ?? 0) },
    { label: text.p90Wait, getValue: (row) => exactDuration(row.p90Seconds ?? 0) },
    { label: text.maxWait, getValue: (row) => exactDuration(row.maxSeconds ?? 0) },
    { label: text.pickups, getValue: (row) => row.pickupCount },
  ];
  return (
    <>
      <MetricTiles
        metrics={metrics.map(({ label, getValue }) => ({ label, value: getValue(waits.totals) }))}
      />
      <PeriodChart
        query={query}
        rows={waits.periods}
        series={[
          { label: text.medianWait, color: 'accent' },
          { label: text.p90Wait, color: 'outline' },
        ]}
        getValues={getChartValues}
        unit={MINUTE}
        formatTick={duration}
      />
      <Text variant="secondary" color="muted">
        {text.waitNote}
      </Text>
      <ReportTable
        label={text.names.waits}
        items={waits.periods}
        columns={[
          periodColumn,
          ...metrics.map(({ label, getValue }) => createNumericColumn(label, getValue)),
        ]}
        getKey={({ date }) => date}
      />
    </>
  );
}

export function WaitsReport({ query }: { query: SeriesQuery }): ReactNode {
  const result = useRead(reportRoutes.waits, { query });
  return (
    <ReportContent result={result}>
      {(waits) => <WaitDetails waits={waits} query={query} />}
    </ReportContent>
  );
}
