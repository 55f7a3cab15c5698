import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryFallback } from '../sync/query-fallback.tsx';
import { useMe } from '../sync/use-session.ts';
import { useCurrentTrip } from '../sync/use-trip.ts';
import { useText } from '../text/language.tsx';
import { ReconnectingBanner } from '../trip/reconnecting-banner.tsx';
import { Screen } from '../ui/screen.tsx';
import { Composer } from './composer.tsx';
import { MessageList } from './message-list.tsx';
import { supportText } from './text.ts';
import { LinkedTripRow } from './trip-summary-row.tsx';
import { useReplyAnnouncement } from './use-reply-announcement.ts';
import { useThread } from './use-thread.ts';
import { useMarkRead } from './use-unread.ts';

function TripLink({ tripId }: { tripId: string }): ReactNode {
  const router = useRouter();
  const { role } = useMe();
  const isCurrent = useCurrentTrip().data?.id === tripId;

  function openTrip(): void {
    if (isCurrent) router.dismissTo(role === 'driver' ? '/drive' : `/trips/${tripId}`);
    else
      router.push(role === 'driver' ? `/driver-trips/${tripId}` : `/trips/${tripId}?from=history`);
  }

  return <LinkedTripRow tripId={tripId} onPress={openTrip} />;
}

export function ThreadScreen(): ReactNode {
  const text = useText(supportText);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { thread, newThread, unsentMessages, error, refetch } = useThread(id);
  useMarkRead(thread);
  useReplyAnnouncement(id, thread);

  const subject = thread ?? newThread;
  if (!subject) {
    return (
      <Screen title={text.support} back="/support">
        <QueryFallback query={{ error, refetch }} />
      </Screen>
    );
  }

  const hints = { open: text.replyTime, answered: undefined, closed: text.closedHint };
  return (
    <Screen
      title={text.support}
      subtitle={text.categories[subject.category]}
      back="/support"
      scroll={false}
      footer={
        <>
          <ReconnectingBanner message={text.offlineHint} />
          <Composer key={id} threadId={id} label={text.message} />
        </>
      }
    >
      <MessageList
        header={subject.tripId ? <TripLink tripId={subject.tripId} /> : null}
        messages={thread?.messages ?? []}
        unsentMessages={unsentMessages}
        hint={thread && hints[thread.status]}
      />
    </Screen>
  );
}
