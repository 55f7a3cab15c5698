import type { Booking, bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import type { ParsedInput } from '@resort-taxi/domain/contract/route.ts';
import { addSeconds, DAY, townInstant } from '@resort-taxi/domain/time.ts';
import { isOpen } from '@resort-taxi/domain/trip.ts';
import { sql, type Expression } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { formatKeysetCursor, parseKeysetCursor, toPage } from '../platform/paging.ts';
import type { Viewer } from '../trips/trip-record.ts';
import {
  findReservation,
  readReservations,
  requireVisible,
  type Reservation,
  type ReservationFilter,
} from './reservation-record.ts';

/** The trip comes first, because a rider or an agent can search again after the booking closed. */
function getStatus({ outcome, tripStatus }: Reservation): Booking['status'] {
  if (!tripStatus) return outcome ?? 'scheduled';
  if (tripStatus === 'completed') return 'completed';
  return isOpen(tripStatus) ? 'dispatched' : (outcome ?? 'dispatched');
}

export function toBooking(viewer: Viewer, row: Reservation): Booking {
  const { guestName, guestPhone, promisedDriverId, promisedCabNumber } = row;
  return {
    id: row.bookingId,
    status: getStatus(row),
    problem: viewer.role === 'driver' ? null : row.problem,
    tripId: row.tripId,
    tripStatus: row.tripStatus,
    pickupAt: row.dueAt.toISOString(),
    arriveBy: row.arriveBy?.toISOString() ?? null,
    pickup: row.pickup,
    dropoff: row.dropoff,
    estimate: row.estimate,
    paymentMethod: row.paymentMethod,
    // As on an offer, the service animal and the note must not influence whether a driver accepts.
    needs: viewer.role === 'driver' ? { ...row.needs, serviceAnimal: false, note: '' } : row.needs,
    passengerName: row.riderName ?? guestName ?? '',
    passengerPhone: viewer.role === 'agent' ? (row.riderPhone ?? guestPhone) : null,
    guest:
      viewer.role === 'agent' && guestName && guestPhone
        ? { name: guestName, phone: guestPhone, language: row.guestLanguage ?? 'en' }
        : null,
    promisedDriver:
      viewer.role !== 'rider' && promisedDriverId && promisedCabNumber !== null
        ? { id: promisedDriverId, name: row.promisedDriverName ?? '', cabNumber: promisedCabNumber }
        : null,
  };
}

export async function viewBooking(
  scope: Scope,
  viewer: Viewer,
  bookingId: string,
): Promise<Booking> {
  return toBooking(viewer, requireVisible(viewer, await findReservation(scope, bookingId)));
}

function filterAfterCursor(cursor: string): ReservationFilter {
  const { sortKey, rowId } = parseKeysetCursor(cursor);
  return () => sql`(due_at, reservations.booking_id) > (${new Date(sortKey)}, ${rowId})`;
}

/** The SQL counterpart of `foldText`. */
function foldSqlText(value: Expression<string | null>): Expression<string | null> {
  return sql`lower(regexp_replace(normalize(${value}, nfkd), '[\u0300-\u036f]', '', 'g'))`;
}

function filterByPassenger(search: string): ReservationFilter {
  const isPhone = /^[\s()+.-]*\d[\d\s()+.-]*$/.test(search);
  const term = isPhone ? search.replace(/\D/g, '') : search;
  return ({ fn, selectFrom }) => {
    const value = fn.coalesce(
      selectFrom('users')
        .select(isPhone ? 'users.phone as value' : 'users.name as value')
        .whereRef('users.id', '=', 'bookings.riderId'),
      isPhone ? 'guestPhone' : 'guestName',
    );
    return sql`strpos(${foldSqlText(value)}, ${foldSqlText(sql.val(term))}) > 0`;
  };
}

export async function listBookings(
  scope: Scope,
  viewer: Viewer,
  { cursor, limit, date, search }: ParsedInput<typeof bookingRoutes.list>['query'],
): Promise<Page<Booking>> {
  const yesterday = addSeconds(scope.clock.now(), -DAY);
  const filters: ReservationFilter[] = [
    (row) =>
      row('outcome', 'is', null).or(row('outcome', '=', 'missed').and('dueAt', '>', yesterday)),
  ];
  if (viewer.role === 'rider') filters.push((row) => row('bookings.riderId', '=', viewer.id));
  if (viewer.role === 'driver') filters.push((row) => row('promisedDriverId', '=', viewer.id));
  if (viewer.role === 'agent' && search) filters.push(filterByPassenger(search));
  if (cursor) filters.push(filterAfterCursor(cursor));
  if (date) {
    const start = townInstant(date);
    filters.push((row) => row('dueAt', '>=', start).and('dueAt', '<', addSeconds(start, DAY)));
  }

  const rows = await readReservations(
    scope,
    (row) => row.and(filters.map((filter) => filter(row))),
    limit + 1,
  );
  return toPage(
    rows.map((row) => toBooking(viewer, row)),
    limit,
    (booking) => formatKeysetCursor(Date.parse(booking.pickupAt), booking.id),
  );
}
