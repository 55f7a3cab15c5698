import { cardRefusals } from '@resort-taxi/domain/contract/cards.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { addSeconds, MINUTE } from '@resort-taxi/domain/time.ts';
import { authorizePayment } from '../billing/advance-payment.ts';
import { findLatestPayment, openHolds } from '../billing/payments.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import type { Authorization } from '../providers.ts';
import type { TripChanges } from './change-trip.ts';
import { beginSearch, dropRequest } from './open-trip.ts';
import { lockTrip, type TripRecord } from './trip-record.ts';

const BANK_CHALLENGE_SECONDS = 10 * MINUTE;

/** Leaves the request for the rider to repeat, or to replace with one that is paid another way. */
async function leaveToRider(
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

async function authorizeHold(
  context: Context,
  trip: TripRecord,
): Promise<Authorization | { state: 'released' }> {
  const hold = (await openHolds(context, trip.bookingId)).at(-1);
  if (!hold) {
    const settledHold = await findLatestPayment(context, trip.bookingId);
    return settledHold?.state === 'declined' ? { state: 'declined' } : { state: 'released' };
  }
  try {
    return await authorizePayment(context, hold);
  } catch (error) {
    await leaveToRider(context, trip);
    throw error;
  }
}

/**
 * Gets the hold for a trip that awaits its card and begins the search, or refuses. After a crash or
 * a lost answer a repeat finishes the work, and without one the trip's deadline undoes it.
 */
export async function secureCard(context: Context, trip: TripRecord): Promise<void> {
  if (!trip.awaitsCard) return;
  const authorization = await authorizeHold(context, trip);
  if (authorization.state === 'needs_authentication') {
    await leaveToRider(context, trip, {
      searchEndsAt: addSeconds(context.clock.now(), BANK_CHALLENGE_SECONDS),
    });
    throw new Refusal(cardRefusals.authentication_required, {
      clientSecret: authorization.clientSecret,
    });
  }

  const isHeld = authorization.state === 'authorized';
  const wasDropped = await inTransaction(context, async (tx) => {
    const current = await lockTrip(tx, trip.id);
    if (current?.number !== trip.number) return true;
    if (current.awaitsCard) await (isHeld ? beginSearch(tx, current) : dropRequest(tx, current));
    return false;
  });
  if (authorization.state === 'declined') throw new Refusal(cardRefusals.card_declined);
  if (wasDropped || !isHeld) throw new Refusal(cardRefusals.payments_unavailable);
}
