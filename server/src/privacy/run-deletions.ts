import { DELETION_GRACE_SECONDS, getDeletionDeadline } from '@resort-taxi/domain/erasure.ts';
import { addSeconds, HOUR, secondsBetween } from '@resort-taxi/domain/time.ts';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import { lockDriver } from '../drivers/drivers.ts';
import type { Context, Scope } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { lockRider } from '../trips/open-trip.ts';
import { setDeletionRequest, wouldLeaveNoManager } from './deletion-requests.ts';
import { eraseAccount, listBookingIds, type Account } from './erase/account.ts';
import { lockOpenReservations } from './erase/bookings.ts';
import { removePaymentCustomers } from './erase/payment-customers.ts';
import { endOpenTrip, listOpenTripIds } from './open-trips.ts';

/** An open trip is ended this long before the deadline, so that its card payment can settle. */
const SETTLEMENT_SECONDS = HOUR;

function selectDueUsers({ db, clock }: Scope): SelectQueryBuilder<Tables, 'users', object> {
  return db
    .selectFrom('users')
    .where('deletionRequestedAt', '<=', addSeconds(clock.now(), -DELETION_GRACE_SECONDS))
    .where('deletedAt', 'is', null);
}

async function runDeletion(context: Context, tx: Tx, userId: string): Promise<void> {
  // No trip may open between the check and the erasure.
  await lockRider(tx, userId);
  const user = await selectDueUsers(tx)
    .select(['id', 'role', 'email', 'phone'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) return;
  if (await wouldLeaveNoManager(tx, user)) {
    await setDeletionRequest(tx, userId, null);
    return;
  }
  if (user.role === 'driver') await lockDriver(tx, userId);
  const bookingIds = await listBookingIds(tx, user);
  await lockOpenReservations(tx, bookingIds);
  const openTripIds = await listOpenTripIds(tx, bookingIds, userId);
  if (openTripIds.length === 0) await eraseAccount(context, tx, user);
}

async function endOpenTrips(context: Context, user: Account): Promise<void> {
  const bookingIds = await listBookingIds(context, user);
  for (const tripId of await listOpenTripIds(context, bookingIds, user.id)) {
    await endOpenTrip(context, tripId, user.id);
  }
}

export async function runDueDeletions(context: Context): Promise<void> {
  const dueUsers = await selectDueUsers(context)
    .select(['id', 'role', 'email', 'phone', 'deletionRequestedAt'])
    .$narrowType<{ deletionRequestedAt: NotNull }>()
    .execute();
  for (const user of dueUsers) {
    const deadline = getDeletionDeadline(user.deletionRequestedAt);
    try {
      if (secondsBetween(context.clock.now(), deadline) <= SETTLEMENT_SECONDS) {
        await endOpenTrips(context, user);
      }
      await inTransaction(context, (tx) => runDeletion(context, tx, user.id));
    } catch (error) {
      // One failure must not block the other deletions. The next sweep retries it.
      context.log.error({ err: error, userId: user.id }, 'Account deletion failed');
    }
  }
  await removePaymentCustomers(context);
}
