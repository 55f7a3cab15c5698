import { randomUUID } from 'node:crypto';
import { isSearchRenewable } from '@resort-taxi/domain/dispatch/waitlist.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import { SET_OFF_SECONDS } from '@resort-taxi/domain/trip.ts';
import { raiseAttention } from '../attention/attention.ts';
import { hasAuthorizedHold } from '../billing/payments.ts';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { takeStep } from './change-trip.ts';
import { dropRequest, openTrip } from './open-trip.ts';
import { lockTrip, type TripRecord } from './trip-record.ts';
import { scheduleHoldRelease } from './unused-hold.ts';

/** Runs in the transaction that ends `failedTrip`, so the ride is never without an open trip. */
async function renewSearch(tx: Tx, failedTrip: TripRecord): Promise<void> {
  const { bookingId, riderId, waitingSince, chosenDriverId } = failedTrip;
  const inherited = { bookingId, riderId, waitingSince, chosenDriverId };
  await openTrip(tx, { ...inherited, id: randomUUID(), riderPresent: false });
  if (failedTrip.pickupAt) announce(tx, 'bookings', { role: 'agent' });
}

/** A renewal calls no provider, so a card ride whose hold has expired cannot have one. */
async function canRenewSearch(tx: Tx, trip: TripRecord): Promise<boolean> {
  if (!isSearchRenewable(trip, tx.clock.now())) return false;
  return trip.paymentMethod !== 'card' || hasAuthorizedHold(tx, trip.bookingId);
}

async function endSearch(tx: Tx, trip: TripRecord): Promise<void> {
  if (trip.awaitsCard) return dropRequest(tx, trip);
  await takeStep(tx, trip, 'give_up');
  if (await canRenewSearch(tx, trip)) return renewSearch(tx, trip);
  await scheduleHoldRelease(tx, trip);
  await raiseAttention(tx, 'no_driver', trip.id);
}

/** Takes the steps that time alone brings about. */
export async function passDeadlines(context: Context): Promise<void> {
  const now = context.clock.now();
  const due = await context.db
    .selectFrom('trips')
    .select(['id', 'status'])
    .where('endedAt', 'is', null)
    .where((trip) =>
      trip.or([
        trip('status', '=', 'requested').and('searchEndsAt', '<=', now),
        trip('status', '=', 'accepted').and('acceptedAt', '<=', addSeconds(now, -SET_OFF_SECONDS)),
      ]),
    )
    .execute();

  for (const { id, status } of due) {
    await inTransaction(context, async (tx) => {
      const trip = await lockTrip(tx, id);
      if (trip?.status !== status) return;
      if (trip.acceptedAt)
        await takeStep(tx, trip, 'set_off', { at: addSeconds(trip.acceptedAt, SET_OFF_SECONDS) });
      else if (trip.searchEndsAt <= now) await endSearch(tx, trip);
    }).catch((error: unknown) => {
      // One failing trip must not block the others. The next tick retries it.
      context.log.error({ err: error, tripId: id }, 'Failed to apply a trip deadline');
    });
  }
}
