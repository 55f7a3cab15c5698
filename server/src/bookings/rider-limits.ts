import { bookingRefusals, MAX_OPEN_RESERVATIONS } from '@resort-taxi/domain/contract/bookings.ts';
import { fleetRefusals } from '@resort-taxi/domain/contract/fleet.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Tx } from '../platform/transaction.ts';
import { lockRider } from '../trips/open-trip.ts';
import { lockOpenTrip } from '../trips/trip-record.ts';
import { readReservations } from './reservation-record.ts';

/** Holds the rider's lock until the commit, so the count cannot rise meanwhile. */
async function countOpenReservations(tx: Tx, riderId: string): Promise<number> {
  await lockRider(tx, riderId);
  const reservations = await readReservations(tx, (row) =>
    row('bookings.riderId', '=', riderId).and('outcome', 'is', null),
  );
  return reservations.length;
}

export async function assertBelowLimit(tx: Tx, riderId: string): Promise<void> {
  if ((await countOpenReservations(tx, riderId)) >= MAX_OPEN_RESERVATIONS)
    throw new Refusal(bookingRefusals.too_many_reservations);
}

/** Guards a role change: a driver or an agent could not follow their own trip or reservation. */
export async function assertNoOpenRide(tx: Tx, riderId: string): Promise<void> {
  await lockRider(tx, riderId);
  if (await lockOpenTrip(tx, 'riderId', riderId)) throw new Refusal(fleetRefusals.rider_on_trip);
  if ((await countOpenReservations(tx, riderId)) > 0)
    throw new Refusal(bookingRefusals.rider_has_reservation);
}
