import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import { guest, readBooking } from '../../support/bookings.ts';
import { about } from '../../support/rides.ts';
import { driveTrip, findBookedCab } from '../driver-steps.ts';
import { cancelAsRider, createBooking } from '../rider-steps.ts';
import { pollUntil } from './poll-until.ts';

/** The minimum of 30 minutes, and a margin for retries of the request. */
const RESERVATION_LEAD_SECONDS = 35 * MINUTE;

const reserveRide = (ride) =>
  createBooking(ride, ride.rider, { leadSeconds: RESERVATION_LEAD_SECONDS });

async function completeBooking(ride, booking) {
  await driveTrip(ride, await findBookedCab(ride));
  ride.journal.expectRow('reservations', { bookingId: booking.id, outcome: 'completed' });
}

export async function completeReservation(ride) {
  await completeBooking(ride, await reserveRide(ride));
}

export async function completePhoneBooking(ride) {
  await completeBooking(
    ride,
    await createBooking(ride, ride.agent, { leadSeconds: MINUTE, guest }),
  );
}

export async function payDeclinedReservationInCash(ride) {
  const booking = await reserveRide(ride);
  const readCurrent = () => readBooking(ride.rider, booking);
  await pollUntil(ride, readCurrent, ({ problem }) => problem === 'card_declined');
  await ride.rider.call(bookingRoutes.retryPayment, about(booking, { paymentMethod: 'driver' }));
  await completeBooking(ride, booking);
}

export async function cancelReservation(ride) {
  const booking = await reserveRide(ride);
  const { trip } = await findBookedCab(ride);
  await ride.clock.sleep(ride.random.integer(0, 5 * MINUTE));
  await cancelAsRider(ride, trip);
  ride.journal.expectRow('reservations', { bookingId: booking.id, outcome: 'cancelled' });
}
