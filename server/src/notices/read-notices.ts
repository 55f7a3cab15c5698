import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import {
  noticeAudiences,
  type Notice,
  type NoticeAudience,
} from '@resort-taxi/domain/contract/notices.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Role } from '@resort-taxi/domain/contract/route.ts';
import type { Selectable } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { numberInCursor, toPage } from '../platform/paging.ts';
import type { Tables } from '../platform/tables.ts';

const audiencesByRole: Record<Role, readonly NoticeAudience[]> = {
  rider: ['riders', 'both'],
  driver: ['drivers', 'both'],
  agent: noticeAudiences,
};

function toNotice({ isEndAnnounced, ...row }: Selectable<Tables['notices']>): Notice {
  return { ...row, postedAt: row.postedAt.toISOString(), endsAt: row.endsAt.toISOString() };
}

export async function findNotice({ db }: Scope, noticeId: string): Promise<Notice | undefined> {
  const row = await db
    .selectFrom('notices')
    .selectAll()
    .where('id', '=', noticeId)
    .executeTakeFirst();
  return row && toNotice(row);
}

export async function readNotice(scope: Scope, noticeId: string): Promise<Notice> {
  const notice = await findNotice(scope, noticeId);
  if (!notice) throw new Refusal(generalRefusals.not_found);
  return notice;
}

export async function listActiveNotices({ db, clock }: Scope, role: Role): Promise<Notice[]> {
  const rows = await db
    .selectFrom('notices')
    .selectAll()
    .where('endsAt', '>', clock.now())
    .where('audience', 'in', audiencesByRole[role])
    .orderBy('number', 'desc')
    .execute();
  return rows.map(toNotice);
}

export async function listEndedNotices(
  { db, clock }: Scope,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Notice>> {
  let query = db
    .selectFrom('notices')
    .selectAll()
    .where('endsAt', '<=', clock.now())
    .orderBy('number', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('number', '<', numberInCursor(cursor));
  return toPage((await query.execute()).map(toNotice), limit, (notice) => notice.number);
}
