import {
  reportRoutes,
  type CreditNoteRow,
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
import { createNumericColumn } from './parts/columns.ts';
import { LedgerChart } from './parts/ledger-chart.tsx';
import { ReportTable } from './parts/report-table.tsx';
import { reportText } from './text.ts';

export function CreditNotesReport({ query }: { query: SeriesQuery }): ReactNode {
  const text = { ...useText(billingText), ...useText(reportText) };
  const { money, fullDate } = useFormat();
  const pages = usePages(reportRoutes.creditNotes, { query });
  const columns: TableColumn<CreditNoteRow>[] = [
    { title: text.number, width: 56, render: (row) => row.number },
    { title: text.issued, width: 104, render: (row) => fullDate(row.issuedAt) },
    { title: text.receipt, width: 68, render: (row) => row.receiptNumber },
    {
      title: text.reason,
      flex: 2.5,
      render: (row) => <CellText primary={row.reason ?? ''} secondary={row.agentName} />,
    },
    createNumericColumn(text.refunded, (row) => money(row.refundCents)),
    createNumericColumn(text.waived, (row) => money(row.totalCents - row.refundCents)),
    createNumericColumn(text.total, (row) => money(row.totalCents)),
  ];
  return (
    <>
      <LedgerChart
        isMoney
        query={query}
        label={text.credited}
        getValue={(totals) => -(totals.creditCents + totals.taxCreditedCents)}
      />
      <ReportTable
        label={text.names.creditNotes}
        columns={columns}
        items={pages.items}
        pages={pages}
        getKey={({ number }) => String(number)}
        onPressRow={({ tripId }) => router.push(`/agent/trips/${tripId}`)}
      />
    </>
  );
}
