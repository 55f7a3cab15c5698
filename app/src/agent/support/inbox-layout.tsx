import { Slot, usePathname, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useText } from '../../text/language.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { InboxPanel, type InboxFilter } from './inbox-panel.tsx';
import { inboxText } from './text.ts';

/** The window width at which the inbox, the conversation and the trip fit side by side. */
const SPLIT_MIN_WIDTH = 1360;
const INBOX_WIDTH = 380;

export function InboxLayout(): ReactNode {
  const text = useText(inboxText);
  const router = useRouter();
  // Search params are unreliable here: a layout keeps the `id` of the link that first opened it.
  const threadId = /^\/agent\/support\/(.+)/.exec(usePathname())?.[1];
  const [filter, setFilter] = useState<InboxFilter>('all');
  const isSplit = useWindowDimensions().width >= SPLIT_MIN_WIDTH;
  const showsInbox = isSplit || threadId === undefined;
  const showsThread = isSplit || threadId !== undefined;

  return (
    <AgentPage
      title={text.title}
      subtitle={showsInbox ? text.subtitle : undefined}
      back={showsInbox ? undefined : () => router.navigate('/agent/support')}
      scroll={false}
    >
      <Row fill gap="lg" align="stretch">
        {showsInbox && (
          <Column fill={!isSplit} style={isSplit && { width: INBOX_WIDTH }}>
            <InboxPanel selectedId={threadId} filter={filter} onFilterChange={setFilter} />
          </Column>
        )}
        <Column fill style={!showsThread && { display: 'none' }}>
          <Slot />
        </Column>
      </Row>
    </AgentPage>
  );
}
