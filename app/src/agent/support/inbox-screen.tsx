import { threadStatuses } from '@resort-taxi/domain/contract/support.ts';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useText } from '../../text/language.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { InboxPanel } from './inbox-panel.tsx';
import { NoThreadPane } from './no-thread-pane.tsx';
import { inboxText } from './text.ts';
import { ThreadPane } from './thread-pane.tsx';

/** The window width at which the inbox, the conversation and the trip fit side by side. */
const SPLIT_MIN_WIDTH = 1360;
const INBOX_WIDTH = 380;

/** The inbox and the conversation that the `id` param names, side by side if both fit. */
export function InboxScreen(): ReactNode {
  const text = useText(inboxText);
  const router = useRouter();
  const params = useLocalSearchParams<{ id?: string; filter?: string }>();
  const threadId = params.id;
  const filter = threadStatuses.find((status) => status === params.filter) ?? 'all';
  const isSplit = useWindowDimensions().width >= SPLIT_MIN_WIDTH;
  const showsInbox = isSplit || !threadId;

  function openThread(id: string): void {
    // Changing a param keeps the list mounted, with its scroll position and focus.
    if (isSplit) router.setParams({ id });
    else router.push({ pathname: '/agent/support/[id]', params: { id, filter } });
  }

  return (
    <AgentPage
      title={text.title}
      subtitle={showsInbox ? text.subtitle : undefined}
      back={showsInbox ? undefined : () => router.dismissTo(`/agent/support?filter=${filter}`)}
      scroll={false}
    >
      <Row fill gap="lg" align="stretch">
        {showsInbox && (
          <Column fill={!isSplit} style={isSplit && { width: INBOX_WIDTH }}>
            <InboxPanel
              selectedId={threadId}
              filter={filter}
              onFilterChange={(value) => router.setParams({ filter: value })}
              onOpen={openThread}
            />
          </Column>
        )}
        {threadId ? <ThreadPane key={threadId} id={threadId} /> : isSplit && <NoThreadPane />}
      </Row>
    </AgentPage>
  );
}
