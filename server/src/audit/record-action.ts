import type { Person } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import type { Tx } from '../platform/transaction.ts';

/** Records who changed what, when and why, in the change's transaction. Returns the row's id. */
export async function recordAction(
  tx: Tx,
  agent: Pick<Person, 'id'>,
  { action, subjectId, reason }: { action: string; subjectId?: string; reason?: string },
): Promise<number> {
  const { id } = await tx.db
    .insertInto('agentActions')
    .values({ at: tx.clock.now(), agentId: agent.id, action, subjectId, reason: reason || null })
    .returning('id')
    .executeTakeFirstOrThrow();
  announce(tx, 'audit', { role: 'agent' });
  return id;
}
