import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Composer } from '../../support/composer.tsx';
import { MessageList } from '../../support/message-list.tsx';
import { LinkedTripRow } from '../../support/trip-summary-row.tsx';
import { useThread } from '../../support/use-thread.ts';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useText } from '../../text/language.tsx';
import { Divider, Row } from '../../ui/layout.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { Panel } from '../parts/panel.tsx';
import { inboxText } from './text.ts';
import { ThreadHeader } from './thread-header.tsx';
import { TripPanel } from './trip-panel.tsx';

export function ThreadPane({ id }: { id: string }): ReactNode {
  const text = useText(inboxText);
  const router = useRouter();
  const { isWide } = useBreakpoints();
  const { thread, unsentMessages, ...query } = useThread(id);

  if (!thread) {
    return (
      <Panel fill>
        <QueryFallback query={query} />
      </Panel>
    );
  }

  const { tripId } = thread;
  const openTrip = (): void => router.push(`/agent/trips/${tripId}`);
  return (
    <Row fill gap="lg" align="stretch">
      <Panel fill flush footer={<Composer threadId={id} label={text.reply} size="desktop" />}>
        <ThreadHeader thread={thread} />
        <Divider />
        <MessageList
          header={tripId && !isWide ? <LinkedTripRow tripId={tripId} onPress={openTrip} /> : null}
          messages={thread.messages}
          unsentMessages={unsentMessages}
          hint={thread.status === 'closed' ? text.closedHint : undefined}
        />
      </Panel>
      {tripId && isWide ? <TripPanel tripId={tripId} onOpen={openTrip} /> : null}
    </Row>
  );
}
