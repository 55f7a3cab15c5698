import { randomUUID } from 'node:crypto';
import type { Push, PushProvider } from '@resort-taxi/server/providers.ts';

export interface PushStandIn extends PushProvider {
  /** Oldest first. */
  readonly sent: Push[];
  /** As when the app is removed: the token is dead, and its earlier tickets say so too. */
  uninstall(token: string): void;
}

export function createPushStandIn(): PushStandIn {
  const sent: Push[] = [];
  const tokenOfTicket = new Map<string, string>();
  const deadTokens = new Set<string | undefined>();

  return {
    sent,
    uninstall: (token) => void deadTokens.add(token),
    send(push) {
      if (deadTokens.has(push.token)) return Promise.resolve(null);
      const ticket = randomUUID();
      tokenOfTicket.set(ticket, push.token);
      sent.push(push);
      return Promise.resolve({ ticket });
    },
    checkTicket: (ticket) =>
      Promise.resolve(deadTokens.has(tokenOfTicket.get(ticket)) ? 'undeliverable' : 'sent'),
  };
}
