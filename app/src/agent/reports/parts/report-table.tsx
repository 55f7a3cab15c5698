import type { ReactNode } from 'react';
import type { Pages } from '../../../sync/use-read.ts';
import { DataTable, type TableColumn } from '../../parts/data-table.tsx';
import { Panel } from '../../parts/panel.tsx';
import { ShowMoreButton } from '../../parts/show-more-button.tsx';
import { EmptyReport } from './report-content.tsx';

interface ReportTableProps<Row> {
  label: string;
  columns: TableColumn<Row>[];
  items: Row[];
  getKey: (row: Row) => string;
  /** The paged query behind `items`, if there is one. */
  pages?: Pages<Row>;
  onPressRow?: (row: Row) => void;
}

export function ReportTable<Row>({ pages, ...tableProps }: ReportTableProps<Row>): ReactNode {
  const footer = pages?.hasNextPage && <ShowMoreButton pages={pages} />;
  return (
    <Panel flush footer={footer}>
      <DataTable {...tableProps} query={pages} scroll={false} empty={<EmptyReport />} />
    </Panel>
  );
}
