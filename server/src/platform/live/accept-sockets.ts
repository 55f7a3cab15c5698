import {
  clientMessageSchema,
  closeCodes,
  LIVE_PATH,
  type ClientMessage,
} from '@resort-taxi/domain/contract/live.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { getClientNetwork } from '../http/client-network.ts';
import { exceedsDepth } from '../json-depth.ts';
import { MAX_JSON_DEPTH, socketLimits } from '../limits.ts';
import type { LimitRequest } from '../rate-limit.ts';
import { startPings } from './keep-alive.ts';
import type { Live } from './live.ts';
import { send, type Peer } from './rooms.ts';

const TRY_AGAIN_LATER = 1013;

type Hello = Extract<ClientMessage, { type: 'hello' | 'viewer_hello' }>;

const compiledMessageSchema = z.compile(clientMessageSchema);

function parseMessage(data: Buffer): ClientMessage | null {
  try {
    const json: unknown = JSON.parse(data.toString());
    return exceedsDepth(json, MAX_JSON_DEPTH) ? null : compiledMessageSchema.parse(json);
  } catch {
    return null;
  }
}

/** Applies limits, parsing and liveness checks, then passes each valid message to `live`. */
export function acceptSockets(http: FastifyInstance, live: Live, limitRequest: LimitRequest): void {
  const pendingByNetwork = new Map<string, Set<WebSocket>>();

  /** Counts a socket against its network until the returned function is called. */
  function awaitHello(socket: WebSocket, network: string): () => void {
    const pendingSockets = pendingByNetwork.get(network) ?? new Set();
    pendingByNetwork.set(network, pendingSockets.add(socket));
    if (
      pendingSockets.size > socketLimits.beforeHelloPerNetwork ||
      http.websocketServer.clients.size > socketLimits.total
    ) {
      socket.close(closeCodes.overLimit, 'Too many connections');
    }
    const timer = setTimeout(
      () => socket.close(closeCodes.badMessage, 'No hello'),
      socketLimits.helloTimeoutMs,
    );
    return () => {
      clearTimeout(timer);
      if (pendingSockets.delete(socket) && pendingSockets.size === 0)
        pendingByNetwork.delete(network);
    };
  }

  /** Resolves to null for a socket without a session. */
  async function handleHello(
    socket: WebSocket,
    hello: Hello,
    network: string,
  ): Promise<Peer | null> {
    if (hello.type === 'hello') return live.greet(socket, hello, limitRequest);
    limitRequest({ network });
    await live.viewers.handleHello(socket, hello.token);
    return null;
  }

  function closeAfterFailedHello(socket: WebSocket, error: unknown): void {
    if (error instanceof Refusal && error.kind === generalRefusals.too_many_requests) {
      socket.close(closeCodes.overLimit, error.message);
    } else {
      http.log.error({ err: error }, 'Cannot greet a socket');
      socket.close(TRY_AGAIN_LATER);
    }
  }

  async function handleMessage(peer: Peer, message: ClientMessage): Promise<void> {
    try {
      limitRequest(peer.caller);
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
      const network = getClientNetwork(request.ip);
      const stopWaiting = awaitHello(socket, network);
      let greeted: Promise<Peer | null> | undefined;
      socket.on('close', stopWaiting);
      startPings(socket);
      socket.on('message', (data: Buffer) => {
        if (socket.readyState !== socket.OPEN) return;
        const message = parseMessage(data);
        if (message && greeted) {
          void greeted.then((peer) => {
            if (peer) void handleMessage(peer, message);
            else socket.close(closeCodes.badMessage, 'No session');
          });
        } else if (message?.type === 'hello' || message?.type === 'viewer_hello') {
          stopWaiting();
          greeted = handleHello(socket, message, network).catch((error: unknown) => {
            closeAfterFailedHello(socket, error);
            return null;
          });
        } else {
          socket.close(closeCodes.badMessage, message ? 'Say hello first' : 'Not a valid message');
        }
      });
    },
  );
}
