import { randomBytes } from 'node:crypto';
import { SHARE_TOKEN_BYTES } from '@resort-taxi/domain/contract/sharing.ts';
import { addSeconds, DAY } from '@resort-taxi/domain/time.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Context, Scope } from '../platform/context.ts';
import type { Kind } from '../platform/kind.ts';
import { announce } from '../platform/live/messages.ts';
import { matchAnyId } from '../platform/match-any-id.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { createStepRefusal } from '../trips/change-trip.ts';
import { findTripFor, type TripRecord, type Viewer } from '../trips/trip-record.ts';

/** How long after its booking's last trip a link still reports how that trip ended. */
const RETENTION_SECONDS = DAY;

export const shareLinkRevoked: Kind<object> = { name: 'share_link_revoked' };

function buildShareUrl({ settings }: Context, token: string): string {
  return `${settings.publicUrl}/share/${token}`;
}

async function ensureShareToken({ db }: Scope, bookingId: string): Promise<string> {
  const { token } = await db
    .insertInto('shareLinks')
    .values({ bookingId, token: randomBytes(SHARE_TOKEN_BYTES).toString('hex') })
    // A no-op update, so that RETURNING also yields an existing row.
    .onConflict((conflict) => conflict.column('bookingId').doUpdateSet({ bookingId }))
    .returning('token')
    .executeTakeFirstOrThrow();
  return token;
}

/** Returns the URL of the booking's share link, creating the link on first use. */
export async function ensureShareLink(context: Context, bookingId: string): Promise<string> {
  return buildShareUrl(context, await ensureShareToken(context, bookingId));
}

/** Deletes the share links of `bookingIds` and disconnects their viewers. */
export async function deleteShareLinks(tx: Tx, bookingIds: string[]): Promise<void> {
  await tx.db.deleteFrom('shareLinks').where('bookingId', '=', matchAnyId(bookingIds)).execute();
  tx.signal(shareLinkRevoked, {});
}

async function recordLinkChange(
  tx: Tx,
  caller: Viewer,
  trip: TripRecord,
  action: 'share_trip' | 'revoke_share_link',
): Promise<void> {
  if (caller.role === 'agent') await recordAction(tx, caller, { action, subjectId: trip.id });
  if (trip.riderId) announce(tx, 'share_link', { userId: trip.riderId });
}

export async function findShareLink(
  context: Context,
  caller: Viewer,
  tripId: string,
): Promise<string | null> {
  const { bookingId } = await findTripFor(context, caller, tripId);
  const link = await context.db
    .selectFrom('shareLinks')
    .select('token')
    .where('bookingId', '=', bookingId)
    .executeTakeFirst();
  return link ? buildShareUrl(context, link.token) : null;
}

export function createShareLink(context: Context, caller: Viewer, tripId: string): Promise<string> {
  return inTransaction(context, async (tx) => {
    const trip = await findTripFor(tx, caller, tripId);
    if (trip.endedAt) throw createStepRefusal(trip);
    await recordLinkChange(tx, caller, trip, 'share_trip');
    return buildShareUrl(context, await ensureShareToken(tx, trip.bookingId));
  });
}

export function revokeShareLink(context: Context, caller: Viewer, tripId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const trip = await findTripFor(tx, caller, tripId);
    await deleteShareLinks(tx, [trip.bookingId]);
    await recordLinkChange(tx, caller, trip, 'revoke_share_link');
  });
}

export async function pruneShareLinks({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('shareLinks')
    .where(
      ({ selectFrom }) =>
        selectFrom('trips')
          .select('endedAt')
          .whereRef('trips.bookingId', '=', 'shareLinks.bookingId')
          .where('nextTripId', 'is', null)
          .where('awaitsCard', '=', false)
          .limit(1),
      '<=',
      addSeconds(clock.now(), -RETENTION_SECONDS),
    )
    .execute();
}
