import { closeCodes, EVERY_TOPIC, type ClientMessage } from '@resort-taxi/domain/contract/live.ts';
import type { WebSocket } from 'ws';
import { coalesced } from '../coalesced.ts';
import type { Authenticate, Context } from '../context.ts';
import { socketLimits } from '../limits.ts';
import type { LimitRequest } from '../rate-limit.ts';
import { signalsMissed, type Signals } from '../signals.ts';
import { createInbox, type Inbox } from './inbox.ts';
import { createHeartbeat, startHeartbeats } from './keep-alive.ts';
import { accessChanged, messageQueued, topicChanged, type Audience } from './messages.ts';
import { Rooms, send, type Peer } from './rooms.ts';
import { Viewers } from './viewers.ts';

const MESSAGES_PER_READ = 100;
const EVERYONE = 'everyone';

type MessageOfType<Type> = Extract<ClientMessage, { type: Type }>;
type Handler<Message> = (peer: Peer, message: Message) => void | Promise<void>;

function roomOf(audience: Audience): string {
  return 'userId' in audience ? `user:${audience.userId}` : `role:${audience.role}`;
}

/** Keeps this process's sockets up to date with what any process has queued or announced. */
export class Live {
  readonly rooms = new Rooms();
  readonly viewers = new Viewers();
  readonly inbox: Inbox;
  private readonly handlers = new Map<string, Handler<never>>();
  /** Peers whose last delivery or access check failed on the database. */
  private readonly behind = new Set<Peer>();

  constructor(
    private readonly context: Context,
    private readonly authenticate: Authenticate,
    signals: Signals,
  ) {
    const { rooms } = this;
    this.inbox = createInbox(context);
    this.on('ack', ({ caller }, { seq }) => this.inbox.acknowledge(caller.id, seq));

    signals.on(messageQueued, (user) =>
      this.forEach(rooms.peersIn(roomOf(user)), (peer) => peer.deliver()),
    );
    signals.on(topicChanged, ({ topic, audience }) =>
      rooms.send(roomOf(audience), { type: 'changed', topic }),
    );
    signals.on(accessChanged, (user) => this.refresh(rooms.peersIn(roomOf(user))));
    signals.on(signalsMissed, async () => {
      await this.refresh(rooms.peersIn(EVERYONE));
      rooms.send(EVERYONE, { type: 'changed', topic: EVERY_TOPIC });
    });
  }

  on<Type extends ClientMessage['type']>(type: Type, handler: Handler<MessageOfType<Type>>): void {
    this.handlers.set(type, handler);
  }

  handle(peer: Peer, message: ClientMessage): void | Promise<void> {
    return this.handlers.get(message.type)?.(peer, message as never);
  }

  /** Answers a hello with what the user missed and then `ready`, or closes the socket. */
  async greet(
    socket: WebSocket,
    { token, after }: MessageOfType<'hello'>,
    limitRequest: LimitRequest,
  ): Promise<Peer | null> {
    const caller = await this.authenticate(token);
    if (!caller) return closed(socket, closeCodes.signedOut, 'Sign in to continue');
    limitRequest(caller);
    const { lastSeq } = await this.inbox.progress(caller.id);
    const ownRoom = roomOf({ userId: caller.id });
    if (this.rooms.peersIn(ownRoom).length >= socketLimits.perUser) {
      return closed(socket, closeCodes.overLimit, 'Too many connections');
    }

    let seq = Math.min(after ?? lastSeq, lastSeq);
    const deliver = coalesced(async () => {
      while (socket.readyState === socket.OPEN) {
        const messages = await this.inbox.read(peer.caller, {
          after: seq,
          limit: MESSAGES_PER_READ,
        });
        for (const message of messages) send(peer, message);
        seq = messages.at(-1)?.seq ?? seq;
        if (messages.length < MESSAGES_PER_READ) return;
      }
    });
    const peer: Peer = { socket, caller, token, rooms: new Set(), deliver };
    socket.on('close', () => peer.rooms.forEach((room) => this.rooms.leave(peer, room)));
    for (const room of [ownRoom, roomOf({ role: caller.role }), EVERYONE])
      this.rooms.join(peer, room);
    startHeartbeats(socket, this.context.clock);

    // Checked again now that it would hear of a sign-out, in case one fell in between.
    if (!(await this.stillAdmits(peer))) return null;
    await deliver();
    send(peer, { type: 'ready', now: this.context.clock.now().toISOString(), seq });
    return peer;
  }

  /** Tells every socket the time at once, after the clock has jumped. */
  sendHeartbeat(): void {
    const heartbeat = createHeartbeat(this.context.clock);
    this.rooms.send(EVERYONE, heartbeat);
    this.viewers.sendToAll(heartbeat);
  }

  retryThoseBehind(): Promise<void> {
    const peers = [...this.behind].filter(({ socket }) => socket.readyState === socket.OPEN);
    this.behind.clear();
    return this.refresh(peers);
  }

  private refresh(peers: Peer[]): Promise<void> {
    return this.forEach(peers, async (peer) => {
      if (await this.stillAdmits(peer)) await peer.deliver();
    });
  }

  private async stillAdmits(peer: Peer): Promise<boolean> {
    const caller = await this.authenticate(peer.token);
    if (caller?.role === peer.caller.role && caller.isManager === peer.caller.isManager) {
      peer.caller = caller;
      return true;
    }
    peer.socket.close(caller ? closeCodes.accountChanged : closeCodes.signedOut);
    return false;
  }

  private async forEach(peers: Peer[], work: (peer: Peer) => Promise<void>): Promise<void> {
    await Promise.all(
      peers.map((peer) =>
        work(peer).catch((error: unknown) => {
          this.context.log.error({ err: error }, 'Cannot update a socket');
          this.behind.add(peer);
        }),
      ),
    );
  }
}

function closed(socket: WebSocket, code: number, reason: string): null {
  socket.close(code, reason);
  return null;
}
