import type { ServerMessage } from '@resort-taxi/domain/contract/live.ts';
import type { WebSocket } from 'ws';
import type { Clock } from '../context.ts';
import { startHeartbeats } from './keep-alive.ts';
import { send } from './rooms.ts';

/** Checks `token`, then either admits `socket` or closes it. */
type HelloHandler = (socket: WebSocket, token: string) => Promise<void>;

/** The sockets that have a share link's token instead of a session. They join no room. */
export class Viewers {
  private readonly sockets = new Set<WebSocket>();
  private helloHandler: HelloHandler | undefined;

  onHello(handler: HelloHandler): void {
    this.helloHandler = handler;
  }

  async handleHello(socket: WebSocket, token: string): Promise<void> {
    await this.helloHandler?.(socket, token);
  }

  admitSocket(socket: WebSocket, clock: Clock): void {
    if (socket.readyState !== socket.OPEN) return;
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket));
    startHeartbeats(socket, clock);
    send({ socket }, { type: 'ready', now: clock.now().toISOString(), seq: 0 });
  }

  sendToAll(message: ServerMessage): void {
    for (const socket of this.sockets) send({ socket }, message);
  }
}
