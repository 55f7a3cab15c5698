import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { startHailRoute } from '@resort-taxi/domain/contract/hails.ts';
import { uploadPositionsRoute } from '@resort-taxi/domain/contract/tracking.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import type { StoreApi } from 'zustand/vanilla';
import type { Notifications } from '../device/notifications/notifications.ts';
import { within, wipe, type DurableStorage } from '../device/storage/storage.ts';
import type { TokenStore } from '../device/token-store/token-store.ts';
import { createApi, type Api } from './api.ts';
import { createCredentials } from './credentials.ts';
import { carryOn } from './errors.ts';
import { createLive, type Live } from './live/live.ts';
import { createSocket, type Socket, type SocketListener, type SocketParts } from './live/socket.ts';
import { isWriteOf } from './outbox/batch.ts';
import { createOutbox, type Outbox } from './outbox/outbox.ts';
import { createWriteQueue, type Write } from './outbox/write-queue.ts';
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
  const user = (): ReturnType<Session['state']['getState']>['user'] =>
    credentials.state.getState().user;
  const language = (): Language => user()?.language ?? parts.deviceLanguage();
  const server = { serverUrl: parts.serverUrl, fetch: parts.fetch, timers, language };
  const everyUsersStorage = within(storage, () => 'users/');
  const userStorage = within(everyUsersStorage, () => `${user()?.id}/`);
  const readStorage = within(userStorage, () => 'reads/');

  const api = createApi({ ...server, token: credentials.token, onSignedOut: credentials.expire });
  const session = createSession(credentials, server);
  const reads = createReads(api, (me) => credentials.update(me));
  let wasOnScreen = foreground.getState();
  const clock = createServerClock({ timers, storage, getMaxSleepMs });
  const live = createLive({ ...parts, clock, credentials, userStorage });
  const queue = createWriteQueue(
    within(storage, () => 'outbox/'),
    credentials.state,
  );
  const ready = restore();
  const outbox = createOutbox({ queue, ready, send, timers, language });
  let stopFollowing: (() => void)[] = [];

  /** A street hail that is still in the outbox is being metered, though the server has no trip. */
  function isDriverOnTrip(): boolean {
    if (user()?.role !== 'driver') return false;
    if (reads.peek(tripRoutes.current, {})?.trip) return true;
    return queue.state.getState().pending.some((write) => isWriteOf(startHailRoute, write));
  }

  function getMaxSleepMs(): number {
    if (wasOnScreen) return 0;
    return isDriverOnTrip() ? MAX_SLEEP_ON_TRIP_MS : Infinity;
  }

  async function send(write: Write, signal: AbortSignal): Promise<unknown> {
    if (!isWriteOf(uploadPositionsRoute, write)) return api.send(write, signal);
    const sentAt = timers.monotonic();
    // Behind other apps a socket can be dead with no timer running to notice.
    const answer = await (foreground.getState() && live.state.getState().isOpen
      ? live.upload(write.input.body.points)
      : api.call(uploadPositionsRoute, write.input));
    clock.heard(answer.now, timers.monotonic() - sentAt);
    return answer;
  }

  function follow(): void {
    void live.start();
    void outbox.flush();
    stopFollowing = [() => live.stop(), reads.observe(accountRoutes.me, {}, () => undefined)];
    // What an agent reads is other people's, and stays off the disk.
    if (user()?.role !== 'agent') stopFollowing.push(keepReads(reads.client, readStorage));
  }

  function unfollow(): void {
    stopFollowing.splice(0).forEach((stop) => stop());
    reads.client.clear();
  }

  async function restore(): Promise<void> {
    await Promise.all([credentials.restore(), clock.restore(), queue.restore()]);
    if (user()) await restoreReads(reads.client, readStorage).catch(carryOn);
    credentials.state.subscribe(({ user: next }, { user: before }) => {
      if (next?.id === before?.id && next?.role === before?.role) return;
      if (before) {
        unfollow();
        notifications.clear();
        wipe(everyUsersStorage).catch(carryOn);
      }
      if (next) follow();
    });
    if (user()) follow();
    else await wipe(everyUsersStorage).catch(carryOn);
  }

  outbox.onSent((write, answer) => write.userId === user()?.id && reads.absorb(write, answer));
  outbox.onRefused(() => reads.reread());
  live.onMessage((message) => {
    reads.apply(message);
    if (message.type === 'ready') void outbox.flush();
  });
  const stopWaking = foreground.subscribe((isOnScreen) => {
    // The time up to now is judged by where the app has been, not by where it is going.
    clock.now();
    wasOnScreen = isOnScreen;
    if (!isOnScreen) return;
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
      stopWaking();
      unfollow();
      outbox.stop();
      session.stop();
    },
  };
}
