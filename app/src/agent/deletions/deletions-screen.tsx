import { privacyRoutes, type PendingDeletion } from '@resort-taxi/domain/contract/privacy.ts';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../sync/use-read.ts';
import { formatPhone } from '../../text/format-phone.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { CellText } from '../parts/cell-text.tsx';
import { DataTable, type TableColumn } from '../parts/data-table.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { partsText } from '../parts/text.ts';
import { EraseGuestDialog } from './erase-guest-dialog.tsx';
import { deletionsText } from './text.ts';

function useDeletionColumns(): TableColumn<PendingDeletion>[] {
  const text = useText(deletionsText);
  const { roles } = useText(partsText);
  const { fullDate, time } = useFormat();
  return [
    {
      title: text.account,
      flex: 3,
      render: ({ name, email, phone }) => (
        <CellText primary={name} secondary={joinDetails(email, phone && formatPhone(phone))} />
      ),
    },
    { title: text.role, render: ({ role }) => roles[role] },
    { title: text.requested, flex: 1.5, render: ({ requestedAt }) => fullDate(requestedAt) },
    {
      title: text.due,
      flex: 2,
      render: ({ dueAt, deadline, hasOpenTrip }) => (
        <CellText
          primary={fullDate(dueAt)}
          secondary={hasOpenTrip ? text.onTrip(fullDate(deadline)) : time(dueAt)}
        />
      ),
    },
  ];
}

export function DeletionsScreen(): ReactNode {
  const text = useText(deletionsText);
  const columns = useDeletionColumns();
  const deletions = usePages(privacyRoutes.listDeletions, { query: {} });
  const [isErasingGuest, setErasingGuest] = useState(false);
  return (
    <AgentPage
      title={text.title}
      subtitle={text.subtitle}
      scroll={false}
      actions={
        <Button
          size="desktop"
          variant="outline"
          icon={UserX}
          label={text.eraseGuest}
          onPress={() => setErasingGuest(true)}
        />
      }
    >
      <Panel fill flush title={text.pending}>
        <DataTable
          label={text.pending}
          columns={columns}
          items={deletions.items}
          query={deletions}
          getKey={({ id }) => id}
          empty={<EmptyState icon={UserX} title={text.empty} message={text.emptyHint} />}
        />
      </Panel>
      {isErasingGuest && <EraseGuestDialog onClose={() => setErasingGuest(false)} />}
    </AgentPage>
  );
}
