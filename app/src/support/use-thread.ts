import {
  supportRoutes,
  type NewThread,
  type Thread,
} from '@resort-taxi/domain/contract/support.ts';
import { useEffect } from 'react';
import { useSync } from '../sync/context.ts';
import { isWriteOf } from '../sync/outbox/write-queue.ts';
import { useRead } from '../sync/use-read.ts';
import { useUnsentMessages, type UnsentMessage } from './use-unsent-messages.ts';

interface ThreadState {
  thread?: Thread;
  /** Set instead of `thread` while the thread itself is still in the outbox. */
  newThread?: NewThread;
  unsentMessages: UnsentMessage[];
  error: Error | null;
  refetch: () => unknown;
}

const queuedRoutes = [supportRoutes.create, supportRoutes.sendMessage];

/** Caches the response to a queued message, which would otherwise vanish until the next read. */
function useCacheSentMessages(): void {
  const { outbox, reads, session } = useSync();
  useEffect(
    () =>
      outbox.onSent((write, response) => {
        const isOwnWrite = write.userId === session.state.getState().user?.id;
        if (!isOwnWrite || !queuedRoutes.some((route) => isWriteOf(route, write))) return;
        const thread = response as Thread;
        reads.put(supportRoutes.get, { params: { id: thread.id } }, thread);
      }),
    [outbox, reads, session],
  );
}

/** One thread, live, with its messages that are still in the outbox. */
export function useThread(threadId: string): ThreadState {
  const queuedMessages = useUnsentMessages().filter((message) => message.threadId === threadId);
  const newThread = queuedMessages[0]?.newThread;
  const input = newThread ? null : { params: { id: threadId } };
  const { data: thread, error, refetch } = useRead(supportRoutes.get, input);
  useCacheSentMessages();

  // A message stays in the outbox when the server stored it but the response was lost.
  const storedIds = new Set(thread?.messages.map(({ id }) => id));
  const unsentMessages = queuedMessages.filter(({ id }) => !storedIds.has(id));
  return { thread, newThread, unsentMessages, error, refetch };
}
