import type { PushProvider } from '@resort-taxi/server/providers.ts';
import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import { Pool } from 'undici';

export interface ExpoPushSettings {
  apiUrl: string;
  /** Needed once the Expo project turns on enhanced push security. */
  accessToken?: string;
}

const TIMEOUT_MS = 10_000;

/** Any failure but a dead token is ours or Expo's, and must not retire the token. */
function throwUnlessTokenIsDead({ details }: ExpoPushErrorReceipt): void {
  if (details?.error === 'DeviceNotRegistered') return;
  throw new Error(`Expo could not push: ${details?.error ?? 'no reason given'}`);
}

export function createExpoPush({ apiUrl, accessToken }: ExpoPushSettings): PushProvider {
  // The SDK has no timeout of its own.
  const httpAgent = new Pool(apiUrl, { headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS });
  const expo = new Expo({ accessToken, httpAgent });

  return {
    async send({ token, alert, seq, validSeconds }) {
      if (!Expo.isExpoPushToken(token)) return null;
      const [ticket] = await expo.sendPushNotificationsAsync([
        {
          to: token,
          title: alert.title,
          body: alert.body,
          data: { seq, href: alert.href },
          channelId: alert.channel,
          sound: 'default',
          priority: 'high',
          interruptionLevel: alert.channel === 'messages' ? 'active' : 'time-sensitive',
          ttl: Math.ceil(validSeconds),
          // A push that is delivered twice replaces itself on screen.
          tag: `message-${seq}`,
          collapseId: `message-${seq}`,
        },
      ]);
      if (!ticket) throw new Error('Expo answered with no ticket');
      if (ticket.status === 'ok') return { ticket: ticket.id };
      throwUnlessTokenIsDead(ticket);
      return null;
    },

    async checkTicket(ticket) {
      const receipt = (await expo.getPushNotificationReceiptsAsync([ticket]))[ticket];
      if (receipt?.status !== 'error') return 'sent';
      throwUnlessTokenIsDead(receipt);
      return 'undeliverable';
    },
  };
}
