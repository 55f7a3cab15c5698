import type { ServerMessage } from '@resort-taxi/domain/contract/live.ts';
import type { WebSocket } from 'ws';
import type { Caller } from '../context.ts';
import { socketLimits } from '../limits.ts';

/** A socket that has said hello. */
export interface Peer {
  socket: WebSocket;
  caller: Caller;
  token: string;
  rooms: Set<string>;
  /** Sends whatever is queued for the user and not yet sent on this socket. */
  deliver(): Promise<void>;
}

function sendText(socket: WebSocket, text: string): void {
  // A reader this far behind loses nothing by being dropped: it resumes from its last number.
  if (socket.bufferedAmount > socketLimits.unsentBytes) socket.terminate();
  else socket.send(text);
}

export function send({ socket }: Pick<Peer, 'socket'>, message: ServerMessage): void {
  sendText(socket, JSON.stringify(message));
}

/** This process's sockets, grouped by what they listen to. */
export class Rooms {
  private readonly peersByRoom = new Map<string, Set<Peer>>();

  join(peer: Peer, room: string): void {
    if (peer.socket.readyState !== peer.socket.OPEN) return;
    peer.rooms.add(room);
    this.peersByRoom.set(room, (this.peersByRoom.get(room) ?? new Set<Peer>()).add(peer));
  }

  leave(peer: Peer, room: string): void {
    peer.rooms.delete(room);
    const peers = this.peersByRoom.get(room);
    peers?.delete(peer);
    if (peers?.size === 0) this.peersByRoom.delete(room);
  }

  peersIn(room: string): Peer[] {
    return [...(this.peersByRoom.get(room) ?? [])];
  }

  send(room: string, message: ServerMessage): void {
    const peers = this.peersByRoom.get(room);
    if (!peers) return;
    const text = JSON.stringify(message);
    for (const { socket } of peers) sendText(socket, text);
  }
}
