import {
  reportRoutes,
  type SeriesQuery,
  type ShiftRow,
  type TripLogRow,
} from '@resort-taxi/domain/contract/reports.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { billingText } from '../../billing/text.ts';
import { usePages } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { StatusPill } from '../../trip/status-pill.tsx';
import { Text } from '../../ui/text.tsx';
import { CellText } from '../parts/cell-text.tsx';
import type { TableColumn } from '../parts/data-table.tsx';
import { TimestampCell } from '../parts/timestamp-cell.tsx';
import { createNumericColumn } from './parts/columns.ts';
import { LedgerChart } from './parts/ledger-chart.tsx';
import { ReportTable } from './parts/report-table.tsx';
import { reportText } from './text.ts';

export function TripLogReport({ query }: { query: SeriesQuery }): ReactNode {
  const text = { ...useText(billingText), ...useText(reportText) };
  const { money, km } = useFormat();
  const pages = usePages(reportRoutes.trips, { query });
  const columns: TableColumn<TripLogRow>[] = [
    { title: text.number, width: 68, render: (row) => row.number },
    {
      title: text.requested,
      flex: 1.25,
      render: (row) => <TimestampCell instant={row.requestedAt} />,
    },
    {
      title: text.status,
      flex: 1.5,
      render: (row) => <StatusPill size="small" status={row.status} />,
    },
    {
      title: text.hailType,
      render: (row) => (
        <CellText
          primary={text.hailTypes[row.hailType]}
          secondary={row.kind === 'reservation' ? text.preBooked : null}
        />
      ),
    },
    {
      title: text.plate,
      render: (row) => (
        <CellText
          primary={row.plate ?? ''}
          secondary={row.shiftId ? text.shiftNumber(row.shiftId) : null}
        />
      ),
    },
    createNumericColumn(text.passengers, (row) => row.passengerCount),
    createNumericColumn(text.distance, (row) => (row.distanceKm ? km(row.distanceKm, 2) : '')),
    createNumericColumn(text.total, (row) =>
      row.totalCents === null ? '' : money(row.totalCents),
    ),
  ];
  return (
    <>
      <LedgerChart query={query} label={text.rides} getValue={({ rideCount }) => rideCount} />
      <Text variant="secondary" color="muted">
        {text.logNote}
      </Text>
      <ReportTable
        label={text.names.trips}
        columns={columns}
        items={pages.items}
        pages={pages}
        getKey={({ id }) => id}
        onPressRow={({ id }) => router.push(`/agent/trips/${id}`)}
      />
    </>
  );
}

export function ShiftLogReport({ query }: { query: SeriesQuery }): ReactNode {
  const text = useText(reportText);
  const pages = usePages(reportRoutes.shifts, { query });
  const columns: TableColumn<ShiftRow>[] = [
    { title: text.number, width: 68, render: (row) => row.id },
    { title: text.driver, flex: 2, render: (row) => <CellText primary={row.driverName} /> },
    { title: text.licence, render: (row) => row.licenceNo },
    { title: text.plate, render: (row) => row.plate },
    { title: text.started, flex: 1.25, render: (row) => <TimestampCell instant={row.startedAt} /> },
    {
      title: text.ended,
      flex: 1.25,
      render: (row) => (row.endedAt ? <TimestampCell instant={row.endedAt} /> : text.stillOnline),
    },
  ];
  return (
    <>
      <Text variant="secondary" color="muted">
        {text.logNote}
      </Text>
      <ReportTable
        label={text.names.shifts}
        columns={columns}
        items={pages.items}
        pages={pages}
        getKey={({ id }) => String(id)}
      />
    </>
  );
}
