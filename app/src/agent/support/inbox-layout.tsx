import { threadStatuses } from '@resort-taxi/domain/contract/support.ts';
import { Slot, useGlobalSearchParams, usePathname, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useText } from '../../text/language.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { AgentPage } from '../parts/agent-page.tsx';
import { InboxPanel } from './inbox-panel.tsx';
import { inboxText } from './text.ts';

/** The window width at which the inbox, the conversation and the trip fit side by side. */
const SPLIT_MIN_WIDTH = 1360;
const INBOX_WIDTH = 380;

export function InboxLayout(): ReactNode {
  const text = useText(inboxText);
  const router = useRouter();
  // The `id` param is unreliable here: a layout keeps that of the link that first opened it.
  const threadId = /^\/agent\/support\/(.+)/.exec(usePathname())?.[1];
  const params = useGlobalSearchParams();
  const filter = threadStatuses.find((status) => status === params.filter) ?? 'all';
  const isSplit = useWindowDimensions().width >= SPLIT_MIN_WIDTH;
  const showsInbox = isSplit || threadId === undefined;
  const showsThread = isSplit || threadId !== undefined;

  return (
    <AgentPage
      title={text.title}
      subtitle={showsInbox ? text.subtitle : undefined}
      back={showsInbox ? undefined : () => router.navigate(`/agent/support?filter=${filter}`)}
      scroll={false}
    >
      <Row fill gap="lg" align="stretch">
        {showsInbox && (
          <Column fill={!isSplit} style={isSplit && { width: INBOX_WIDTH }}>
            <InboxPanel selectedId={threadId} filter={filter} />
          </Column>
        )}
        <Column fill style={!showsThread && { display: 'none' }}>
          <Slot />
        </Column>
      </Row>
    </AgentPage>
  );
}
