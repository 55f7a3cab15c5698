import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import {
  supportRefusals,
  type NewMessage,
  type NewThread,
} from '@resort-taxi/domain/contract/support.ts';
import type { Context } from '../platform/context.ts';
import { queueMessage } from '../platform/live/messages.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { findTripFor, type Viewer } from '../trips/trip-record.ts';
import { supportReplyMessage } from './replies.ts';
import { announceThreadChange, lockThreadFor, type ThreadRecord } from './thread-record.ts';
import { startWaiting, stopWaiting } from './thread-status.ts';

/** A thread is returned whole, so its size needs a bound. Agents can always reply. */
export const MAX_THREAD_MESSAGES = 500;

/** Returns the new message's number, or null when the request repeats an earlier one. */
async function insertMessage(
  tx: Tx,
  author: Viewer,
  threadId: string,
  { id, text }: NewMessage,
): Promise<number | null> {
  const isFromAgent = author.role === 'agent';
  const inserted = await tx.db
    .insertInto('supportMessages')
    .values({
      id,
      threadId,
      authorId: author.id,
      isFromAgent,
      isUnread: isFromAgent,
      text,
      at: tx.clock.now(),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('number')
    .executeTakeFirst();
  if (inserted) return inserted.number;

  const existing = await tx.db
    .selectFrom('supportMessages')
    .select(['threadId', 'authorId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (existing.threadId === threadId && existing.authorId === author.id) return null;
  throw new Refusal(generalRefusals.id_taken);
}

async function countMessages(tx: Tx, threadId: string): Promise<number> {
  const { messageCount } = await tx.db
    .selectFrom('supportMessages')
    .select(({ fn }) => fn.countAll<number>().as('messageCount'))
    .where('threadId', '=', threadId)
    .executeTakeFirstOrThrow();
  return messageCount;
}

async function appendMessage(
  tx: Tx,
  author: Viewer,
  thread: ThreadRecord,
  message: NewMessage,
): Promise<void> {
  const messageNumber = await insertMessage(tx, author, thread.id, message);
  if (messageNumber === null) return;
  await tx.db
    .updateTable('supportThreads')
    .set({ lastMessageNumber: messageNumber })
    .where('id', '=', thread.id)
    .execute();

  if (author.role === 'agent') {
    await stopWaiting(tx, thread, 'answered');
    const reply = { threadId: thread.id, messageId: message.id };
    await queueMessage(tx, thread.userId, supportReplyMessage, reply, { alerts: true });
  } else {
    if ((await countMessages(tx, thread.id)) > MAX_THREAD_MESSAGES) {
      throw new Refusal(supportRefusals.thread_full);
    }
    await startWaiting(tx, thread, messageNumber);
  }
  announceThreadChange(tx, thread);
}

export function sendMessage(
  context: Context,
  author: Viewer,
  threadId: string,
  message: NewMessage,
): Promise<void> {
  return inTransaction(context, async (tx) =>
    appendMessage(tx, author, await lockThreadFor(tx, author, threadId), message),
  );
}

export function createThread(
  context: Context,
  customer: Viewer,
  { id, category, tripId, text }: NewThread,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    if (tripId) await findTripFor(tx, customer, tripId);
    const now = tx.clock.now();
    const thread = await tx.db
      .insertInto('supportThreads')
      .values({
        id,
        userId: customer.id,
        tripId,
        category,
        status: 'open',
        createdAt: now,
        waitingSince: now,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (thread) return appendMessage(tx, customer, thread, { id, text });

    const existing = await tx.db
      .selectFrom('supportThreads')
      .select('userId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (existing.userId !== customer.id) throw new Refusal(generalRefusals.id_taken);
  });
}
