import type { StandAdvice } from '@resort-taxi/domain/contract/positioning.ts';
import type { Advice } from '@resort-taxi/domain/dispatch/advice.ts';
import type { Scope } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import type { Tx } from '../platform/transaction.ts';

export type AdviceByDriver = Map<string, Advice | null>;

export async function readStandAdvice(
  { db }: Scope,
  driverId: string,
): Promise<StandAdvice | null> {
  const row = await db
    .selectFrom('standAdvice')
    .select('advice')
    .where('driverId', '=', driverId)
    .executeTakeFirst();
  return row ? { stand: row.advice?.stand ?? null } : null;
}

export async function readFleetAdvice({ db }: Scope): Promise<AdviceByDriver> {
  const rows = await db.selectFrom('standAdvice').selectAll().execute();
  return new Map(rows.map(({ driverId, advice }) => [driverId, advice]));
}

/** Writes and announces only the differences. Unchanged advice is the same object in both maps. */
export async function saveFleetAdvice(
  tx: Tx,
  previous: AdviceByDriver,
  next: AdviceByDriver,
): Promise<void> {
  const removedIds = [...previous.keys()].filter((driverId) => !next.has(driverId));
  const changedRows = [...next]
    .filter(([driverId, advice]) => advice !== previous.get(driverId))
    .map(([driverId, advice]) => ({ driverId, advice: advice && JSON.stringify(advice) }));

  if (removedIds.length > 0)
    await tx.db.deleteFrom('standAdvice').where('driverId', 'in', removedIds).execute();
  if (changedRows.length > 0)
    await tx.db
      .insertInto('standAdvice')
      .values(changedRows)
      .onConflict((conflict) =>
        conflict.column('driverId').doUpdateSet((row) => ({ advice: row.ref('excluded.advice') })),
      )
      .execute();
  for (const userId of [...removedIds, ...changedRows.map(({ driverId }) => driverId)])
    announce(tx, 'stand_advice', { userId });
}
