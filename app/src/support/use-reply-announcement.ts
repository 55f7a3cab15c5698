import type { Thread } from '@resort-taxi/domain/contract/support.ts';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useDevice } from '../device/context.ts';
import { useAnnouncement } from '../ui/announcement.ts';

/** While a thread's screen is focused, a reply is announced to screen readers and raises no alert. */
export function useReplyAnnouncement(threadId: string, thread: Thread | undefined): void {
  const { notifications } = useDevice();
  useFocusEffect(
    useCallback(() => notifications.muteAlerts(`/support/${threadId}`), [notifications, threadId]),
  );
  useAnnouncement(thread?.unreadCount ? thread.messages.at(-1)?.text : null);
}
