import { staffRoutes, type AuditEntry } from '@resort-taxi/domain/contract/staff.ts';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { usePages } from '../../sync/use-read.ts';
import { useLanguage, useText } from '../../text/language.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { getActionName } from '../parts/action-names.ts';
import { CellText } from '../parts/cell-text.tsx';
import { DataTable, type TableColumn } from '../parts/data-table.tsx';
import { partsText } from '../parts/text.ts';
import { TimestampCell } from '../parts/timestamp-cell.tsx';
import { agentTripText } from '../trips/text.ts';
import { staffText } from './text.ts';

export function AuditTable(): ReactNode {
  const text = useText(staffText);
  const reasonTitle = useText(partsText).reason;
  const tripText = useText(agentTripText);
  const language = useLanguage();
  const entries = usePages(staffRoutes.listAudit, { query: {} });
  const columns: TableColumn<AuditEntry>[] = [
    {
      title: text.when,
      width: 120,
      render: ({ at }) => <TimestampCell instant={at} />,
    },
    { title: text.agent, render: ({ agentName }) => agentName },
    {
      title: text.change,
      flex: 2,
      render: ({ action, tripNumber, subjectName }) => (
        <CellText
          primary={getActionName(action, language)}
          secondary={tripNumber === null ? subjectName : tripText.tripNumber(tripNumber)}
        />
      ),
    },
    { title: reasonTitle, flex: 2, render: ({ reason }) => reason ?? '–' },
  ];
  return (
    <DataTable
      label={text.auditLog}
      columns={columns}
      items={entries.items}
      query={entries}
      getKey={({ id }) => String(id)}
      empty={<EmptyState icon={History} title={text.noChanges} message={text.noChangesHint} />}
    />
  );
}
