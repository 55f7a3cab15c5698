import { addSeconds, MINUTE } from '@resort-taxi/domain/time.ts';
import type { Selectable } from 'kysely';
import { coalesced } from './coalesced.ts';
import type { Context } from './context.ts';
import type { Kind } from './kind.ts';
import type { WorkQuery } from './sweeps.ts';
import type { Tables } from './tables.ts';
import type { Tx } from './transaction.ts';

// A table of our own rather than a queue library, because retries must follow the handed-in clock
// and a killed process must give up its jobs within minutes. A job can run twice, so each one
// starts by reading how things stand.

const LEASE_SECONDS = 2 * MINUTE;
const LONGEST_PAUSE_SECONDS = 15 * MINUTE;
const MOST_AT_ONCE = 32;

export const jobQueued: Kind<object> = { name: 'job_queued' };

export async function enqueue<Payload extends object>(
  tx: Tx,
  kind: Kind<Payload>,
  payload: NoInfer<Payload>,
  { afterSeconds = 0 }: { afterSeconds?: number } = {},
): Promise<void> {
  await tx.db
    .insertInto('jobs')
    .values({
      kind: kind.name,
      payload: JSON.stringify(payload),
      runAt: addSeconds(tx.clock.now(), afterSeconds),
    })
    .execute();
  if (afterSeconds === 0) tx.signal(jobQueued, {});
}

export const selectDueJobs: WorkQuery = ({ db, clock }) =>
  db.selectFrom('jobs').select('id').where('runAt', '<=', clock.now());

type Work<Payload> = (context: Context, payload: Payload, attempt: number) => Promise<void>;

export interface Jobs {
  /** A job that throws is tried again after a growing pause: by default for about an hour. */
  handle: <Payload extends object>(
    kind: Kind<Payload>,
    work: Work<Payload>,
    options?: { mostAttempts: number },
  ) => void;
  startDue: () => Promise<void>;
  /** Waits until none is due or running. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

export function createJobs(context: Context): Jobs {
  const { db, clock, log } = context;
  const handlers = new Map<string, { work: Work<never>; mostAttempts: number }>();
  const running = new Map<number, Promise<void>>();
  let stopped = false;

  async function run({ id, kind, payload, attempts }: Selectable<Tables['jobs']>): Promise<void> {
    const handler = handlers.get(kind);
    // During an upgrade it may be a newer process's job; that one takes it when the lease ends.
    if (!handler) return;
    try {
      await handler.work(context, payload as never, attempts);
    } catch (error) {
      log.error({ err: error, job: kind, attempts }, 'A job failed');
      if (attempts < handler.mostAttempts) {
        const runAt = addSeconds(clock.now(), Math.min(2 ** attempts, LONGEST_PAUSE_SECONDS));
        await db.updateTable('jobs').set({ runAt }).where('id', '=', id).execute();
        return;
      }
    }
    await db.deleteFrom('jobs').where('id', '=', id).execute();
  }

  const startDue = coalesced(async () => {
    const room = MOST_AT_ONCE - running.size;
    if (stopped || room === 0) return;
    const now = clock.now();
    const claimed = await db
      .with('due', (query) =>
        query
          .selectFrom('jobs')
          .select('id')
          .where('runAt', '<=', now)
          .orderBy('runAt')
          .limit(room)
          .forUpdate()
          .skipLocked(),
      )
      .updateTable('jobs')
      .from('due')
      .set((job) => ({ runAt: addSeconds(now, LEASE_SECONDS), attempts: job('attempts', '+', 1) }))
      .whereRef('jobs.id', '=', 'due.id')
      .returningAll('jobs')
      .execute();
    const moreMayWait = claimed.length === room;
    for (const job of claimed.filter(({ id }) => !running.has(id))) {
      const done = run(job)
        .finally(() => running.delete(job.id))
        .then(() => (moreMayWait ? startDue() : undefined))
        .catch((error: unknown) => log.error({ err: error }, 'Cannot update the job queue'));
      running.set(job.id, done);
    }
  });

  async function drain(): Promise<void> {
    do {
      await Promise.all(running.values());
      await startDue();
    } while (running.size > 0);
  }

  return {
    handle: (kind, work, { mostAttempts } = { mostAttempts: 13 }) =>
      void handlers.set(kind.name, { work, mostAttempts }),
    startDue,
    drain,
    stop() {
      stopped = true;
      return drain();
    },
  };
}
