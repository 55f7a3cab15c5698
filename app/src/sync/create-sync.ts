import { accountRoutes, type User } from '@resort-taxi/domain/contract/accounts.ts';
import { startHailRoute } from '@resort-taxi/domain/contract/hails.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import type { StoreApi } from 'zustand/vanilla';
import type { Notifications } from '../device/notifications/notifications.ts';
import { wipe, within, type DurableStorage } from '../device/storage/storage.ts';
import type { TokenStore } from '../device/token-store/token-store.ts';
import { createApi, type Api } from './api.ts';
import { createCredentials } from './credentials.ts';
import { carryOn } from './errors.ts';
import { createLive, type Live } from './live/live.ts';
import { createSocket, type Socket, type SocketListener, type SocketParts } from './live/socket.ts';
import { createOutbox, type Outbox } from './outbox/outbox.ts';
import { createWriteSender } from './outbox/send-write.ts';
import { createWriteQueue, isWriteOf } from './outbox/write-queue.ts';
import { keepReads, restoreReads } from './reads/kept-reads.ts';
import { createReads, type Reads } from './reads/reads.ts';
import { createServerClock, type ServerClock } from './server-clock.ts';
import { createSession, type Session } from './session.ts';
import type { Timers } from './timers.ts';

/** Fixes wake a cab's phone all through a trip, so a longer "sleep" is a clock set forward. */
const MAX_SLEEP_ON_TRIP_MS = 120_000;

export interface SyncParts {
  serverUrl: string;
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
  timers: Timers;
  tokens: TokenStore;
  storage: DurableStorage;
  notifications: Pick<Notifications, 'show' | 'clear'>;
  deviceLanguage: () => Language;
  /** Whether the app is on screen. */
  foreground: StoreApi<boolean>;
}

/** Everything that talks to the server. It needs no screen, so the location task uses it too. */
export interface Sync {
  /** Resolves once the session, the outbox and the kept reads have been read from the device. */
  ready: Promise<void>;
  api: Api;
  session: Session;
  clock: ServerClock;
  reads: Reads;
  outbox: Outbox;
  live: Live;
  /** The signed-in user's own, wiped at sign-out. */
  userStorage: DurableStorage;
  language: () => Language;
  /** An additional connection, for a page that has no session. */
  createSocket(credentials: SocketParts['credentials'], listener: SocketListener): Socket;
  stop(): void;
}

export function createSync(parts: SyncParts): Sync {
  const { timers, storage, foreground, notifications } = parts;
  const credentials = createCredentials(parts.tokens, storage);
  const getUser = (): User | null => credentials.state.getState().user;
  const language = (): Language => getUser()?.language ?? parts.deviceLanguage();
  const server = { serverUrl: parts.serverUrl, fetch: parts.fetch, timers, language };
  const allUsersStorage = within(storage, () => 'users/');
  const userStorage = within(allUsersStorage, () => `${getUser()?.id}/`);
  const readStorage = within(userStorage, () => 'reads/');

  const api = createApi({ ...server, token: credentials.token, onSignedOut: credentials.expire });
  const session = createSession(credentials, parts.tokens, server);
  const reads = createReads(api, (me) => credentials.update(me));
  let wasInForeground = foreground.getState();
  const clock = createServerClock({ timers, storage, getMaxSleepMs });
  const live = createLive({ ...parts, clock, credentials, userStorage });
  const queue = createWriteQueue(
    within(storage, () => 'outbox/'),
    credentials.state,
  );
  const ready = restore();
  const send = createWriteSender({ api, live, clock, timers, foreground });
  const outbox = createOutbox({ queue, ready, send, timers, language });
  let unsubscribers: (() => void)[] = [];

  /** A street hail that is still in the outbox is being metered, though the server has no trip. */
  function isDriverOnTrip(): boolean {
    if (getUser()?.role !== 'driver') return false;
    if (reads.peek(tripRoutes.current, {})?.trip) return true;
    return queue.state.getState().pending.some((write) => isWriteOf(startHailRoute, write));
  }

  function getMaxSleepMs(): number {
    if (wasInForeground) return 0;
    return isDriverOnTrip() ? MAX_SLEEP_ON_TRIP_MS : Infinity;
  }

  function startUserSync(): void {
    void live.start();
    void outbox.flush();
    unsubscribers = [() => live.stop(), reads.observe(accountRoutes.me, {}, () => undefined)];
    // An agent reads other people's data, which is never persisted.
    if (getUser()?.role !== 'agent') unsubscribers.push(keepReads(reads.client, readStorage));
  }

  function stopUserSync(): void {
    unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
    reads.client.clear();
  }

  async function restore(): Promise<void> {
    await Promise.all([credentials.restore(), clock.restore(), queue.restore()]);
    if (getUser()) await restoreReads(reads.client, readStorage).catch(carryOn);
    credentials.state.subscribe(({ user: next }, { user: previous }) => {
      if (next?.id === previous?.id && next?.role === previous?.role) return;
      if (previous) {
        stopUserSync();
        notifications.clear();
        wipe(allUsersStorage).catch(carryOn);
      }
      if (next) startUserSync();
    });
    if (getUser()) startUserSync();
    else await wipe(allUsersStorage).catch(carryOn);
  }

  outbox.onSent(
    (write, response) => write.userId === getUser()?.id && reads.absorb(write, response),
  );
  outbox.onRefused(() => reads.reread());
  live.onMessage((message) => {
    reads.apply(message);
    if (message.type === 'ready') void outbox.flush();
  });
  const unsubscribeForeground = foreground.subscribe((isInForeground) => {
    // Advances the clock under the previous state's sleep limit, before that state changes.
    clock.now();
    wasInForeground = isInForeground;
    if (!isInForeground) return;
    live.wake();
    void outbox.flush();
  });

  return {
    ready,
    api,
    session,
    clock,
    reads,
    outbox,
    live,
    userStorage,
    language,
    createSocket: (socketCredentials, listener) =>
      createSocket({ ...parts, clock, credentials: socketCredentials }, listener),
    stop() {
      unsubscribeForeground();
      stopUserSync();
      outbox.stop();
      session.stop();
    },
  };
}
