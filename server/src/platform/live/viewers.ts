import type { ServerMessage } from '@resort-taxi/domain/contract/live.ts';
import type { WebSocket } from 'ws';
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

  admitSocket(socket: WebSocket, now: string): void {
    if (socket.readyState !== socket.OPEN) return;
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket));
    send({ socket }, { type: 'ready', now, seq: 0 });
  }

  sendToAll(message: ServerMessage): void {
    for (const socket of this.sockets) send({ socket }, message);
  }
}
