import { SUPPORT_TOPIC } from '@resort-taxi/domain/contract/support.ts';
import { catalogue } from '@resort-taxi/domain/language.ts';
import type { Context, Person, Scope } from '../platform/context.ts';
import type { Kind } from '../platform/kind.ts';
import { announce, type MessageBody } from '../platform/live/messages.ts';
import { inTransaction } from '../platform/transaction.ts';
import type { Viewer } from '../trips/trip-record.ts';
import { lockThreadFor, readMessageNumber } from './thread-record.ts';
import { messagePreview } from './thread-view.ts';

interface ReplyPayload {
  threadId: string;
  messageId: string;
}

export const supportReplyMessage: Kind<ReplyPayload> = { name: 'support_reply' };

const alertTitle = catalogue({ en: 'Support replied', fr: 'Le soutien a répondu' });

/** A reply that was read or erased before delivery carries no alert. */
export async function describeReply(
  { db }: Scope,
  reader: Person,
  { threadId, messageId }: ReplyPayload,
): Promise<MessageBody> {
  const reply = await db
    .selectFrom('supportMessages')
    .select(messagePreview.as('preview'))
    .where('id', '=', messageId)
    .where('isUnread', '=', true)
    .executeTakeFirst();
  return {
    type: 'news',
    about: supportReplyMessage.name,
    id: threadId,
    alert: reply
      ? {
          title: alertTitle[reader.language],
          body: reply.preview,
          href: `/support/${threadId}`,
          channel: 'messages',
        }
      : null,
  };
}

export function markRepliesRead(
  context: Context,
  customer: Viewer,
  threadId: string,
  lastMessageId: string,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    await lockThreadFor(tx, customer, threadId);
    await tx.db
      .updateTable('supportMessages')
      .set({ isUnread: false })
      .where('threadId', '=', threadId)
      .where('isUnread', '=', true)
      .where('number', '<=', await readMessageNumber(tx, threadId, lastMessageId))
      .execute();
    announce(tx, SUPPORT_TOPIC, { userId: customer.id });
  });
}

export function countUnreadReplies(
  { db }: Scope,
  userId: string,
): Promise<{ unreadCount: number }> {
  return db
    .selectFrom('supportMessages')
    .innerJoin('supportThreads', 'supportThreads.id', 'supportMessages.threadId')
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('isUnread', '=', true)
    .executeTakeFirstOrThrow();
}
