import type { AttentionKind } from '@resort-taxi/domain/contract/attention.ts';
import { announce } from '../platform/live/messages.ts';
import type { Tx } from '../platform/transaction.ts';

/** Puts something on top of the agents' board, unless it is there already. */
export async function raiseAttention(
  tx: Tx,
  kind: AttentionKind,
  subjectId: string,
): Promise<void> {
  await tx.db
    .insertInto('attentionItems')
    .values({ kind, subjectId, raisedAt: tx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  announce(tx, 'board', { role: 'agent' });
}

/** Takes it off again because its cause is gone. */
export async function resolveAttention(
  tx: Tx,
  kind: AttentionKind,
  subjectId: string,
): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('attentionItems')
    .set({ clearedAt: tx.clock.now() })
    .where('kind', '=', kind)
    .where('subjectId', '=', subjectId)
    .where('clearedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) announce(tx, 'board', { role: 'agent' });
}
