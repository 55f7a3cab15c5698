import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import {
  threadStatuses,
  type ThreadStatus,
  type ThreadSummary,
  type UnansweredSummary,
} from '@resort-taxi/domain/contract/support.ts';
import { sql } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { numberInCursor, toPage } from '../platform/paging.ts';
import type { Viewer } from '../trips/trip-record.ts';
import { readThreadSummaries, selectVisibleThreads, type ThreadQuery } from './thread-view.ts';

interface ThreadListQuery {
  cursor?: string;
  limit: number;
  status?: ThreadStatus;
}

/** Filters by `statusRank` rather than `status`, because the inbox index starts with it. */
function filterByStatus(threads: ThreadQuery, status: ThreadStatus): ThreadQuery {
  return threads.where('statusRank', '=', threadStatuses.indexOf(status));
}

function parseInboxCursor(cursor: string): [statusRank: number, inboxOrder: number] {
  const match = /^(\d):(-?\d{1,15})$/.exec(cursor);
  if (!match) throw new Refusal(generalRefusals.invalid_request);
  return [Number(match[1]), Number(match[2])];
}

async function listInbox(
  threads: ThreadQuery,
  { cursor, limit }: ThreadListQuery,
): Promise<Page<ThreadSummary>> {
  let query = threads.orderBy('statusRank').orderBy('inboxOrder');
  if (cursor) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('statusRank', 'inboxOrder'), '>', tuple(...parseInboxCursor(cursor))),
    );
  }
  const rows = await readThreadSummaries(query.limit(limit + 1));
  return toPage(rows, limit, ({ statusRank, inboxOrder }) => `${statusRank}:${inboxOrder}`);
}

async function listNewestFirst(
  threads: ThreadQuery,
  { cursor, limit }: ThreadListQuery,
): Promise<Page<ThreadSummary>> {
  let query = threads.orderBy('lastMessageNumber', 'desc');
  if (cursor) query = query.where('lastMessageNumber', '<', numberInCursor(cursor));
  const rows = await readThreadSummaries(query.limit(limit + 1));
  return toPage(rows, limit, ({ lastMessageNumber }) => lastMessageNumber);
}

export function listThreads(
  scope: Scope,
  viewer: Viewer,
  query: ThreadListQuery,
): Promise<Page<ThreadSummary>> {
  const visibleThreads = selectVisibleThreads(scope, viewer);
  const threads = query.status ? filterByStatus(visibleThreads, query.status) : visibleThreads;
  return viewer.role === 'agent' ? listInbox(threads, query) : listNewestFirst(threads, query);
}

export function summarizeUnansweredThreads({ db }: Scope): Promise<UnansweredSummary> {
  return filterByStatus(db.selectFrom('supportThreads'), 'open')
    .select(({ fn }) => fn.countAll<number>().as('threadCount'))
    .select(sql<number>`coalesce(max(last_message_number), 0)`.as('lastMessageNumber'))
    .executeTakeFirstOrThrow();
}
