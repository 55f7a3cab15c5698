import type { ReactNode } from 'react';
import type { Pages } from '../../../sync/use-read.ts';
import { useText } from '../../../text/language.tsx';
import { ActionButton } from '../../parts/action-button.tsx';
import { DataTable, type TableColumn } from '../../parts/data-table.tsx';
import { Panel } from '../../parts/panel.tsx';
import { reportText } from '../text.ts';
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
  const text = useText(reportText);
  const footer = pages?.hasNextPage && (
    <ActionButton label={text.showMore} busy={pages.isFetchingNextPage} onPress={pages.loadMore} />
  );
  return (
    <Panel flush footer={footer}>
      <DataTable {...tableProps} query={pages} scroll={false} empty={<EmptyReport />} />
    </Panel>
  );
}
