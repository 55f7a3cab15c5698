import type { User } from '@resort-taxi/domain/contract/accounts.ts';
import { SUPPORT_TOPIC } from '@resort-taxi/domain/contract/support.ts';
import { ERASED_TEXT } from '@resort-taxi/domain/erasure.ts';
import { sql } from 'kysely';
import { resolveAttention } from '../../attention/attention.ts';
import type { Context, Scope } from '../../platform/context.ts';
import { keyedHash } from '../../platform/keyed-hash.ts';
import { accessChanged, announce } from '../../platform/live/messages.ts';
import type { Tx } from '../../platform/transaction.ts';
import { eraseActionReasons } from './action-reasons.ts';
import { cancelReservations, eraseBookings } from './bookings.ts';
import { eraseDriver } from './driver.ts';

export type Account = Pick<User, 'id' | 'role' | 'email' | 'phone'>;

/** Includes the bookings that agents made by phone under the account's confirmed number. */
export async function listBookingIds({ db }: Scope, { id, phone }: Account): Promise<string[]> {
  const bookings = await db
    .selectFrom('bookings')
    .select('id')
    .where((row) => row('riderId', '=', id).or('guestPhone', '=', phone))
    .execute();
  return bookings.map((booking) => booking.id);
}

async function eraseThreadsAndEmergencies(tx: Tx, userId: string): Promise<void> {
  const threads = await tx.db
    .deleteFrom('supportThreads')
    .where('userId', '=', userId)
    .returning(['id', 'tripId'])
    .execute();
  for (const thread of threads) {
    await resolveAttention(tx, 'safety_thread', thread.id);
    await resolveAttention(tx, 'thread_waiting', thread.id);
  }
  const emergencies = await tx.db
    .updateTable('emergencies')
    .set({ position: null })
    .where('userId', '=', userId)
    .returning(['id', 'tripId'])
    .execute();

  // An agent's note on a cleared item is filed under its trip, its user or the item's subject.
  const subjectIds = [...threads, ...emergencies].flatMap(({ id, tripId }) => [
    id,
    tripId ?? userId,
  ]);
  await eraseActionReasons(tx, subjectIds, { actionPattern: 'clear_%' });
}

/** Deletes the sessions with their push tokens, and all that is queued for them. */
async function eraseSessions(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .deleteFrom('jobs')
    .where(
      sql<boolean>`payload ->> 'userId' = ${userId}
        or payload ->> 'sessionId' in (select id::text from sessions where user_id = ${userId})`,
    )
    .execute();
  await tx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await tx.db.deleteFrom('inboxes').where('userId', '=', userId).execute();
  tx.signal(accessChanged, { userId });
}

/** Keeps the user's row without personal data, because trips and the audit log refer to it. */
export async function eraseAccount(context: Context, tx: Tx, account: Account): Promise<void> {
  const { id: userId, role, email, phone } = account;
  // A driver or an agent may have been a rider before.
  const bookingIds = await listBookingIds(tx, account);
  await cancelReservations(tx, bookingIds);
  await eraseBookings(tx, bookingIds);
  await eraseThreadsAndEmergencies(tx, userId);
  await tx.db.deleteFrom('savedPlaces').where('userId', '=', userId).execute();
  await (role === 'driver' ? eraseDriver(tx, userId) : eraseActionReasons(tx, [userId]));

  for (const contact of [email, phone].filter((value) => value !== null)) {
    const contactHash = keyedHash(context, 'contact', contact);
    await tx.db.deleteFrom('codes').where('contactHash', '=', contactHash).execute();
  }
  await tx.db
    .updateTable('users')
    .set({
      name: ERASED_TEXT,
      email: null,
      phone: null,
      language: null,
      deviceLanguage: sql`default`,
      wantsBoardingCode: false,
      isManager: false,
      deletedAt: tx.clock.now(),
    })
    .where('id', '=', userId)
    .execute();
  await eraseSessions(tx, userId);
  for (const topic of ['deletions', SUPPORT_TOPIC, 'staff']) announce(tx, topic, { role: 'agent' });
}
