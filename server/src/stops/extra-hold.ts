import type { TripEstimate } from '@resort-taxi/domain/contract/quotes.ts';
import { authorizePayment } from '../billing/advance-payment.ts';
import { addHold, lockOpenHolds, releaseHold, type Payment } from '../billing/payments.ts';
import { createAuthorizationRefusal } from '../billing/provider.ts';
import type { Context, Scope } from '../platform/context.ts';
import type { Tx } from '../platform/transaction.ts';
import type { TripRecord } from '../trips/trip-record.ts';

/**
 * Zero while the authorised holds cover the estimated total. Otherwise the amount that brings them
 * up to the estimate's own hold, which has the same margin as at booking.
 */
export async function calculateExtraHoldCents(
  scope: Scope,
  trip: TripRecord,
  estimate: TripEstimate,
): Promise<number> {
  if (trip.paymentMethod !== 'card') return 0;
  const heldCents = (await lockOpenHolds(scope, trip.bookingId))
    .filter(({ state }) => state === 'authorized')
    .reduce((sum, { amountCents }) => sum + amountCents, 0);
  return estimate.totalCents <= heldCents ? 0 : estimate.holdCents - heldCents;
}

/**
 * Returns the hold that must be authorised before the change, or null if none is needed. A retry
 * after 3-D Secure or a lost response reuses its hold, though the metered estimate has since grown.
 */
export async function prepareExtraHold(
  tx: Tx,
  trip: TripRecord,
  estimate: TripEstimate,
  riderPresent: boolean,
): Promise<Payment | null> {
  const amountCents = await calculateExtraHoldCents(tx, trip, estimate);
  const marginCents = estimate.holdCents - estimate.totalCents;
  const holds = await lockOpenHolds(tx, trip.bookingId);
  const unfinished = holds.find(({ state }) => state !== 'authorized');
  if (unfinished) {
    const isReusable =
      amountCents > 0 &&
      unfinished.riderPresent === riderPresent &&
      Math.abs(unfinished.amountCents - amountCents) <= marginCents;
    if (isReusable) return unfinished;
    await releaseHold(tx, unfinished);
  }
  return amountCents > 0 ? addHold(tx, trip, { amountCents, riderPresent }) : null;
}

export async function authorizeExtraHold(context: Context, hold: Payment): Promise<void> {
  const authorization = await authorizePayment(context, hold);
  if (authorization.state !== 'authorized') throw createAuthorizationRefusal(authorization);
}
