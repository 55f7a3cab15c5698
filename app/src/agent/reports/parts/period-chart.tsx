import { listPeriodDates } from '@resort-taxi/domain/calendar.ts';
import type { SeriesQuery } from '@resort-taxi/domain/contract/reports.ts';
import { townInstant } from '@resort-taxi/domain/time.ts';
import type { ReactNode } from 'react';
import { useFormat } from '../../../text/format.ts';
import { BarChart, type BarChartProps } from './bar-chart.tsx';

interface PeriodChartProps<Row> extends Omit<BarChartProps, 'bars'> {
  query: SeriesQuery;
  /** In date order. */
  rows: Row[];
  getValues: (row: Row) => number[];
}

/** One bar per day or month, including those without data. */
export function PeriodChart<Row extends { date: string }>({
  query,
  rows,
  getValues,
  ...chartProps
}: PeriodChartProps<Row>): ReactNode {
  const format = useFormat();
  const [firstRow, lastRow] = [rows.at(0), rows.at(-1)];
  if (!firstRow || !lastRow) return null;

  // A monthly range has no size limit, so its empty ends are trimmed.
  const range =
    query.period === 'day' ? query : { ...query, from: firstRow.date, to: lastRow.date };
  const formatLabel = query.period === 'day' ? format.shortDate : format.shortMonth;
  const valuesByDate = new Map(rows.map((row) => [row.date, getValues(row)]));
  const bars = listPeriodDates(range).map((date) => ({
    key: date,
    label: formatLabel(townInstant(date)),
    values: valuesByDate.get(date) ?? [],
  }));
  return <BarChart bars={bars} {...chartProps} />;
}
