import type { AttentionKind } from '@resort-taxi/domain/contract/attention.ts';
import { announce } from '../platform/live/messages.ts';
import type { Tx } from '../platform/transaction.ts';

/** The user and trip that the board shows. Needed only when the subject is not a trip or a booking. */
export interface AttentionLinks {
  userId?: string | null;
  tripId?: string | null;
}

/** Adds an item to the agents' board, unless one is open for the same `kind` and `subjectId`. */
export async function raiseAttention(
  tx: Tx,
  kind: AttentionKind,
  subjectId: string,
  { userId, tripId }: AttentionLinks = {},
): Promise<void> {
  const inserted = await tx.db
    .insertInto('attentionItems')
    .values({ kind, subjectId, userId, tripId, raisedAt: tx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) announce(tx, 'attention', { role: 'agent' });
}

/** Closes the open item for `kind` and `subjectId`, because its cause no longer applies. */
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
  if (numUpdatedRows > 0) announce(tx, 'attention', { role: 'agent' });
}
