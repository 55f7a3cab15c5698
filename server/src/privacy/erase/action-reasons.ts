import { announce } from '../../platform/live/messages.ts';
import { matchAnyId } from '../../platform/match-any-id.ts';
import type { Tx } from '../../platform/transaction.ts';

/**
 * Erases agents' notes about `subjectIds`, for the actions that are LIKE `actionPattern`. The audit
 * rows remain, because credit notes refer to them.
 */
export async function eraseActionReasons(
  tx: Tx,
  subjectIds: string[],
  { actionPattern = '%' }: { actionPattern?: string } = {},
): Promise<void> {
  await tx.db
    .updateTable('agentActions')
    .set({ reason: null })
    .where('subjectId', '=', matchAnyId(subjectIds))
    .where('action', 'like', actionPattern)
    .execute();
  announce(tx, 'audit', { role: 'agent' });
}
