import { randomUUID } from 'node:crypto';
import { startService } from './service.ts';

export const expoFailure = (error) => ({ status: 'error', message: error, details: { error } });

/** Expo's push service: tickets in message order, and receipts by ticket. */
export async function startExpo() {
  const tickets = new Map();
  const deadTokens = new Set();
  const dead = expoFailure('DeviceNotRegistered');

  function accept(message) {
    if (deadTokens.has(message.to)) return dead;
    const id = randomUUID();
    tickets.set(id, message);
    return { status: 'ok', id };
  }

  const receipt = (id) => [id, deadTokens.has(tickets.get(id).to) ? dead : { status: 'ok' }];

  const routes = {
    '/--/api/v2/push/send': (messages) => messages.map(accept),
    '/--/api/v2/push/getReceipts': ({ ids }) =>
      Object.fromEntries(ids.filter((id) => tickets.has(id)).map(receipt)),
  };

  const service = await startService(({ path, body }) => ({
    body: { data: routes[path](JSON.parse(body)) },
  }));
  return {
    ...service,
    messages: () => [...tickets.values()],
    uninstall: (token) => deadTokens.add(token),
  };
}
