import { supportRoutes, type ThreadSummary } from '@resort-taxi/domain/contract/support.ts';
import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { usePages } from '../sync/use-read.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { ReconnectingBanner } from '../trip/reconnecting-banner.tsx';
import { Button } from '../ui/button.tsx';
import { Screen } from '../ui/screen.tsx';
import { EmptyState } from '../ui/states.tsx';
import { supportText } from './text.ts';
import { ThreadList } from './thread-list.tsx';
import type { ThreadRowContent } from './thread-row.tsx';
import { useUnsentMessages, type UnsentMessage } from './use-unsent-messages.ts';

const statusTones = { open: 'accent', answered: 'ok', closed: 'neutral' } as const;

/** Rows for the threads that are still in the outbox, followed by rows for `threads`. */
function useThreadRows(threads: ThreadSummary[]): ThreadRowContent[] {
  const text = useText(supportText);
  const format = useFormat();
  const unsentMessages = useUnsentMessages();

  function toUnsentRow(
    { id, category }: Pick<ThreadSummary, 'id' | 'category'>,
    message: UnsentMessage,
  ): ThreadRowContent {
    return {
      id,
      category,
      title: text.categories[category],
      preview: message.text,
      status: message.refusalMessage
        ? { label: text.notSent, tone: 'danger' }
        : { label: text.waiting, tone: 'warn' },
    };
  }

  function toRow(thread: ThreadSummary): ThreadRowContent {
    const { id, category, status, lastMessage, unreadCount } = thread;
    const unsentMessage = unsentMessages.findLast(({ threadId }) => threadId === id);
    if (unsentMessage) return toUnsentRow(thread, unsentMessage);
    const isUnread = unreadCount > 0;
    return {
      id,
      category,
      title: text.categories[category],
      preview: lastMessage.text,
      caption: format.dateTime(lastMessage.at),
      isHighlighted: isUnread,
      status: isUnread
        ? { label: text.unreadCount(unreadCount), tone: 'solid' }
        : { label: text.statuses[status], tone: statusTones[status] },
    };
  }

  const storedIds = new Set(threads.map(({ id }) => id));
  const unsentRows = unsentMessages.flatMap((message) =>
    message.newThread && !storedIds.has(message.threadId)
      ? [toUnsentRow(message.newThread, message)]
      : [],
  );
  return [...unsentRows.reverse(), ...threads.map(toRow)];
}

export function ThreadListScreen(): ReactNode {
  const text = useText(supportText);
  const router = useRouter();
  const threads = usePages(supportRoutes.list, { query: {} });
  const rows = useThreadRows(threads.items);
  return (
    <Screen
      aboveTabs
      title={text.support}
      subtitle={text.hours}
      scroll={false}
      footer={
        <>
          <ReconnectingBanner message={text.offlineHint} />
          <Button
            icon={Plus}
            label={text.newThread}
            onPress={() => router.navigate('/support/new')}
          />
        </>
      }
    >
      <ThreadList
        rows={rows}
        query={threads}
        empty={
          <EmptyState icon={MessageCircle} title={text.noThreads} message={text.noThreadsHint} />
        }
        onOpen={(threadId) => router.navigate(`/support/${threadId}`)}
      />
    </Screen>
  );
}
