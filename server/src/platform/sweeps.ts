import { addSeconds } from '@resort-taxi/domain/time.ts';
import { sql, type Expression } from 'kysely';
import { coalesced } from './coalesced.ts';
import type { Context, Scope } from './context.ts';
import type { Kind } from './kind.ts';
import type { Signals } from './signals.ts';

const DEFAULT_INTERVAL_MS = 500;

/** Builds a query that returns a row whenever its sweep may have work. */
export type WorkQuery = (scope: Scope) => Expression<unknown>;

interface SweepOptions {
  /** On the handed-in clock. Without it the sweep runs on every tick. */
  everySeconds?: number;
  /** A tick skips the sweep while this is empty. One statement checks it for all sweeps. */
  whenAny?: WorkQuery;
  /** Signals that run it at once. */
  wakeOn?: Kind<object>[];
}

interface Sweep extends Pick<SweepOptions, 'whenAny'> {
  run: () => Promise<void>;
}

/** A sweep compares deadline columns with the clock. Every process runs every sweep. */
export interface Sweeps {
  add: (sweep: (context: Context) => Promise<void>, options?: SweepOptions) => void;
  start(): void;
  /** Runs the sweeps in order, so that each sees the results of the earlier ones. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

async function filterSweepsWithWork(context: Context, sweeps: Sweep[]): Promise<Sweep[]> {
  if (sweeps.every(({ whenAny }) => !whenAny)) return sweeps;
  const conditions = sweeps.map(({ whenAny }) =>
    whenAny ? sql`exists ${whenAny(context)}` : sql`true`,
  );
  try {
    const { hasWork } = await context.db
      .selectNoFrom(sql<boolean[]>`array[${sql.join(conditions)}]`.as('hasWork'))
      .executeTakeFirstOrThrow();
    return sweeps.filter((_, index) => hasWork[index]);
  } catch (error) {
    context.log.error({ err: error }, 'Failed to check the sweeps for work');
    return [];
  }
}

export function createSweeps(context: Context, signals: Signals): Sweeps {
  const sweeps: Sweep[] = [];
  let timer: NodeJS.Timeout | null = null;

  const runTick = coalesced(async () => {
    if (!timer) return;
    for (const { run } of await filterSweepsWithWork(context, sweeps)) void run();
  });

  return {
    add(sweep, { everySeconds, whenAny, wakeOn = [] } = {}) {
      let dueAt: Date | null = null;
      const run = coalesced(async () => {
        const now = context.clock.now();
        if (!timer || (dueAt && now < dueAt)) return;
        if (everySeconds) dueAt = addSeconds(now, everySeconds);
        try {
          await sweep(context);
        } catch (error) {
          dueAt = null;
          context.log.error({ err: error, sweep: sweep.name }, 'A sweep failed');
        }
      });
      sweeps.push({ run, whenAny });
      for (const kind of wakeOn) {
        signals.on(kind, () => {
          dueAt = null;
          return run();
        });
      }
    },
    start() {
      const { sweepIntervalMs = DEFAULT_INTERVAL_MS } = context.settings;
      timer = setInterval(() => void runTick(), sweepIntervalMs);
    },
    async runAll() {
      for (const sweep of sweeps) {
        for (const { run } of await filterSweepsWithWork(context, [sweep])) await run();
      }
    },
    async stop() {
      if (timer) clearInterval(timer);
      timer = null;
      // Without a timer these start nothing, and only wait for the runs in progress.
      await Promise.all([runTick(), ...sweeps.map(({ run }) => run())]);
    },
  };
}
