import { HEARTBEAT_SECONDS, type ServerMessage } from '@resort-taxi/domain/contract/live.ts';
import type { WebSocket } from 'ws';
import type { Clock } from '../context.ts';
import { send } from './rooms.ts';

// Each socket has its own timers. One timer that wrote to thousands would stall the event loop.

const PING_INTERVAL_MS = 30_000;

function repeatWhileOpen(socket: WebSocket, intervalMs: number, callback: () => void): void {
  if (socket.readyState !== socket.OPEN) return;
  const timer = setInterval(callback, intervalMs);
  socket.on('close', () => clearInterval(timer));
}

export function createHeartbeat(clock: Clock): ServerMessage {
  return { type: 'heartbeat', now: clock.now().toISOString() };
}

/** Lets the client detect a dead connection. A browser's script cannot see pings. */
export function startHeartbeats(socket: WebSocket, clock: Clock): void {
  repeatWhileOpen(socket, HEARTBEAT_SECONDS * 1000, () => send({ socket }, createHeartbeat(clock)));
}

/** Terminates `socket` if a ping is still unanswered when the next is due. */
export function startPings(socket: WebSocket): void {
  let isPongPending = false;
  socket.on('pong', () => (isPongPending = false));
  repeatWhileOpen(socket, PING_INTERVAL_MS, () => {
    if (isPongPending) socket.terminate();
    else socket.ping();
    isPongPending = true;
  });
}
