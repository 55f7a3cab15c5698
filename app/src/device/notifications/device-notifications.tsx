import type { Alert } from '@resort-taxi/domain/contract/live.ts';
import { catalogue, languageOf } from '@resort-taxi/domain/language.ts';
import { getLocales } from 'expo-localization';
import * as System from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import type { Notifications } from './notifications.ts';

const channelNames = catalogue<Record<Alert['channel'], string>>({
  en: {
    offers: 'Ride requests',
    trips: 'Trip updates',
    messages: 'Messages',
    emergencies: 'Emergencies',
  },
  fr: {
    offers: 'Demandes de course',
    trips: 'Suivi des courses',
    messages: 'Messages',
    emergencies: 'Urgences',
  },
});

/** Android 13 asks for permission only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [id, name] of Object.entries(channelNames[languageOf(getLocales()[0].languageTag)])) {
    await System.setNotificationChannelAsync(id, {
      name,
      importance:
        System.AndroidImportance[id === 'offers' || id === 'emergencies' ? 'MAX' : 'HIGH'],
      enableVibrate: true,
    });
  }
}

/** A local alert carries the same as the server's push. */
function dataOf({ request }: System.Notification): { seq?: number; href?: string } {
  return request.content.data ?? {};
}

export function createNotifications(): Notifications {
  /** The notification that stands for each queued message. */
  const raised = new Map<number, string>();
  const awaitingPermission = new Set<() => void>();
  const mutedHrefs = new Set<string>();
  const channels = createChannels();

  System.setNotificationHandler({
    handleNotification(notification) {
      const { seq = 0 } = dataOf(notification);
      const { identifier } = notification.request;
      if (!raised.has(seq)) raised.set(seq, identifier);
      const isFirst = raised.get(seq) === identifier;
      return Promise.resolve({
        shouldShowBanner: isFirst,
        shouldShowList: isFirst,
        shouldPlaySound: isFirst,
        shouldSetBadge: false,
      });
    },
  });

  /** The system shows a push by itself while the app is asleep. */
  async function wasPushed(seq: number): Promise<boolean> {
    const tapped = System.getLastNotificationResponse()?.notification;
    const showing = await System.getPresentedNotificationsAsync();
    return [tapped, ...showing].some((pushed) => pushed && dataOf(pushed).seq === seq);
  }

  return {
    async askPermission() {
      await channels;
      const { granted, canAskAgain } = await System.getPermissionsAsync();
      if (granted || !canAskAgain) return;
      await System.requestPermissionsAsync();
      awaitingPermission.forEach((retry) => retry());
    },
    async show({ title, body, href, channel }, seq) {
      if (mutedHrefs.has(href) && AppState.currentState === 'active') return true;
      await channels;
      if (!(await System.getPermissionsAsync()).granted) return AppState.currentState === 'active';
      if ((await wasPushed(seq)) || raised.has(seq)) return true;
      const identifier = `alert-${seq}`;
      raised.set(seq, identifier);
      await System.scheduleNotificationAsync({
        identifier,
        content: {
          title,
          body,
          data: { seq, href },
          sound: true,
          interruptionLevel: channel === 'messages' ? 'active' : 'timeSensitive',
        },
        trigger: { channelId: channel },
      });
      return true;
    },
    muteAlerts(href) {
      mutedHrefs.add(href);
      return () => void mutedHrefs.delete(href);
    },
    clear() {
      raised.clear();
      void System.dismissAllNotificationsAsync();
    },
    onOpen(listener) {
      function open({ notification }: System.NotificationResponse): void {
        const { seq, href } = dataOf(notification);
        if (seq) raised.set(seq, notification.request.identifier);
        System.clearLastNotificationResponse();
        if (href) listener(href);
      }
      const launchedBy = System.getLastNotificationResponse();
      if (launchedBy) open(launchedBy);
      const subscription = System.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
    onPushToken(listener) {
      async function find(): Promise<void> {
        if (!(await System.getPermissionsAsync()).granted) return;
        listener((await System.getExpoPushTokenAsync()).data);
      }
      // A build with no push credentials has no token, and gets its alerts over the socket alone.
      const retry = (): void => void find().catch(console.warn);
      retry();
      awaitingPermission.add(retry);
      return () => void awaitingPermission.delete(retry);
    },
  };
}
