import { addSeconds } from '@resort-taxi/domain/time.ts';
import { coalesced } from './coalesced.ts';
import type { Context } from './context.ts';
import type { Kind } from './kind.ts';
import type { Signals } from './signals.ts';

const TICK_MS = 500;

export interface SweepOptions {
  /** On the handed-in clock. Without it the sweep runs on every tick. */
  everySeconds?: number;
  /** Signals that run it at once. */
  wakeOn?: Kind<object>[];
}

/** A sweep compares deadline columns with the clock. Every process runs every sweep. */
export interface Sweeps {
  add: (sweep: (context: Context) => Promise<void>, options?: SweepOptions) => void;
  start(): void;
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

export function createSweeps(context: Context, signals: Signals): Sweeps {
  const sweeps: (() => Promise<void>)[] = [];
  let timer: NodeJS.Timeout | null = null;

  async function runAll(): Promise<void> {
    for (const run of sweeps) await run();
  }

  return {
    add(sweep, { everySeconds, wakeOn = [] } = {}) {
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
      sweeps.push(run);
      for (const kind of wakeOn) {
        signals.on(kind, () => {
          dueAt = null;
          return run();
        });
      }
    },
    start() {
      timer = setInterval(() => sweeps.forEach((run) => void run()), TICK_MS);
    },
    runAll,
    async stop() {
      if (timer) clearInterval(timer);
      timer = null;
      await runAll();
    },
  };
}
