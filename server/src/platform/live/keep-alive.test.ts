import { once } from 'node:events';
import { HEARTBEAT_SECONDS } from '@resort-taxi/domain/contract/live.ts';
import { stillClock } from '@resort-taxi/test/support/clocks.ts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { startHeartbeats, startPings } from './keep-alive.ts';

async function connectSockets(clientOptions = {}) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`, clientOptions);
  const [[socket]] = await Promise.all([once(server, 'connection'), once(client, 'open')]);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => {
    vi.useRealTimers();
    client.terminate();
    server.close();
  });
  return { socket, client };
}

test("a heartbeat carries the server's time", async () => {
  const { socket, client } = await connectSockets();
  const clock = stillClock();
  startHeartbeats(socket, clock);

  vi.advanceTimersByTime(HEARTBEAT_SECONDS * 1000);

  const [data] = await once(client, 'message');
  expect(JSON.parse(data)).toEqual({ type: 'heartbeat', now: clock.now().toISOString() });
});

test('a socket that answers its ping stays open', async () => {
  const { socket } = await connectSockets();
  startPings(socket);

  vi.advanceTimersToNextTimer();
  await once(socket, 'pong');
  vi.advanceTimersToNextTimer();

  expect(socket.readyState).toBe(WebSocket.OPEN);
});

test('a socket that leaves a ping unanswered is terminated', async () => {
  const { socket } = await connectSockets({ autoPong: false });
  startPings(socket);

  vi.advanceTimersToNextTimer();
  vi.advanceTimersToNextTimer();

  expect(socket.readyState).toBe(WebSocket.CLOSING);
});

test('a closed socket leaves no timer', async () => {
  const { socket, client } = await connectSockets();
  startHeartbeats(socket, stillClock());
  startPings(socket);

  client.close();

  await once(socket, 'close');
  expect(vi.getTimerCount()).toBe(0);
});
