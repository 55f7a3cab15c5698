import { boardRefusals } from '@resort-taxi/domain/contract/board.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Selectable } from 'kysely';
import { announceAttentionChange } from '../attention/attention.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Caller, Context } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';

type AttentionRow = Selectable<Tables['attentionItems']>;

function lockItem(tx: Tx, itemId: string): Promise<AttentionRow> {
  return tx.db
    .selectFrom('attentionItems')
    .selectAll()
    .where('id', '=', itemId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal(generalRefusals.not_found));
}

/** Prefers the linked trip, so that the action appears in its timeline. */
function getAuditSubjectId({ tripId, userId, subjectId }: AttentionRow): string {
  return tripId ?? userId ?? subjectId;
}

export function takeAttentionItem(context: Context, agent: Caller, itemId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const item = await lockItem(tx, itemId);
    if (item.clearedAt || item.takenBy === agent.id) return;
    if (item.takenBy) throw new Refusal(boardRefusals.already_taken);
    await tx.db
      .updateTable('attentionItems')
      .set({ takenBy: agent.id })
      .where('id', '=', itemId)
      .execute();
    const subjectId = getAuditSubjectId(item);
    await recordAction(tx, agent, { action: `take_${item.kind}`, subjectId });
    announceAttentionChange(tx, item);
  });
}

export function clearAttentionItem(
  context: Context,
  agent: Caller,
  itemId: string,
  reason?: string,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const item = await lockItem(tx, itemId);
    if (item.clearedAt) return;
    await tx.db
      .updateTable('attentionItems')
      .set({ clearedAt: tx.clock.now(), clearedBy: agent.id })
      .where('id', '=', itemId)
      .execute();
    const subjectId = getAuditSubjectId(item);
    await recordAction(tx, agent, { action: `clear_${item.kind}`, subjectId, reason });
    announceAttentionChange(tx, item);
  });
}
