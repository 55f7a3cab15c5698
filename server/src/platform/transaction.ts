import { sql, type Transaction } from 'kysely';
import pg from 'pg';
import type { Scope } from './context.ts';
import type { Kind } from './kind.ts';
import { buildNotify, encodeSignal } from './signals.ts';
import type { Tables } from './tables.ts';

/** It holds no providers, because none may be called under a lock. */
export interface Tx extends Scope {
  db: Transaction<Tables>;
  /** Reaches every server process after the commit. PostgreSQL takes up to 8,000 bytes. */
  signal<Payload extends object>(kind: Kind<Payload>, payload: NoInfer<Payload>): void;
}

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 3;

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK;
}

export async function inTransaction<Result>(
  scope: Scope,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await scope.db.transaction().execute(async (db) => {
        const signals = new Set<string>();
        const result = await work({
          db,
          clock: scope.clock,
          signal: (kind, payload) => signals.add(encodeSignal(kind, payload)),
        });
        if (signals.size > 0) await sql`select ${buildNotify(signals)}`.execute(db);
        return result;
      });
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/** Makes transactions that name the same thing take turns, across processes. */
export async function takeTurn(tx: Tx, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx.db);
}
