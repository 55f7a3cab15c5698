import {
  closeCodes,
  HEARTBEAT_SECONDS,
  LIVE_PATH,
  type ClientMessage,
  type ServerMessage,
} from '@resort-taxi/domain/contract/live.ts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Credentials } from '../credentials.ts';
import type { ServerClock } from '../server-clock.ts';
import { createAlarm, retryDelayMs, type Timers } from '../timers.ts';

const SILENCE_MS = (2 * HEARTBEAT_SECONDS + 1) * 1000;
/** A shorter break is not worth troubling the user with. */
const RECONNECTING_MS = 30_000;

export type ConnectionState = StoreApi<{ isOpen: boolean; isReconnecting: boolean }>;

export interface SocketParts {
  serverUrl: string;
  WebSocket: typeof WebSocket;
  timers: Timers;
  clock: ServerClock;
  credentials: Pick<Credentials, 'token' | 'expire'>;
}

export interface SocketListener {
  /** Builds the first message of each connection. */
  createHello: (token: string) => ClientMessage;
  onMessage: (message: ServerMessage) => void;
  onDrop: () => void;
}

/** One signed-in WebSocket, opened again whenever it closes or falls silent. */
export interface Socket {
  state: ConnectionState;
  start(): void;
  stop(): void;
  /** Connects afresh unless the server has only just been heard. */
  wake(): void;
  /** Dropped while there is no connection. */
  send(message: ClientMessage): void;
}

export function createSocket(
  { serverUrl, WebSocket, timers, clock, credentials }: SocketParts,
  listener: SocketListener,
): Socket {
  const state: ConnectionState = createStore(() => ({ isOpen: false, isReconnecting: false }));
  const silence = createAlarm(timers, dropAndRetry);
  const retry = createAlarm(timers, connect);
  const lost = createAlarm(timers, () => state.setState({ isReconnecting: true }));
  let current: { socket?: WebSocket } | undefined;
  let isStarted = false;
  let failures = 0;
  let heardAt = 0;

  function send(message: ClientMessage): void {
    if (current?.socket?.readyState === WebSocket.OPEN)
      current.socket.send(JSON.stringify(message));
  }

  function drop(): void {
    const socket = current?.socket;
    current = undefined;
    socket?.close();
    silence.clear();
    retry.clear();
    state.setState({ isOpen: false });
    listener.onDrop();
  }

  function dropAndRetry(): void {
    drop();
    retry.set(retryDelayMs(failures++));
  }

  function hear(message: ServerMessage, helloAt: number): void {
    heardAt = timers.wall();
    silence.set(SILENCE_MS);
    if (message.type === 'heartbeat') clock.heard(message.now);
    if (message.type === 'ready') {
      failures = 0;
      clock.heard(message.now, timers.monotonic() - helloAt);
      state.setState({ isOpen: true, isReconnecting: false });
    }
    if (state.getState().isOpen) lost.set(RECONNECTING_MS);
    listener.onMessage(message);
  }

  function open(attempt: { socket?: WebSocket }, token: string): void {
    const socket = (attempt.socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH));
    let helloAt = 0;
    socket.onopen = () => {
      helloAt = timers.monotonic();
      if (current === attempt) send(listener.createHello(token));
    };
    socket.onmessage = ({ data }) => {
      if (current === attempt) hear(JSON.parse(data as string) as ServerMessage, helloAt);
    };
    // A close always follows.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      if (current !== attempt) return;
      dropAndRetry();
      if (code === closeCodes.signedOut) credentials.expire(token);
    };
  }

  function connect(): void {
    drop();
    const attempt = (current = {});
    silence.set(SILENCE_MS);
    credentials
      .token()
      .then((token) => {
        if (current !== attempt) return;
        if (token) open(attempt, token);
        else credentials.expire(null);
      })
      .catch(() => current === attempt && dropAndRetry());
  }

  function start(): void {
    isStarted = true;
    failures = 0;
    lost.set(RECONNECTING_MS);
    connect();
  }

  return {
    state,
    send,
    start,
    stop() {
      isStarted = false;
      drop();
      lost.clear();
      state.setState({ isReconnecting: false });
    },
    wake() {
      // Timers stand still in a suspended app, so only the wall clock shows how long it has been.
      const isFresh = state.getState().isOpen && timers.wall() - heardAt < SILENCE_MS / 2;
      if (isStarted && !isFresh) start();
    },
  };
}
