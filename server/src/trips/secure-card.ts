import { addSeconds, MINUTE } from '@resort-taxi/domain/time.ts';
import { authorizePayment } from '../billing/advance-payment.ts';
import { findLatestPayment, lockOpenHolds } from '../billing/payments.ts';
import { createAuthorizationRefusal } from '../billing/provider.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import type { Authorization } from '../providers.ts';
import type { TripChanges } from './change-trip.ts';
import { beginSearch, dropRequest } from './open-trip.ts';
import { lockTrip, type TripRecord } from './trip-record.ts';

/** How long the rider has to pass 3-D Secure. */
const CHALLENGE_TIMEOUT_SECONDS = 10 * MINUTE;

/** Lets the rider repeat the request, or replace it with one that is paid another way. */
async function markReplaceable(
  { db, clock }: Context,
  trip: TripRecord,
  changes: TripChanges = {},
): Promise<void> {
  await db
    .updateTable('trips')
    .set({ ...changes, replaceableAt: clock.now() })
    .where('id', '=', trip.id)
    .where('awaitsCard', '=', true)
    .execute();
}

/** Returns null if the hold has been released. */
async function authorizeHold(context: Context, trip: TripRecord): Promise<Authorization | null> {
  const hold = (await lockOpenHolds(context, trip.bookingId)).at(-1);
  if (!hold) {
    const settledHold = await findLatestPayment(context, trip.bookingId);
    return settledHold?.state === 'declined' ? { state: 'declined' } : null;
  }
  try {
    return await authorizePayment(context, hold);
  } catch (error) {
    await markReplaceable(context, trip);
    throw error;
  }
}

/**
 * Gets the hold for a trip that awaits its card and begins the search, or refuses. After a crash or
 * a lost response a repeat finishes the work, and without one the trip's deadline undoes it.
 */
export async function secureCard(context: Context, trip: TripRecord): Promise<void> {
  if (!trip.awaitsCard) return;
  const authorization = await authorizeHold(context, trip);
  if (authorization?.state === 'needs_authentication') {
    await markReplaceable(context, trip, {
      searchEndsAt: addSeconds(context.clock.now(), CHALLENGE_TIMEOUT_SECONDS),
    });
    throw createAuthorizationRefusal(authorization);
  }

  const isHeld = authorization?.state === 'authorized';
  const wasDropped = await inTransaction(context, async (tx) => {
    const current = await lockTrip(tx, trip.id);
    if (current?.number !== trip.number) return true;
    if (current.awaitsCard) await (isHeld ? beginSearch(tx, current) : dropRequest(tx, current));
    return false;
  });
  if (wasDropped || !isHeld) throw createAuthorizationRefusal(authorization);
}
