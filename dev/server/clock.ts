import type { Clock, Context } from '@resort-taxi/server/platform/context.ts';
import type { Kind } from '@resort-taxi/server/platform/kind.ts';
import { listenForSignals, signalsMissed } from '@resort-taxi/server/platform/signals.ts';
import { inTransaction } from '@resort-taxi/server/platform/transaction.ts';
import type { RunningServer } from '@resort-taxi/server/start.ts';
import { sql } from 'kysely';
import { withClient } from '../database/address.ts';
import { readDevState } from '../database/mark.ts';

const clockAdvanced: Kind<{ offsetMs: number }> = { name: 'dev_clock_advanced' };

/** A monotonic clock that runs ahead of the system clock by an offset stored in the database. */
export interface DevClock extends Clock {
  advance(context: Context, seconds: number): Promise<void>;
  /** Applies the offsets that other processes store. Returns a function that unsubscribes. */
  subscribeToOffset(databaseUrl: string, server: RunningServer): Promise<() => Promise<void>>;
}

export function createDevClock(initialOffsetMs: number): DevClock {
  let offsetMs = initialOffsetMs;
  let latestTimeMs = 0;

  return {
    now() {
      latestTimeMs = Math.max(latestTimeMs, Date.now() + offsetMs);
      return new Date(latestTimeMs);
    },

    // The offset is committed before it applies, so the clock stays monotonic across a crash.
    async advance(context, seconds) {
      const storedOffsets = await inTransaction(context, async (tx) => {
        const { rows } = await sql<{ offsetMs: number }>`
          update resort_taxi_dev.state set clock_offset_ms = clock_offset_ms + ${seconds * 1000}
          returning clock_offset_ms as offset_ms`.execute(tx.db);
        for (const row of rows) tx.signal(clockAdvanced, row);
        return rows.map((row) => row.offsetMs);
      });
      offsetMs = Math.max(offsetMs, ...storedOffsets);
    },

    async subscribeToOffset(databaseUrl, server) {
      async function applyOffset(update: { offsetMs: number }): Promise<void> {
        if (update.offsetMs <= offsetMs) return;
        offsetMs = update.offsetMs;
        await server.catchUp();
      }
      async function reloadOffset(): Promise<void> {
        const { clockOffsetMs } = await withClient(databaseUrl, readDevState);
        await applyOffset({ offsetMs: clockOffsetMs });
      }

      const signals = await listenForSignals(databaseUrl, server.context.log);
      signals.on(clockAdvanced, applyOffset);
      signals.on(signalsMissed, reloadOffset);
      await reloadOffset();
      return () => signals.stop();
    },
  };
}
