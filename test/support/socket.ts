import { EventEmitter, once } from 'node:events';
import { LIVE_PATH } from '@resort-taxi/domain/contract/live.ts';
import WebSocket from 'ws';

/** A live socket that keeps all that it hears. */
export async function openSocket(serverUrl) {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + LIVE_PATH);
  const messages = [];
  const taken = new Set();
  const arrivals = new EventEmitter();
  socket.on('message', (data) => {
    messages.push(JSON.parse(data.toString()));
    arrivals.emit('message');
  });
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  return {
    socket,
    messages,
    /** Resolves to the close code. */
    closed,
    send: (message) => socket.send(JSON.stringify(message)),
    /** The first message with these fields that no earlier call has taken, heard already or not. */
    async next(fields) {
      const signal = AbortSignal.timeout(20_000);
      const matches = (message) =>
        Object.entries(fields).every(([name, value]) => message[name] === value);
      for (;;) {
        const found = messages.find((message) => !taken.has(message) && matches(message));
        if (found) {
          taken.add(found);
          return found;
        }
        await once(arrivals, 'message', { signal }).catch(() => {
          throw new Error(
            `No ${JSON.stringify(fields)} among: ${messages.map(({ type }) => type).join(', ')}`,
          );
        });
      }
    },
    close() {
      socket.close();
      return closed;
    },
  };
}
