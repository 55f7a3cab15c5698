import { randomUUID } from 'node:crypto';
import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import { saveCard } from '../support/billing.ts';
import { about } from '../support/rides.ts';

const CANCEL_FEE_TOTAL_CENTS = 525;

export async function setDefaultCard({ rider }, card) {
  if (rider.defaultCard !== card) await saveCard(rider, card);
  rider.defaultCard = card;
}

/** Repeats `sendRequest` after each 3-D Secure challenge, which the rider passes. */
export async function passChallenges(ride, sendRequest) {
  try {
    return await sendRequest();
  } catch (error) {
    if (error.code !== 'authentication_required') throw error;
    ride.payments.standIn.authenticate(error.clientSecret);
    return passChallenges(ride, sendRequest);
  }
}

export function sendTripRequest({ rider, pickup, dropoff, paymentMethod }, details) {
  return rider.call(tripRoutes.request, { body: { pickup, dropoff, paymentMethod, ...details } });
}

export async function requestTrip(ride, details = {}) {
  const id = randomUUID();
  const trip = await passChallenges(ride, () => sendTripRequest(ride, { id, ...details }));
  ride.journal.expectRow('trips', { id, riderId: ride.rider.id, awaitsCard: false });
  return trip;
}

export async function searchAgain(ride, endedTrip, { joinWaitlist = false } = {}) {
  const id = randomUUID();
  const trip = await passChallenges(ride, () =>
    ride.rider.call(tripRoutes.searchAgain, about(endedTrip, { id, joinWaitlist })),
  );
  ride.journal.expectRow('trips', { id: endedTrip.id, nextTripId: id });
  return trip;
}

export async function createBooking(ride, user, { leadSeconds, guest }) {
  const { pickup, dropoff, paymentMethod, clock, journal } = ride;
  const pickupAt = addSeconds(clock.now(), leadSeconds);
  const booking = await user.call(bookingRoutes.create, {
    body: { id: randomUUID(), pickup, dropoff, paymentMethod, pickupAt, guest },
  });
  journal.expectRow('reservations', { bookingId: booking.id, dueAt: pickupAt });
  return booking;
}

/** A cancel counts when it arrives, so the expected fee follows from the time in the response. */
export async function cancelAsRider({ rider, journal }, trip) {
  const cancelled = await rider.call(tripRoutes.cancel, about(trip));
  const { id, endedAt, freeCancelUntil, totalCents } = cancelled;
  // The search was renewed first, and the cancel applied to the renewal.
  if (cancelled.nextTripId) return;

  journal.expectRow('trips', { id, status: 'cancelled', cancelledBy: 'rider' });
  const isLate = freeCancelUntil !== null && endedAt > freeCancelUntil;
  if (isLate) journal.expectRow('receipts', { tripId: id, totalCents: CANCEL_FEE_TOTAL_CENTS });
  else if (totalCents !== null) journal.addViolation('no fee for a free cancel', { id });
}
