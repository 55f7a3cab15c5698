import {
  reportRoutes,
  type HourlyRequests,
  type SeriesQuery,
} from '@resort-taxi/domain/contract/reports.ts';
import { addSeconds, HOUR, townInstant } from '@resort-taxi/domain/time.ts';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import type { TableColumn } from '../parts/data-table.tsx';
import { BarChart } from './parts/bar-chart.tsx';
import { createNumericColumn } from './parts/columns.ts';
import { MetricTiles } from './parts/metric-tiles.tsx';
import { EmptyReport, ReportContent } from './parts/report-content.tsx';
import { ReportTable } from './parts/report-table.tsx';
import { reportText } from './text.ts';

const causes = [
  { name: 'noDriver', field: 'noDriverCount', color: 'accent' },
  { name: 'abandoned', field: 'abandonedCount', color: 'outline' },
  { name: 'companyCancelled', field: 'companyCancelledCount', color: 'ink' },
] as const;

function countUnserved(row: HourlyRequests): number {
  return causes.reduce((count, { field }) => count + row[field], 0);
}

function UnservedDetails({
  hours,
  query,
}: {
  hours: HourlyRequests[];
  query: SeriesQuery;
}): ReactNode {
  const text = useText(reportText);
  const { time, percent } = useFormat();
  const requestCount = hours.reduce((count, row) => count + row.requestCount, 0);
  const unservedCount = hours.reduce((count, row) => count + countUnserved(row), 0);
  if (requestCount === 0) return <EmptyReport />;

  const formatHour = ({ hour }: HourlyRequests): string =>
    time(addSeconds(townInstant(query.to), hour * HOUR));
  const columns: TableColumn<HourlyRequests>[] = [
    { title: text.hour, render: formatHour },
    createNumericColumn(text.requests, (row) => row.requestCount),
    ...causes.map(({ name, field }) =>
      createNumericColumn<HourlyRequests>(text[name], (row) => row[field]),
    ),
    createNumericColumn(text.unserved, (row) => percent(countUnserved(row) / row.requestCount)),
  ];
  return (
    <>
      <MetricTiles
        metrics={[
          {
            label: text.unserved,
            value: `${unservedCount} (${percent(unservedCount / requestCount)})`,
          },
          { label: text.requests, value: requestCount },
        ]}
      />
      <BarChart
        series={causes.map(({ name, color }) => ({ label: text[name], color }))}
        bars={hours.map((row) => ({
          key: String(row.hour),
          label: formatHour(row),
          values: causes.map(({ field }) => row[field]),
        }))}
        unit={1}
        formatTick={String}
      />
      <ReportTable
        label={text.names.unserved}
        columns={columns}
        items={hours.filter((row) => row.requestCount > 0)}
        getKey={({ hour }) => String(hour)}
      />
    </>
  );
}

export function UnservedReport({ query }: { query: SeriesQuery }): ReactNode {
  const result = useRead(reportRoutes.unserved, { query });
  return (
    <ReportContent result={result}>
      {({ items }) => <UnservedDetails hours={items} query={query} />}
    </ReportContent>
  );
}
