import {
  reportRoutes,
  type ReceiptRow,
  type SeriesQuery,
} from '@resort-taxi/domain/contract/reports.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { billingText } from '../../billing/text.ts';
import { usePages } from '../../sync/use-read.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { CellText } from '../parts/cell-text.tsx';
import type { TableColumn } from '../parts/data-table.tsx';
import { TimestampCell } from '../parts/timestamp-cell.tsx';
import { LedgerChart } from './parts/ledger-chart.tsx';
import { ReportTable } from './parts/report-table.tsx';
import { reportText } from './text.ts';

export function ReceiptsReport({ query }: { query: SeriesQuery }): ReactNode {
  const text = { ...useText(billingText), ...useText(reportText) };
  const { money } = useFormat();
  const pages = usePages(reportRoutes.receipts, { query });

  function describeBalance({ owingCents, creditedCents }: ReceiptRow): string | null {
    if (owingCents > 0) return text.owingAmount(money(owingCents));
    return creditedCents > 0 ? text.creditedAmount(money(creditedCents)) : null;
  }

  const columns: TableColumn<ReceiptRow>[] = [
    { title: text.number, width: 68, render: (row) => row.number },
    { title: text.issued, width: 104, render: (row) => <TimestampCell instant={row.issuedAt} /> },
    {
      title: text.route,
      flex: 2,
      render: (row) => <CellText primary={row.pickup ?? ''} secondary={row.dropoff} />,
    },
    { title: text.cab, width: 44, render: (row) => row.cabNumber },
    {
      title: text.payment,
      width: 120,
      render: (row) => (
        <CellText
          primary={text.paymentMethods[row.paymentMethod]}
          secondary={describeBalance(row)}
          secondaryColor={row.owingCents > 0 ? 'danger' : 'muted'}
        />
      ),
    },
    { title: text.tax, width: 64, align: 'right', render: (row) => money(row.taxCents) },
    { title: text.total, width: 80, align: 'right', render: (row) => money(row.totalCents) },
  ];
  return (
    <>
      <LedgerChart
        isMoney
        query={query}
        label={text.billed}
        getValue={(totals) => totals.fareCents + totals.cancelFeeCents + totals.taxChargedCents}
      />
      <ReportTable
        label={text.names.receipts}
        columns={columns}
        items={pages.items}
        pages={pages}
        getKey={({ tripId }) => tripId}
        onPressRow={({ tripId }) => router.push(`/agent/trips/${tripId}`)}
      />
    </>
  );
}
