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
import { nextBatch, type Batch } from './batch.ts';
import type { OutboxState, Write, WriteQueue } from './write-queue.ts';

/** Nobody wants the cab that they asked for an hour ago. */
const BRIEF_WAIT_MS = 10_000;

export interface Queued<Answer> {
  id: string;
  /** The server's answer, or its `Refused`. It does not outlive the app. */
  result: Promise<Answer>;
}

/** Writes that are saved on the device first, then sent one at a time in the order they were made. */
export interface Outbox {
  state: OutboxState;
  /** Resolves once the write is on the device. */
  add<R extends Route>(route: R, input: RouteInput<R>): Promise<Queued<RouteOutput<R>>>;
  addFixes(points: Point[]): Promise<void>;
  /** Waits its turn like any write, but is dropped, and fails, after ten seconds. */
  attempt<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>>;
  /** Replaces the body that any further try of a pending write carries. */
  amend(id: string, input: { body: unknown }): Promise<void>;
  /** Forgets a refused write. */
  dismiss(id: string): void;
  /** Sends now. Resolves once nothing is pending or a try has failed. */
  flush(): Promise<void>;
  onSent(listener: (write: Write, answer: unknown) => void): () => void;
  onRefused(listener: () => void): () => void;
  stop(): void;
}

interface Parts {
  queue: WriteQueue;
  /** Resolves once the session and the queue have been read from the device. */
  ready: Promise<void>;
  send: (write: Write, signal: AbortSignal) => Promise<unknown>;
  timers: Timers;
  language: () => Language;
}

interface Waiter {
  resolve: (answer: unknown) => void;
  reject: (error: Error) => void;
  isBrief: boolean;
}

export function createOutbox({ queue, ready, send, timers, language }: Parts): Outbox {
  const waiters = new Map<string, Waiter>();
  const sent = createListeners<[Write, unknown]>();
  const refused = createListeners<[]>();
  const retry = createAlarm(timers, () => void flush());
  let failures = 0;
  let draining: Promise<void> | undefined;
  let inFlight: { id: string; request: AbortController } | undefined;
  let isStopped = false;

  function resultOf<Answer>(id: string, isBrief: boolean): Promise<Answer> {
    const result = new Promise((resolve, reject) => waiters.set(id, { resolve, reject, isBrief }));
    const forget = (): boolean => waiters.delete(id);
    result.then(forget, forget);
    return result as Promise<Answer>;
  }

  function setAside({ write, ids }: Batch, error: Refused): void {
    const waiter = waiters.get(write.id);
    queue.remove(waiter?.isBrief ? ids : ids.slice(1));
    const { code, message } = error;
    queue.change(write.id, { input: write.input, refusal: { code, message } });
    waiter?.reject(error);
    refused.tell();
  }

  /** Answers whether the batch has left the queue. */
  async function deliver(batch: Batch): Promise<boolean> {
    const { write, ids } = batch;
    const request = new AbortController();
    inFlight = { id: write.id, request };
    let answer: unknown;
    try {
      answer = await send(write, request.signal);
    } catch (error) {
      if (request.signal.aborted) return true;
      // Someone is watching a brief write, and is better served by the server's reason at once.
      const isWatched = waiters.get(write.id)?.isBrief;
      if (!(error instanceof Refused && (isWatched || isFinal(error)))) return false;
      setAside(batch, error);
      return true;
    }
    // Screens hear the answer before the pending write goes, so that they never step back.
    sent.tell(write, answer);
    queue.remove(ids);
    for (const id of ids) waiters.get(id)?.resolve(answer);
    return true;
  }

  async function drain(): Promise<void> {
    try {
      await ready;
      while (!isStopped && queue.state.getState().pending.length > 0) {
        const saved = queue.saved();
        await saved;
        const batch = nextBatch(queue.state.getState().pending);
        if (!batch || saved !== queue.saved()) continue;
        if (!(await deliver(batch))) return retry.set(retryDelayMs(failures++));
        failures = 0;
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
  ): Promise<Queued<RouteOutput<R>>> {
    await ready;
    const { id } = queue.append(callOf(route, input), { durable: true });
    const result = resultOf<RouteOutput<R>>(id, false);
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
      for (let from = 0; from < points.length; from += MOST_POINTS_PER_UPLOAD) {
        const body = { points: points.slice(from, from + MOST_POINTS_PER_UPLOAD) };
        uploads.push(add(uploadPositionsRoute, { body }));
      }
      await Promise.all(uploads);
    },
    async attempt<R extends Route>(route: R, input: RouteInput<R>) {
      await ready;
      const { id } = queue.append(callOf(route, input), { durable: false });
      const cancelWait = timers.after(BRIEF_WAIT_MS, () => {
        queue.remove([id]);
        if (inFlight?.id === id) inFlight.request.abort();
        waiters.get(id)?.reject(new Unreachable(language()));
      });
      failures = 0;
      void flush();
      return resultOf<RouteOutput<R>>(id, true).finally(cancelWait);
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
