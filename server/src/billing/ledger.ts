import type { Scope } from '../platform/context.ts';
import type { Tx } from '../platform/transaction.ts';
import type { LedgerKind } from './tables.ts';

export async function writeLedger(
  tx: Tx,
  tripId: string,
  amounts: Partial<Record<LedgerKind, number>>,
  at: Date = tx.clock.now(),
): Promise<void> {
  const entries = Object.entries(amounts)
    .filter(([, amountCents]) => amountCents !== 0)
    .map(([kind, amountCents]) => ({ at, tripId, kind: kind as LedgerKind, amountCents }));
  if (entries.length > 0) await tx.db.insertInto('ledger').values(entries).execute();
}

export async function owingCents({ db }: Scope, tripId: string): Promise<number> {
  const { sum } = await db
    .selectFrom('ledger')
    .select(({ fn }) => fn.sum<number | null>('amountCents').as('sum'))
    .where('tripId', '=', tripId)
    .executeTakeFirstOrThrow();
  return sum ?? 0;
}
