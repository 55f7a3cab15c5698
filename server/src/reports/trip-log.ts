import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import type { ListQuery, TripLogRow } from '@resort-taxi/domain/contract/reports.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { numberInCursor, toPage } from '../platform/paging.ts';
import { isInRange } from './town-dates.ts';

const shiftId = sql<number | null>`(
  select shifts.id from shifts
  where shifts.driver_id = trips.driver_id and shifts.started_at <= trips.accepted_at
  order by shifts.started_at desc limit 1
)`;

const hailType = sql<TripLogRow['hailType']>`case
  when bookings.kind = 'hail' then 'street'
  when bookings.rider_id is null then 'phone'
  else 'app'
end`;

/** The first (`asc`) or last (`desc`) fix between Start and End. */
function selectTrackEndpoint(direction: 'asc' | 'desc'): RawBuilder<LatLng | null> {
  return sql`(
    select json_build_object('lat', fixes.lat, 'lng', fixes.lng) from fixes
    where fixes.driver_id = trips.driver_id and fixes.at between trips.started_at and trips.ended_at
    order by fixes.at ${sql.raw(direction)} limit 1
  )`;
}

export async function listTripLog({ db }: Scope, query: ListQuery): Promise<Page<TripLogRow>> {
  let pageQuery = db
    .selectFrom('trips')
    .selectAll()
    .where(isInRange('requestedAt', query))
    .where('awaitsCard', '=', false)
    .orderBy('requestedAt')
    .orderBy('number')
    .limit(query.limit + 1);
  if (query.cursor) {
    const number = numberInCursor(query.cursor);
    const requestedAt = db.selectFrom('trips').select('requestedAt').where('number', '=', number);
    pageQuery = pageQuery
      .where('requestedAt', '>=', requestedAt)
      .where((row) => row('requestedAt', '>', requestedAt).or('number', '>', number));
  }

  const rows = await db
    .selectFrom(pageQuery.as('trips'))
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .leftJoin('receipts', 'receipts.tripId', 'trips.id')
    .select(['trips.id', 'trips.number', 'trips.status', 'trips.cancelledBy'])
    .select(['requestedAt', 'acceptedAt', 'arrivedAt', 'startedAt', 'endedAt', 'acceptedFrom'])
    .select(['bookings.kind', 'bookings.needs', 'bookings.pickup', 'bookings.dropoff'])
    .select(['receipts.distanceKm', 'receipts.seconds', 'receipts.totalCents'])
    .select([
      shiftId.as('shiftId'),
      hailType.as('hailType'),
      sql<string | null>`trips.vehicle ->> 'plate'`.as('plate'),
      selectTrackEndpoint('asc').as('firstFix'),
      selectTrackEndpoint('desc').as('lastFix'),
    ])
    .orderBy('requestedAt')
    .orderBy('trips.number')
    .execute();

  const trips = rows.map((row): TripLogRow => ({
    id: row.id,
    number: row.number,
    shiftId: row.shiftId,
    plate: row.plate,
    kind: row.kind,
    hailType: row.hailType,
    status: row.status,
    cancelledBy: row.cancelledBy,
    passengerCount: row.needs.passengers,
    wheelchair: row.needs.wheelchair,
    serviceAnimal: row.needs.serviceAnimal,
    requestedAt: row.requestedAt.toISOString(),
    acceptedAt: row.acceptedAt?.toISOString() ?? null,
    arrivedAt: row.arrivedAt?.toISOString() ?? null,
    startedAt: row.startedAt?.toISOString() ?? null,
    endedAt: row.endedAt?.toISOString() ?? null,
    requestedPosition: row.pickup,
    acceptedPosition: row.acceptedFrom,
    pickupPosition: row.startedAt ? (row.firstFix ?? row.pickup) : null,
    dropoffPosition: row.status === 'completed' ? (row.lastFix ?? row.dropoff) : null,
    distanceKm: row.distanceKm,
    seconds: row.seconds,
    totalCents: row.totalCents,
  }));
  return toPage(trips, query.limit, ({ number }) => number);
}
