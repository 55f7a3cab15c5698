import {
  MAX_ACTIVE_NOTICES,
  MAX_NOTICE_DAYS,
  noticeRefusals,
  NOTICES_TOPIC,
  type NewNotice,
  type Notice,
} from '@resort-taxi/domain/contract/notices.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { roles } from '@resort-taxi/domain/contract/route.ts';
import { addSeconds, DAY } from '@resort-taxi/domain/time.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Context, Person } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import type { WorkQuery } from '../platform/sweeps.ts';
import { inTransaction, takeTurn, type Tx } from '../platform/transaction.ts';
import { findNotice, listActiveNotices, readNotice } from './read-notices.ts';

function announceNoticeChange(tx: Tx): void {
  announce(tx, NOTICES_TOPIC, ...roles.map((role) => ({ role })));
}

export function postNotice(context: Context, agent: Person, notice: NewNotice): Promise<Notice> {
  return inTransaction(context, async (tx) => {
    await takeTurn(tx, 'post notice');
    const existing = await findNotice(tx, notice.id);
    if (existing) return existing;

    const postedAt = tx.clock.now();
    const endsAt = new Date(notice.endsAt);
    if (endsAt <= postedAt || endsAt > addSeconds(postedAt, MAX_NOTICE_DAYS * DAY)) {
      throw new Refusal(noticeRefusals.invalid_notice_end);
    }
    if ((await listActiveNotices(tx, 'agent')).length >= MAX_ACTIVE_NOTICES) {
      throw new Refusal(noticeRefusals.too_many_notices);
    }
    await tx.db
      .insertInto('notices')
      .values({ ...notice, postedAt, endsAt })
      .execute();
    await recordAction(tx, agent, { action: 'post_notice', subjectId: notice.id });
    announceNoticeChange(tx);
    return readNotice(tx, notice.id);
  });
}

/** A notice that has already ended is returned unchanged. */
export function endNotice(context: Context, agent: Person, noticeId: string): Promise<Notice> {
  return inTransaction(context, async (tx) => {
    const now = tx.clock.now();
    const { numUpdatedRows } = await tx.db
      .updateTable('notices')
      .set({ endsAt: now, isEndAnnounced: true })
      .where('id', '=', noticeId)
      .where('endsAt', '>', now)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
      await recordAction(tx, agent, { action: 'end_notice', subjectId: noticeId });
      announceNoticeChange(tx);
    }
    return readNotice(tx, noticeId);
  });
}

export const selectExpiredNotices: WorkQuery = ({ db, clock }) =>
  db
    .selectFrom('notices')
    .select('id')
    .where('isEndAnnounced', '=', false)
    .where('endsAt', '<=', clock.now());

export async function announceExpiredNotices(context: Context): Promise<void> {
  await inTransaction(context, async (tx) => {
    const { numUpdatedRows } = await tx.db
      .updateTable('notices')
      .set({ isEndAnnounced: true })
      .where('isEndAnnounced', '=', false)
      .where('endsAt', '<=', tx.clock.now())
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) announceNoticeChange(tx);
  });
}
