import { randomUUID } from 'node:crypto';
import { bookingRefusals } from '@resort-taxi/domain/contract/bookings.ts';
import { cardRefusals } from '@resort-taxi/domain/contract/cards.ts';
import type { PaymentMethod } from '@resort-taxi/domain/contract/config.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { tripRefusals } from '@resort-taxi/domain/contract/trips.ts';
import { isOpen } from '@resort-taxi/domain/trip.ts';
import { recordAction } from '../audit/record-action.ts';
import { chooseCard } from '../billing/cards.ts';
import { lockOpenHolds } from '../billing/payments.ts';
import { readConfig } from '../config/read-config.ts';
import type { Context } from '../platform/context.ts';
import type { Kind } from '../platform/kind.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { claimRiderSlot, openTrip } from '../trips/open-trip.ts';
import { secureCard } from '../trips/secure-card.ts';
import { findTrip, type TripRecord, type Viewer } from '../trips/trip-record.ts';
import {
  announceBookings,
  dropPendingTrip,
  lockReservation,
  requireVisible,
  updateBookingRow,
  type Reservation,
} from './reservation-record.ts';

export const secureReservedCardJob: Kind<{ tripId: string }> = { name: 'secure_reserved_card' };

/** Opens the locked reservation's next trip. A new hold goes on the rider's current default card. */
export async function openReservedTrip(
  tx: Tx,
  { bookingId, riderId, tripId, promisedDriverId }: Reservation,
  { riderPresent }: { riderPresent: boolean },
): Promise<TripRecord> {
  const id = randomUUID();
  const previousTrip = tripId ? await findTrip(tx, tripId) : undefined;
  if (riderId) await claimRiderSlot(tx, riderId, id);
  const holds = await lockOpenHolds(tx, bookingId);
  if (holds.length === 0) await updateBookingRow(tx, bookingId, { cardId: null });
  announceBookings(tx, riderId, promisedDriverId);
  return openTrip(tx, {
    id,
    bookingId,
    riderId,
    riderPresent,
    waitingSince: previousTrip?.waitingSince,
    chosenDriverId: previousTrip?.chosenDriverId ?? promisedDriverId,
  });
}

export async function secureReservedCard(
  context: Context,
  { tripId }: { tripId: string },
): Promise<void> {
  const trip = await findTrip(context, tripId);
  if (!trip) return;
  try {
    await secureCard(context, trip);
  } catch (error) {
    // A definite answer is stored on the payment, where `planStep` finds it. Anything else is retried.
    const definiteRefusals = [cardRefusals.card_declined, cardRefusals.authentication_required];
    if (!(error instanceof Refusal && definiteRefusals.includes(error.kind))) throw error;
  }
}

/** The trip that awaits the rider's default card, as it does during a 3-D Secure challenge. */
async function findResumableTrip(
  tx: Tx,
  { pendingTripId, riderId, cardId }: Reservation,
): Promise<TripRecord | undefined> {
  if (!pendingTripId || !riderId || (await chooseCard(tx, riderId)) !== cardId) return undefined;
  return findTrip(tx, pendingTripId);
}

/** Dispatches a reservation whose card failed. It refuses as a ride request does, and is safe to repeat. */
export async function retryPayment(
  context: Context,
  caller: Viewer,
  bookingId: string,
  { paymentMethod }: { paymentMethod: PaymentMethod },
): Promise<void> {
  const { paymentMethods } = await readConfig(context);
  const trip = await inTransaction(context, async (tx) => {
    const reservation = requireVisible(caller, await lockReservation(tx, bookingId));
    if (reservation.tripStatus && isOpen(reservation.tripStatus)) return undefined;
    if (reservation.outcome) throw new Refusal(bookingRefusals.booking_closed);
    if (reservation.problem !== 'card_declined') throw new Refusal(tripRefusals.step_not_allowed);
    if (!paymentMethods.includes(paymentMethod)) throw new Refusal(cardRefusals.payment_method_off);
    if (caller.role === 'agent')
      await recordAction(tx, caller, { action: 'retry_booking_payment', subjectId: bookingId });

    const resumableTrip = paymentMethod === 'card' && (await findResumableTrip(tx, reservation));
    if (resumableTrip) return resumableTrip;
    await dropPendingTrip(tx, reservation);
    await updateBookingRow(tx, bookingId, { paymentMethod });
    return openReservedTrip(tx, reservation, { riderPresent: caller.role === 'rider' });
  });
  if (trip) await secureCard(context, trip);
}
