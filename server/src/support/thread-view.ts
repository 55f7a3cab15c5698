import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Thread, ThreadSummary } from '@resort-taxi/domain/contract/support.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Scope } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';
import type { Viewer } from '../trips/trip-record.ts';
import type { ThreadRecord } from './thread-record.ts';

const PREVIEW_LENGTH = 140;

/** The start of `support_messages.text`, for lists and alerts. */
export const messagePreview = sql<string>`case
  when length(support_messages.text) <= ${PREVIEW_LENGTH} then support_messages.text
  else left(support_messages.text, ${PREVIEW_LENGTH}) || '…'
end`;

export type ThreadQuery = SelectQueryBuilder<Tables, 'supportThreads', object>;

export type SortableThread = ThreadSummary &
  Pick<ThreadRecord, 'statusRank' | 'inboxOrder' | 'lastMessageNumber'>;

export function selectVisibleThreads({ db }: Scope, viewer: Viewer): ThreadQuery {
  const threads = db.selectFrom('supportThreads');
  return viewer.role === 'agent' ? threads : threads.where('userId', '=', viewer.id);
}

export async function readThreadSummaries(threads: ThreadQuery): Promise<SortableThread[]> {
  const rows = await threads
    .innerJoin('users', 'users.id', 'supportThreads.userId')
    .innerJoin('supportMessages', 'supportMessages.number', 'supportThreads.lastMessageNumber')
    .leftJoin('trips', 'trips.id', 'supportThreads.tripId')
    .selectAll('supportThreads')
    .select(['users.name', 'users.role', 'users.phone', 'users.email'])
    .select(['trips.number as tripNumber', 'supportMessages.at', 'isFromAgent'])
    .select(({ selectFrom }) => [
      messagePreview.as('preview'),
      selectFrom('supportMessages as replies')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('replies.threadId', '=', 'supportThreads.id')
        .where('replies.isUnread', '=', true)
        .as('unreadCount'),
    ])
    .execute();
  return rows.map((row) => ({
    id: row.id,
    category: row.category,
    status: row.status,
    tripId: row.tripId,
    tripNumber: row.tripNumber,
    customer: {
      id: row.userId,
      name: row.name,
      role: row.role,
      phone: row.phone,
      email: row.email,
    },
    createdAt: row.createdAt.toISOString(),
    waitingSince: row.waitingSince?.toISOString() ?? null,
    lastMessage: { text: row.preview, at: row.at.toISOString(), isFromAgent: row.isFromAgent },
    unreadCount: row.unreadCount ?? 0,
    statusRank: row.statusRank,
    inboxOrder: row.inboxOrder,
    lastMessageNumber: row.lastMessageNumber,
  }));
}

function getFirstName(name: string): string {
  return name.split(' ')[0] ?? '';
}

export async function viewThread(scope: Scope, viewer: Viewer, threadId: string): Promise<Thread> {
  const [thread] = await readThreadSummaries(
    selectVisibleThreads(scope, viewer).where('supportThreads.id', '=', threadId),
  );
  if (!thread) throw new Refusal(generalRefusals.not_found);
  const messages = await scope.db
    .selectFrom('supportMessages')
    .innerJoin('users', 'users.id', 'supportMessages.authorId')
    .select(['supportMessages.id', 'text', 'at', 'isFromAgent', 'name'])
    .where('threadId', '=', threadId)
    .orderBy('supportMessages.number')
    .execute();
  return {
    ...thread,
    messages: messages.map(({ name, at, ...message }) => ({
      ...message,
      at: at.toISOString(),
      authorName: message.isFromAgent && viewer.role !== 'agent' ? getFirstName(name) : name,
    })),
  };
}
