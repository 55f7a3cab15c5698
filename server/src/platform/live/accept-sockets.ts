import {
  clientMessageSchema,
  closeCodes,
  HEARTBEAT_SECONDS,
  LIVE_PATH,
  type ClientMessage,
} from '@resort-taxi/domain/contract/live.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { RateLimit } from '../rate-limit.ts';
import type { Live } from './live.ts';
import { send, type Peer } from './rooms.ts';

const MOST_SOCKETS = 20_000;
const MOST_STRANGERS_PER_ADDRESS = 500;
const HELLO_WITHIN_MS = 10_000;
const PING_EVERY_MS = 30_000;
const TRY_AGAIN_LATER = 1013;

function parse(data: Buffer): ClientMessage | null {
  try {
    return clientMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

/** The socket's door: limits, parsing and liveness. What gets through goes to `live`. */
export function acceptSockets(http: FastifyInstance, live: Live, rateLimit: RateLimit): void {
  const strangersByAddress = new Map<string, Set<WebSocket>>();
  const pinged = new WeakSet<WebSocket>();

  /** Counts a socket against its address until the returned function is called. */
  function awaitHello(socket: WebSocket, address: string): () => void {
    const strangers = strangersByAddress.get(address) ?? new Set();
    strangersByAddress.set(address, strangers.add(socket));
    if (
      strangers.size > MOST_STRANGERS_PER_ADDRESS ||
      http.websocketServer.clients.size > MOST_SOCKETS
    ) {
      socket.close(closeCodes.overLimit, 'Too many connections');
    }
    const timer = setTimeout(
      () => socket.close(closeCodes.badMessage, 'No hello'),
      HELLO_WITHIN_MS,
    );
    return () => {
      clearTimeout(timer);
      if (strangers.delete(socket) && strangers.size === 0) strangersByAddress.delete(address);
    };
  }

  async function answer(peer: Peer, message: ClientMessage): Promise<void> {
    try {
      rateLimit(peer.caller.id);
      await live.handle(peer, message);
    } catch (error) {
      if (!(error instanceof Refusal)) http.log.error({ err: error }, 'A socket message failed');
      const kind = error instanceof Refusal ? error.kind : generalRefusals.server_error;
      const ref = 'ref' in message ? message.ref : undefined;
      send(peer, {
        type: 'refused',
        status: kind.status,
        code: kind.code,
        message: kind[peer.caller.language],
        ref,
      });
    }
  }

  http.get(
    LIVE_PATH,
    { websocket: true, schema: { summary: 'The live WebSocket' } },
    (socket, request) => {
      const stopWaiting = awaitHello(socket, request.ip);
      let greeted: Promise<Peer | null> | undefined;
      socket.on('close', stopWaiting);
      socket.on('pong', () => pinged.delete(socket));
      socket.on('message', (data: Buffer) => {
        if (socket.readyState !== socket.OPEN) return;
        const message = parse(data);
        if (message && greeted) {
          void greeted.then((peer) => peer && answer(peer, message));
        } else if (message?.type === 'hello') {
          stopWaiting();
          greeted = live.greet(socket, message).catch((error: unknown) => {
            http.log.error({ err: error }, 'Cannot greet a socket');
            socket.close(TRY_AGAIN_LATER);
            return null;
          });
        } else {
          socket.close(closeCodes.badMessage, message ? 'Say hello first' : 'Not a valid message');
        }
      });
    },
  );

  const timers = [
    setInterval(() => live.sendHeartbeat(), HEARTBEAT_SECONDS * 1000),
    setInterval(() => {
      for (const socket of http.websocketServer.clients) {
        if (pinged.has(socket)) socket.terminate();
        else socket.ping();
        pinged.add(socket);
      }
    }, PING_EVERY_MS),
  ];
  http.addHook('onClose', () => timers.forEach(clearInterval));
}
