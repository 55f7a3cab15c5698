import { supportRoutes, type Thread } from '@resort-taxi/domain/contract/support.ts';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsConnected } from '../sync/use-connection.ts';
import { useRead } from '../sync/use-read.ts';
import { useWrite } from '../sync/use-write.ts';

export function useUnreadCount(): number {
  return useRead(supportRoutes.unread, {}).data?.unreadCount ?? 0;
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks the replies of `thread` as read while its screen is visible. */
export function useMarkRead(thread: Thread | undefined): void {
  const { mutate: markRead } = useWrite(supportRoutes.markRead);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isVisible = useIsFocused() && appState !== 'background';
  const isConnected = useIsConnected();
  const threadId = thread?.id;
  const lastMessageId = thread?.unreadCount ? thread.messages.at(-1)?.id : undefined;

  useEffect(() => {
    if (!isVisible || !isConnected || !threadId || !lastMessageId) return;
    markRead({ params: { id: threadId }, body: { lastMessageId } });
  }, [isVisible, isConnected, threadId, lastMessageId, markRead]);
}
