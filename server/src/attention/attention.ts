import type { AttentionKind } from '@resort-taxi/domain/contract/attention.ts';
import { announce } from '../platform/live/messages.ts';
import type { Tx } from '../platform/transaction.ts';

/** The user and trip that the board shows. Needed only when the subject is not a trip or a booking. */
export interface AttentionLinks {
  userId?: string | null;
  tripId?: string | null;
}

/** Notifies the agents and, for an emergency, the user who is waiting for their response. */
export function announceAttentionChange(
  tx: Tx,
  { kind, userId }: AttentionLinks & { kind: AttentionKind },
): void {
  announce(tx, 'attention', { role: 'agent' });
  if (kind === 'emergency' && userId) announce(tx, 'attention', { userId });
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
  if (inserted) announceAttentionChange(tx, { kind, userId });
}

/** Closes the open item for `kind` and `subjectId`, because its cause no longer applies. */
export async function resolveAttention(
  tx: Tx,
  kind: AttentionKind,
  subjectId: string,
): Promise<void> {
  const resolved = await tx.db
    .updateTable('attentionItems')
    .set({ clearedAt: tx.clock.now() })
    .where('kind', '=', kind)
    .where('subjectId', '=', subjectId)
    .where('clearedAt', 'is', null)
    .returning(['kind', 'userId'])
    .executeTakeFirst();
  if (resolved) announceAttentionChange(tx, resolved);
}
