import { useLocalSearchParams, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { FilterChips } from '../parts/filter-chips.tsx';
import { HeaderButton } from '../parts/header-button.tsx';
import { ManagersOnly } from '../parts/managers-only.tsx';
import { Panel } from '../parts/panel.tsx';
import { AddAgentDialog } from './add-agent-dialog.tsx';
import { AgentsTable } from './agents-table.tsx';
import { AuditTable } from './audit-table.tsx';
import { staffText } from './text.ts';

export function TeamScreen(): ReactNode {
  const text = useText(staffText);
  const router = useRouter();
  const view = useLocalSearchParams().view === 'changes' ? 'changes' : 'agents';
  const [isAdding, setAdding] = useState(false);
  return (
    <ManagersOnly>
      <AgentPage
        title={text.team}
        scroll={false}
        actions={<HeaderButton icon={Plus} label={text.addAgent} onPress={() => setAdding(true)} />}
      >
        <Panel
          fill
          flush
          actions={
            <FilterChips
              label={text.view}
              options={[
                { value: 'agents', label: text.agents },
                { value: 'changes', label: text.auditLog },
              ]}
              value={view}
              onChange={(value) => router.setParams({ view: value })}
            />
          }
        >
          {view === 'changes' ? <AuditTable /> : <AgentsTable />}
        </Panel>
        {isAdding && <AddAgentDialog onClose={() => setAdding(false)} />}
      </AgentPage>
    </ManagersOnly>
  );
}
