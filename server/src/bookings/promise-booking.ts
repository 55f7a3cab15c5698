import { bookingRefusals } from '@resort-taxi/domain/contract/bookings.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Vehicle } from '@resort-taxi/domain/contract/trip.ts';
import { cabFits, type Needs } from '@resort-taxi/domain/needs.ts';
import { isActive } from '@resort-taxi/domain/trip.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Context, Scope } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { amendTrip } from '../trips/change-trip.ts';
import { findTrip, type Viewer } from '../trips/trip-record.ts';
import { notifyDriver } from './notifications.ts';
import {
  assertUndispatched,
  lockReservation,
  readReservations,
  requireVisible,
  updateReservation,
  type Reservation,
} from './reservation-record.ts';

export async function listFittingDrivers(
  { db }: Scope,
  needs: Needs,
): Promise<(Vehicle & { id: string; name: string })[]> {
  const drivers = await db
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'drivers.userId')
    .selectAll('drivers')
    .select(['users.id', 'users.name'])
    .where('verification', '=', 'verified')
    .orderBy('cabNumber')
    .execute();
  return drivers.filter((cab) => cabFits(cab, needs));
}

export async function setPromisedDriver(
  tx: Tx,
  reservation: Reservation,
  promisedDriverId: string | null,
): Promise<void> {
  if (promisedDriverId === reservation.promisedDriverId) return;
  await updateReservation(tx, reservation, { promisedDriverId });
  await notifyDriver(tx, reservation, 'withdrawn');
  await notifyDriver(tx, { ...reservation, promisedDriverId }, 'promised');
}

/** A promise lets its driver read the passenger's name, address and pick-up time. */
export async function withdrawPromises(tx: Tx, driverId: string): Promise<void> {
  const openReservations = await readReservations(tx, (row) =>
    row('promisedDriverId', '=', driverId).and('outcome', 'is', null),
  );
  for (const { bookingId } of openReservations) {
    const reservation = await lockReservation(tx, bookingId);
    const isAwaitingDriver = !reservation?.tripStatus || !isActive(reservation.tripStatus);
    if (reservation?.promisedDriverId === driverId && isAwaitingDriver)
      await setPromisedDriver(tx, reservation, null);
  }
}

export function promiseBooking(
  context: Context,
  agent: Viewer,
  bookingId: string,
  { driverId }: { driverId: string | null },
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const reservation = requireVisible(agent, await lockReservation(tx, bookingId));
    if (driverId === reservation.promisedDriverId) return;
    const fittingDrivers = await listFittingDrivers(tx, reservation.needs);
    if (driverId && !fittingDrivers.some(({ id }) => id === driverId))
      throw new Refusal(bookingRefusals.driver_does_not_fit);

    const trip = reservation.tripId ? await findTrip(tx, reservation.tripId) : undefined;
    if (trip?.status === 'requested') await amendTrip(tx, trip, { chosenDriverId: driverId });
    else assertUndispatched(reservation);

    await setPromisedDriver(tx, reservation, driverId);
    const action = driverId ? 'promise_booking' : 'withdraw_promise';
    await recordAction(tx, agent, { action, subjectId: bookingId });
  });
}
