import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { REPLY_WARNING_MINUTES, supportRefusals } from '@resort-taxi/domain/contract/support.ts';
import { addSeconds, MINUTE } from '@resort-taxi/domain/time.ts';
import { raiseAttention, resolveAttention } from '../attention/attention.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Context } from '../platform/context.ts';
import type { WorkQuery } from '../platform/sweeps.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import type { Viewer } from '../trips/trip-record.ts';
import {
  announceThreadChange,
  lockThreadFor,
  readMessageNumber,
  type ThreadRecord,
} from './thread-record.ts';

/** Called for each customer message. A thread that is already open keeps its inbox position. */
export async function startWaiting(
  tx: Tx,
  thread: ThreadRecord,
  messageNumber: number,
): Promise<void> {
  if (thread.category === 'safety') await raiseAttention(tx, 'safety_thread', thread.id, thread);
  if (thread.firstUnansweredNumber !== null) return;
  const now = tx.clock.now();
  await tx.db
    .updateTable('supportThreads')
    .set({
      status: 'open',
      waitingSince: now,
      firstUnansweredNumber: messageNumber,
      attentionDueAt: addSeconds(now, REPLY_WARNING_MINUTES * MINUTE),
    })
    .where('id', '=', thread.id)
    .execute();
}

export async function stopWaiting(
  tx: Tx,
  thread: ThreadRecord,
  status: 'answered' | 'closed',
): Promise<void> {
  await tx.db
    .updateTable('supportThreads')
    .set({ status, waitingSince: null, firstUnansweredNumber: null, attentionDueAt: null })
    .where('id', '=', thread.id)
    .execute();
  await resolveAttention(tx, 'safety_thread', thread.id);
  await resolveAttention(tx, 'thread_waiting', thread.id);
}

async function hasCustomerMessageAfter(
  tx: Tx,
  threadId: string,
  messageId: string,
): Promise<boolean> {
  const newerMessage = await tx.db
    .selectFrom('supportMessages')
    .select('id')
    .where('threadId', '=', threadId)
    .where('number', '>', await readMessageNumber(tx, threadId, messageId))
    .where('isFromAgent', '=', false)
    .executeTakeFirst();
  return newerMessage !== undefined;
}

export function closeThread(
  context: Context,
  agent: Viewer,
  threadId: string,
  lastMessageId?: string,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const thread = await lockThreadFor(tx, agent, threadId);
    if (thread.status === 'closed') return;
    if (lastMessageId && (await hasCustomerMessageAfter(tx, threadId, lastMessageId))) {
      throw new Refusal(supportRefusals.thread_has_new_message);
    }
    await stopWaiting(tx, thread, 'closed');
    await recordAction(tx, agent, { action: 'close_thread', subjectId: threadId });
    announceThreadChange(tx, thread);
  });
}

export const selectOverdueThreads: WorkQuery = ({ db, clock }) =>
  db.selectFrom('supportThreads').select('id').where('attentionDueAt', '<=', clock.now());

/** Raises attention once per wait, so an item that an agent cleared does not return. */
export async function flagWaitingThreads(context: Context): Promise<void> {
  await inTransaction(context, async (tx) => {
    const dueThreads = await tx.db
      .updateTable('supportThreads')
      .set({ attentionDueAt: null })
      .where('attentionDueAt', '<=', tx.clock.now())
      .returning(['id', 'userId', 'tripId'])
      .execute();
    for (const thread of dueThreads) await raiseAttention(tx, 'thread_waiting', thread.id, thread);
  });
}
