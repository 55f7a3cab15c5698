import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import type { SelectQueryBuilder } from 'kysely';
import type { Scope } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';

type TripQuery = SelectQueryBuilder<Tables, 'trips', object>;

/** Returns the trips that `filter` selects, newest first. */
export async function listTripSummaries(
  { db }: Scope,
  filter: (trips: TripQuery) => TripQuery,
): Promise<TripSummary[]> {
  const trips = filter(db.selectFrom('trips').where('awaitsCard', '=', false));
  const rows = await db
    .selectFrom(trips.selectAll('trips').as('trips'))
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .leftJoin('users as rider', 'rider.id', 'trips.riderId')
    .leftJoin('users as driver', 'driver.id', 'trips.driverId')
    .select(({ fn, selectFrom }) => [
      'trips.id',
      'trips.number',
      'trips.bookingId',
      'trips.status',
      'trips.driverId',
      'trips.vehicle',
      'trips.requestedAt',
      'trips.searchEndsAt',
      'trips.waitingSince',
      'trips.arrivedAt',
      'bookings.pickup',
      'bookings.dropoff',
      'bookings.needs',
      'bookings.pickupAt',
      'bookings.waitlistEndsAt',
      'bookings.estimate',
      'driver.name as driverName',
      'driver.phone as driverPhone',
      fn.coalesce('rider.name', 'bookings.guestName').as('riderName'),
      fn.coalesce('rider.phone', 'bookings.guestPhone').as('riderPhone'),
      selectFrom('receipts')
        .select('receipts.totalCents')
        .whereRef('receipts.tripId', '=', 'trips.id')
        .as('totalCents'),
      selectFrom('offers')
        .innerJoin('drivers', 'drivers.userId', 'offers.driverId')
        .select('drivers.cabNumber')
        .whereRef('offers.tripId', '=', 'trips.id')
        .where('offers.outcome', 'is', null)
        .as('offeredCabNumber'),
    ])
    .orderBy('trips.number', 'desc')
    .execute();

  return rows.map(({ driverId, vehicle, ...row }) => ({
    id: row.id,
    number: row.number,
    bookingId: row.bookingId,
    status: row.status,
    rider: row.riderName === null ? null : { name: row.riderName, phone: row.riderPhone },
    driver:
      driverId && vehicle
        ? {
            id: driverId,
            name: row.driverName ?? '',
            phone: row.driverPhone,
            cabNumber: vehicle.cabNumber,
            plate: vehicle.plate,
          }
        : null,
    offeredCabNumber: row.offeredCabNumber,
    pickup: row.pickup,
    dropoff: row.dropoff,
    needs: row.needs,
    pickupAt: row.pickupAt?.toISOString() ?? null,
    requestedAt: row.requestedAt.toISOString(),
    searchEndsAt: row.searchEndsAt.toISOString(),
    waitingSince: row.waitingSince.toISOString(),
    isWaitlisted: row.waitlistEndsAt !== null,
    arrivedAt: row.arrivedAt?.toISOString() ?? null,
    estimateCents: row.estimate?.totalCents ?? null,
    totalCents: row.totalCents,
  }));
}
