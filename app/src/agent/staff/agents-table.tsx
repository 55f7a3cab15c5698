import { staffRoutes, type Agent } from '@resort-taxi/domain/contract/staff.ts';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../sync/use-read.ts';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Row } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { ActionButton } from '../parts/action-button.tsx';
import { CellText } from '../parts/cell-text.tsx';
import { DataTable, type TableColumn } from '../parts/data-table.tsx';
import { formatPhone } from '../../text/format-phone.ts';
import { joinDetails } from '../parts/join-details.ts';
import { ReasonDialog } from '../parts/reason-dialog.tsx';
import { partsText } from '../parts/text.ts';
import { staffText } from './text.ts';

interface RoleChange {
  agent: Agent;
  action: 'grantManager' | 'revokeManager' | 'remove';
}

function formatContacts({ email, phone }: Agent): string {
  return joinDetails(email, phone && formatPhone(phone));
}

export function AgentsTable(): ReactNode {
  const text = useText(staffText);
  const { actionOn } = useText(partsText);
  const agents = useRead(staffRoutes.list, {});
  const update = useWrite(staffRoutes.update);
  const remove = useWrite(staffRoutes.remove);
  const [pendingChange, setPendingChange] = useState<RoleChange | null>(null);

  const describeChange = ({ agent, action }: RoleChange): string =>
    actionOn(text[action], agent.name || formatContacts(agent));

  function applyChange({ agent, action }: RoleChange, reason: string): Promise<unknown> {
    const params = { id: agent.id };
    if (action === 'remove') return remove.mutateAsync({ params, body: { reason } });
    return update.mutateAsync({ params, body: { isManager: action === 'grantManager', reason } });
  }

  const renderButton = (change: RoleChange): ReactNode => (
    <ActionButton
      variant={change.action === 'remove' ? 'danger' : 'outline'}
      label={text[change.action]}
      aria-label={describeChange(change)}
      onPress={() => setPendingChange(change)}
    />
  );
  const name: TableColumn<Agent> = {
    title: text.name,
    flex: 2,
    render: (agent) => (
      <CellText primary={agent.name || text.notSignedIn} secondary={formatContacts(agent)} />
    ),
  };
  const role: TableColumn<Agent> = {
    title: text.role,
    width: 120,
    render: ({ isManager }) => (
      <Pill
        size="small"
        tone={isManager ? 'accent' : 'neutral'}
        label={isManager ? text.manager : text.agent}
      />
    ),
  };
  const actions: TableColumn<Agent> = {
    title: text.actions,
    flex: 2,
    align: 'right',
    render: (agent) => (
      <Row wrap style={{ maxWidth: '100%' }}>
        {renderButton({ agent, action: agent.isManager ? 'revokeManager' : 'grantManager' })}
        {renderButton({ agent, action: 'remove' })}
      </Row>
    ),
  };

  return (
    <>
      <DataTable
        label={text.agents}
        columns={[name, role, actions]}
        compactLines={[[name, role], [{ ...actions, align: undefined }]]}
        items={agents.data?.items ?? []}
        query={agents}
        getKey={({ id }) => id}
        empty={null}
      />
      {pendingChange && (
        <ReasonDialog
          draftKey={`${pendingChange.action}-${pendingChange.agent.id}`}
          title={describeChange(pendingChange)}
          message={pendingChange.action === 'remove' ? text.removeHint : text.managerHint}
          confirmLabel={text[pendingChange.action]}
          isDestructive={pendingChange.action === 'remove'}
          onConfirm={(reason) => applyChange(pendingChange, reason)}
          onClose={() => setPendingChange(null)}
        />
      )}
    </>
  );
}
