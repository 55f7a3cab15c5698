import type {
  ClientMessage,
  QueuedMessage,
  ServerMessage,
} from '@resort-taxi/domain/contract/live.ts';
import type { UploadResult } from '@resort-taxi/domain/contract/tracking.ts';
import type { Notifications } from '../../device/notifications/notifications.ts';
import type { DurableStorage } from '../../device/storage/storage.ts';
import { carryOn, Refused } from '../errors.ts';
import { createListeners } from '../listeners.ts';
import { createSocket, type ConnectionState, type SocketParts } from './socket.ts';

const SEQ_KEY = 'live-seq';
const UPLOAD_ANSWER_MS = 10_000;

export interface Live {
  state: ConnectionState;
  /** Carries on from the last message that this user's app had. */
  start(): Promise<void>;
  stop(): void;
  wake(): void;
  /** Hears each queued message once and in order, and everything else as it comes. */
  onMessage(listener: (message: ServerMessage) => void): () => void;
  /** Asks for a trip's `position` messages, across reconnections, until told to stop. */
  watchTrip(tripId: string): () => void;
  /** The same for the agents' `cabs` messages. */
  watchFleet(): () => void;
  /** Only while the connection is open. */
  upload(points: unknown[]): Promise<UploadResult>;
}

interface Parts extends SocketParts {
  userStorage: DurableStorage;
  notifications: Pick<Notifications, 'show'>;
}

export function createLive({ userStorage, notifications, ...parts }: Parts): Live {
  const messages = createListeners<[ServerMessage]>();
  const drops = createListeners<[]>();
  const watches = new Map<string, { message: ClientMessage; watchers: number }>();
  let seq: number | undefined;
  let uploads = 0;
  let run: object | undefined;

  const socket = createSocket(parts, {
    createHello: (token) => ({ type: 'hello', token, after: seq }),
    onDrop: drops.tell,
    onMessage(message) {
      if (message.type === 'ready') {
        reach(message.seq);
        for (const watch of watches.values()) socket.send(watch.message);
      } else if ('seq' in message) {
        if (seq !== undefined && message.seq <= seq) return;
        reach(message.seq);
        acknowledge(message).catch(carryOn);
      }
      messages.tell(message);
    },
  });

  function reach(next: number): void {
    seq = next;
    userStorage.set(SEQ_KEY, seq).catch(carryOn);
  }

  /** An alert that could not be shown stays unacknowledged, so the server tries another way. */
  async function acknowledge(message: QueuedMessage): Promise<void> {
    if (message.alert && !(await notifications.show(message.alert, message.seq))) return;
    socket.send({ type: 'ack', seq: message.seq });
  }

  function watch(message: ClientMessage, unwatch: ClientMessage): () => void {
    const key = JSON.stringify(message);
    const entry = watches.get(key) ?? { message, watchers: 0 };
    watches.set(key, entry);
    if (++entry.watchers === 1 && socket.state.getState().isOpen) socket.send(message);
    return () => {
      if (--entry.watchers > 0) return;
      watches.delete(key);
      if (socket.state.getState().isOpen) socket.send(unwatch);
    };
  }

  return {
    state: socket.state,
    onMessage: messages.add,
    wake: () => socket.wake(),
    watchTrip: (tripId) => watch({ type: 'watch', tripId }, { type: 'unwatch', tripId }),
    watchFleet: () => watch({ type: 'watch_fleet' }, { type: 'unwatch_fleet' }),
    async start() {
      const own = (run = {});
      const saved = await userStorage.get<number>(SEQ_KEY).catch(carryOn);
      if (run !== own) return;
      seq = saved;
      socket.start();
    },
    stop() {
      run = undefined;
      socket.stop();
    },
    upload(points) {
      const ref = ++uploads;
      const stops: (() => void)[] = [];
      return new Promise<UploadResult>((resolve, reject) => {
        const fail = (): void => reject(new Error('The live connection did not answer'));
        stops.push(
          drops.add(fail),
          parts.timers.after(UPLOAD_ANSWER_MS, fail),
          messages.add((message) => {
            if (!('ref' in message) || message.ref !== ref) return;
            if (message.type === 'refused') reject(new Refused(message.status, message));
            else resolve(message);
          }),
        );
        socket.send({ type: 'positions', ref, points });
      }).finally(() => stops.forEach((stop) => stop()));
    },
  };
}
