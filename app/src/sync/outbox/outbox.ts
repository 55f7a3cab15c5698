import type { Route, RouteInput, RouteOutput } from '@resort-taxi/domain/contract/route.ts';
import {
  MOST_POINTS_PER_UPLOAD,
  uploadPositionsRoute,
  type Point,
} from '@resort-taxi/domain/contract/tracking.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import { callOf } from '../api.ts';
import { isFinal, Refused, Unreachable } from '../errors.ts';
import { createListeners } from '../listeners.ts';
import { createAlarm, retryDelayMs, type Timers } from '../timers.ts';
import { getNextBatch, type Batch } from './batch.ts';
import type { SendWrite } from './send-write.ts';
import type { OutboxState, Write, WriteQueue } from './write-queue.ts';

/** A ride request or an Accept must not be sent long after its tap. */
const ATTEMPT_TIMEOUT_MS = 10_000;

export interface Queued<Result> {
  id: string;
  /** The server's response, or its `Refused`. It does not outlive the app. */
  result: Promise<Result>;
}

/**
 * Runs once the earlier writes are sent, and may amend the write `id`. It must not reject, and does
 * not outlive the app.
 */
type BeforeSend = (id: string) => Promise<void>;

/** Writes that are saved on the device first, then sent one at a time in the order they were made. */
export interface Outbox {
  state: OutboxState;
  /** Resolves once the write is on the device. */
  add<R extends Route>(
    route: R,
    input: RouteInput<R>,
    beforeSend?: BeforeSend,
  ): Promise<Queued<RouteOutput<R>>>;
  addFixes(points: Point[]): Promise<void>;
  /** Queues like any write, but is dropped, and fails, after ten seconds. */
  attempt<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>>;
  /** Replaces the body that any further try of a pending write carries. */
  amend(id: string, input: { body: unknown }): Promise<void>;
  /** Removes a refused write. */
  dismiss(id: string): void;
  /** Sends now. Resolves once nothing is pending or a try has failed. */
  flush(): Promise<void>;
  onSent(listener: (write: Write, response: unknown) => void): () => void;
  onRefused(listener: () => void): () => void;
  stop(): void;
}

interface Dependencies {
  queue: WriteQueue;
  /** Resolves once the session and the queue have been read from the device. */
  ready: Promise<void>;
  send: SendWrite;
  timers: Timers;
  language: () => Language;
}

interface Waiter {
  resolve: (response: unknown) => void;
  reject: (error: Error) => void;
  isAttempt: boolean;
}

export function createOutbox({ queue, ready, send, timers, language }: Dependencies): Outbox {
  const waiters = new Map<string, Waiter>();
  const beforeSendHooks = new Map<string, BeforeSend>();
  const sent = createListeners<[Write, unknown]>();
  const refused = createListeners<[]>();
  const retry = createAlarm(timers, () => void flush());
  let failureCount = 0;
  let draining: Promise<void> | undefined;
  let inFlight: { id: string; request: AbortController } | undefined;
  let isStopped = false;

  function awaitResult<Result>(id: string, isAttempt: boolean): Promise<Result> {
    const result = new Promise((resolve, reject) =>
      waiters.set(id, { resolve, reject, isAttempt }),
    );
    const removeWaiter = (): boolean => waiters.delete(id);
    result.then(removeWaiter, removeWaiter);
    return result as Promise<Result>;
  }

  function markRefused({ write, ids }: Batch, error: Refused): void {
    const waiter = waiters.get(write.id);
    queue.remove(waiter?.isAttempt ? ids : ids.slice(1));
    const { code, message } = error;
    queue.change(write.id, { input: write.input, refusal: { code, message } });
    waiter?.reject(error);
    refused.tell();
  }

  /** Returns whether the batch has left the queue. */
  async function deliver(batch: Batch): Promise<boolean> {
    const { write, ids } = batch;
    const request = new AbortController();
    inFlight = { id: write.id, request };
    let response: unknown;
    try {
      response = await send(write, request.signal);
    } catch (error) {
      if (request.signal.aborted) return true;
      // The user is waiting for an attempt, so even a temporary refusal is reported at once.
      const isAttempt = waiters.get(write.id)?.isAttempt;
      if (!(error instanceof Refused && (isAttempt || isFinal(error)))) return false;
      markRefused(batch, error);
      return true;
    }
    // Listeners get the response before the write is removed, so no screen renders an older state.
    sent.tell(write, response);
    queue.remove(ids);
    for (const id of ids) waiters.get(id)?.resolve(response);
    return true;
  }

  async function drain(): Promise<void> {
    try {
      await ready;
      while (!isStopped && queue.state.getState().pending.length > 0) {
        const saved = queue.saved();
        await saved;
        const batch = getNextBatch(queue.state.getState().pending);
        if (!batch || saved !== queue.saved()) continue;
        const beforeSend = beforeSendHooks.get(batch.write.id);
        if (beforeSend) {
          beforeSendHooks.delete(batch.write.id);
          await beforeSend(batch.write.id);
          continue;
        }
        if (!(await deliver(batch))) return retry.set(retryDelayMs(failureCount++));
        failureCount = 0;
      }
    } finally {
      draining = undefined;
    }
  }

  function flush(): Promise<void> {
    retry.clear();
    return (draining ??= drain());
  }

  async function add<R extends Route>(
    route: R,
    input: RouteInput<R>,
    beforeSend?: BeforeSend,
  ): Promise<Queued<RouteOutput<R>>> {
    await ready;
    const { id } = queue.append(callOf(route, input), { durable: true });
    if (beforeSend) beforeSendHooks.set(id, beforeSend);
    const result = awaitResult<RouteOutput<R>>(id, false);
    await queue.saved();
    void flush();
    return { id, result };
  }

  return {
    state: queue.state,
    add,
    flush,
    onSent: sent.add,
    onRefused: refused.add,
    dismiss: (id) => queue.remove([id]),
    async addFixes(points) {
      const uploads = [];
      for (let offset = 0; offset < points.length; offset += MOST_POINTS_PER_UPLOAD) {
        const body = { points: points.slice(offset, offset + MOST_POINTS_PER_UPLOAD) };
        uploads.push(add(uploadPositionsRoute, { body }));
      }
      await Promise.all(uploads);
    },
    async attempt<R extends Route>(route: R, input: RouteInput<R>) {
      await ready;
      const { id } = queue.append(callOf(route, input), { durable: false });
      const cancelTimeout = timers.after(ATTEMPT_TIMEOUT_MS, () => {
        queue.remove([id]);
        if (inFlight?.id === id) inFlight.request.abort();
        waiters.get(id)?.reject(new Unreachable(language()));
      });
      failureCount = 0;
      void flush();
      return awaitResult<RouteOutput<R>>(id, true).finally(cancelTimeout);
    },
    amend(id, { body }) {
      const write = queue.state.getState().pending.find((other) => other.id === id);
      if (write) queue.change(id, { input: { ...write.input, body } });
      return queue.saved();
    },
    stop() {
      isStopped = true;
      retry.clear();
      inFlight?.request.abort();
    },
  };
}
