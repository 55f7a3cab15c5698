import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { getEtaSeconds } from '@resort-taxi/domain/eta.ts';
import { getFreeCancelDeadline } from '@resort-taxi/domain/reservations/free-cancel.ts';
import { isActive, type TripStatus } from '@resort-taxi/domain/trip.ts';
import type { SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { creditedCents, owingCents, paymentStatus } from '../billing/payment-status.ts';
import type { Scope } from '../platform/context.ts';
import { numberInCursor, toPage } from '../platform/paging.ts';
import type { Tables } from '../platform/tables.ts';
import { positionOf } from '../tracking/position.ts';
import { viewBoarding } from './boarding-status.ts';
import { bookingColumns, maySee, type Viewer } from './trip-record.ts';

type TripQuery = SelectQueryBuilder<Tables, 'trips', object>;

function toIsoString(instant: Date | null): string | null {
  return instant?.toISOString() ?? null;
}

/** The trips that `filter` selects, newest first, as far as the viewer may see them. */
async function viewTrips(
  { db }: Scope,
  viewer: Viewer,
  filter: (trips: TripQuery) => TripQuery,
): Promise<Trip[]> {
  const selectedTrips = filter(
    db.selectFrom('trips').where('awaitsCard', '=', false).orderBy('number', 'desc'),
  );
  const rows = await db
    .selectFrom(selectedTrips.selectAll('trips').as('trips'))
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .leftJoin('drivers', 'drivers.userId', 'trips.driverId')
    .leftJoin('cabPositions', 'cabPositions.driverId', 'trips.driverId')
    .selectAll('trips')
    .select([...bookingColumns, 'verification', 'photoUrl', 'marker', 'heading'])
    .select(({ selectFrom }) => [
      paymentStatus.as('paymentStatus'),
      owingCents.as('owingCents'),
      creditedCents.as('creditedCents'),
      selectFrom('users').select('name').whereRef('users.id', '=', 'trips.riderId').as('riderName'),
      selectFrom('users')
        .select('name')
        .whereRef('users.id', '=', 'trips.driverId')
        .as('driverName'),
      selectFrom('receipts')
        .select('totalCents')
        .whereRef('tripId', '=', 'trips.id')
        .as('totalCents'),
      jsonObjectFrom(
        selectFrom('cards').select(['brand', 'last4']).whereRef('cards.id', '=', 'bookings.cardId'),
      ).as('card'),
    ])
    .orderBy('trips.number', 'desc')
    .execute();

  // Field by field, because this also goes out on the socket, where no schema strips the rest.
  return rows
    .filter((row) => maySee(viewer, row))
    .map((row) => {
      const isDriver = viewer.id === row.driverId;
      const position = isActive(row.status) ? positionOf(row) : null;
      const riderName = row.riderName ?? row.guestName;
      return {
        id: row.id,
        number: row.number,
        version: row.version,
        bookingId: row.bookingId,
        kind: row.kind,
        status: row.status,
        nextTripId: isDriver ? null : row.nextTripId,
        pickup: row.pickup,
        dropoff: row.dropoff,
        estimate: row.estimate,
        tariff: row.tariff,
        capCents: row.capCents,
        needs: row.needs,
        boarding: viewBoarding(viewer, row),
        paymentMethod: row.paymentMethod,
        paymentStatus: row.paymentStatus,
        card: isDriver ? null : row.card,
        totalCents: row.totalCents,
        owingCents: row.owingCents,
        creditedCents: row.creditedCents,
        pickupAt: toIsoString(row.pickupAt),
        requestedAt: row.requestedAt.toISOString(),
        searchEndsAt: row.searchEndsAt.toISOString(),
        waitlistEndsAt: toIsoString(row.waitlistEndsAt),
        acceptedAt: toIsoString(row.acceptedAt),
        freeCancelUntil: toIsoString(getFreeCancelDeadline(row)),
        arrivedAt: toIsoString(row.arrivedAt),
        startedAt: toIsoString(row.startedAt),
        endedAt: toIsoString(row.endedAt),
        cancelledBy: row.cancelledBy,
        cancelReason: row.cancelReason,
        // In a small town a driver who knows the rider's address must not also know their verdict.
        rating: isDriver ? null : row.rating,
        ratingComment: isDriver ? null : row.ratingComment,
        rider: riderName === null ? null : { name: riderName },
        driver: row.vehicle && {
          ...row.vehicle,
          name: row.driverName ?? '',
          verified: row.verification === 'verified',
          photoUrl: row.photoUrl,
          position,
        },
        etaSeconds: getEtaSeconds(row, position),
      };
    });
}

export async function findTripView(
  scope: Scope,
  viewer: Viewer,
  tripId: string,
): Promise<Trip | null> {
  const [trip] = await viewTrips(scope, viewer, (trips) => trips.where('id', '=', tripId));
  return trip ?? null;
}

export async function viewTrip(scope: Scope, viewer: Viewer, tripId: string): Promise<Trip> {
  const trip = await findTripView(scope, viewer, tripId);
  if (!trip) throw new Refusal(generalRefusals.not_found);
  return trip;
}

function filterOwnTrips(trips: TripQuery, viewer: Viewer): TripQuery {
  if (viewer.role === 'driver') return trips.where('driverId', '=', viewer.id);
  const onePerBooking = trips.where('nextTripId', 'is', null);
  return viewer.role === 'rider' ? onePerBooking.where('riderId', '=', viewer.id) : onePerBooking;
}

export async function viewCurrentTrip(scope: Scope, viewer: Viewer): Promise<Trip | null> {
  const [trip] = await viewTrips(scope, viewer, (trips) =>
    filterOwnTrips(trips, viewer).where('endedAt', 'is', null),
  );
  return trip ?? null;
}

export async function listTrips(
  scope: Scope,
  viewer: Viewer,
  { cursor, limit, status }: { cursor?: string; limit: number; status?: TripStatus },
): Promise<Page<Trip>> {
  const found = await viewTrips(scope, viewer, (trips) => {
    let query = filterOwnTrips(trips, viewer).limit(limit + 1);
    if (status) query = query.where('status', '=', status);
    if (cursor) query = query.where('number', '<', numberInCursor(cursor));
    return query;
  });
  return toPage(found, limit, (trip) => trip.number);
}
