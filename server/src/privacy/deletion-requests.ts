import type { User } from '@resort-taxi/domain/contract/accounts.ts';
import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import type { PendingDeletion } from '@resort-taxi/domain/contract/privacy.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { staffRefusals } from '@resort-taxi/domain/contract/staff.ts';
import { getDeletionDeadline, getDeletionDueAt } from '@resort-taxi/domain/erasure.ts';
import { sql, type Expression, type NotNull } from 'kysely';
import { readUser } from '../accounts/users.ts';
import type { Caller, Context, Scope } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import { formatKeysetCursor, parseKeysetCursor, toPage } from '../platform/paging.ts';
import { inTransaction, takeTurn, type Tx } from '../platform/transaction.ts';

/** True if `user` is an agent and every other manager, if any, has a pending deletion. */
export async function wouldLeaveNoManager(
  tx: Tx,
  user: Pick<User, 'id' | 'role'>,
): Promise<boolean> {
  if (user.role !== 'agent') return false;
  await takeTurn(tx, 'staff');
  const otherManager = await tx.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'agent')
    .where('isManager', '=', true)
    .where('deletionRequestedAt', 'is', null)
    .where('id', '<>', user.id)
    .executeTakeFirst();
  return !otherManager;
}

/** A null `requestedAt` withdraws the request. A repeated request keeps the first time. */
export async function setDeletionRequest(
  tx: Tx,
  userId: string,
  requestedAt: Date | null,
): Promise<User> {
  await tx.db
    .updateTable('users')
    .set({ deletionRequestedAt: requestedAt })
    .where('id', '=', userId)
    .where('deletionRequestedAt', requestedAt ? 'is' : 'is not', null)
    .where('deletedAt', 'is', null)
    .execute();
  announce(tx, 'me', { userId });
  announce(tx, 'deletions', { role: 'agent' });
  return readUser(tx, userId);
}

export function requestDeletion(context: Context, caller: Caller): Promise<User> {
  return inTransaction(context, async (tx) => {
    if (await wouldLeaveNoManager(tx, caller)) throw new Refusal(staffRefusals.last_manager);
    return setDeletionRequest(tx, caller.id, tx.clock.now());
  });
}

export function withdrawDeletion(context: Context, userId: string): Promise<User> {
  return inTransaction(context, (tx) => setDeletionRequest(tx, userId, null));
}

const hasOpenTrip = sql<boolean>`exists (
  select from trips
  where trips.ended_at is null and (trips.rider_id = users.id or trips.driver_id = users.id)
)`;

function buildCursorCondition(cursor: string): Expression<boolean> {
  const { sortKey, rowId } = parseKeysetCursor(cursor);
  return sql`(deletion_requested_at, id) > (${new Date(sortKey)}, ${rowId})`;
}

export async function listPendingDeletions(
  { db }: Scope,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<PendingDeletion>> {
  let query = db
    .selectFrom('users')
    .select(['id', 'role', 'name', 'email', 'phone', 'deletionRequestedAt'])
    .select(hasOpenTrip.as('hasOpenTrip'))
    .where('deletionRequestedAt', 'is not', null)
    .where('deletedAt', 'is', null)
    .$narrowType<{ deletionRequestedAt: NotNull }>()
    .orderBy('deletionRequestedAt')
    .orderBy('id')
    .limit(limit + 1);
  if (cursor) query = query.where(buildCursorCondition(cursor));
  const deletions = (await query.execute()).map(({ deletionRequestedAt, ...user }) => ({
    ...user,
    requestedAt: deletionRequestedAt.toISOString(),
    dueAt: getDeletionDueAt(deletionRequestedAt).toISOString(),
    deadline: getDeletionDeadline(deletionRequestedAt).toISOString(),
  }));
  return toPage(deletions, limit, (item) =>
    formatKeysetCursor(Date.parse(item.requestedAt), item.id),
  );
}
