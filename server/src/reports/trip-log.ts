import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import type { ListQuery, TripLogRow } from '@resort-taxi/domain/contract/reports.ts';
import { erasedPlace } from '@resort-taxi/domain/erasure.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { numberInCursor, toPage } from '../platform/paging.ts';
import { isInRange, selectInstant } from './town-dates.ts';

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

const isFixOfRide = sql`fixes.driver_id = trips.driver_id
  and fixes.at between trips.started_at and trips.ended_at`;

/** The first (`asc`) or last (`desc`) fix between Start and End. */
function selectTrackEndpoint(direction: 'asc' | 'desc'): RawBuilder<LatLng> {
  return sql`(
    select fixes.lat, fixes.lng from fixes
    where ${isFixOfRide}
    order by fixes.at ${sql.raw(direction)} limit 1
  )`;
}

/** Null for an erased stop, whose coordinates are a placeholder. */
function selectBookedStop(stop: 'pickup' | 'dropoff'): RawBuilder<LatLng | null> {
  return sql`nullif(${sql.ref(`bookings.${stop}`)}, ${JSON.stringify(erasedPlace)}::jsonb)`;
}

const pickupPosition = sql<LatLng | null>`case when trips.started_at is not null
  then coalesce(to_json(first_fix), ${selectBookedStop('pickup')}::json)
end`;

const dropoffPosition = sql<LatLng | null>`case when trips.status = 'completed'
  then coalesce(to_json(last_fix), ${selectBookedStop('dropoff')}::json)
end`;

/** About 30 m of latitude and 20 m of longitude: more than the GPS noise of a parked cab. */
const STOP_RADIUS_DEGREES = 0.0003;

/** The first fix of the cab's final stop, or the time of End if the trip has no track. */
const dropoffArrivedAt = sql<Date | null>`case when trips.status = 'completed' then coalesce(
  (
    select min(fixes.at) from fixes
    where ${isFixOfRide} and fixes.at > (
      select fixes.at from fixes
      where ${isFixOfRide}
        and point(fixes.lng, fixes.lat) <-> point(last_fix.lng, last_fix.lat) > ${STOP_RADIUS_DEGREES}
      order by fixes.at desc limit 1
    )
  ),
  trips.ended_at
) end`;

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
    .leftJoinLateral(selectTrackEndpoint('asc').as('firstFix'), (join) => join.onTrue())
    .leftJoinLateral(selectTrackEndpoint('desc').as('lastFix'), (join) => join.onTrue())
    .select(['trips.id', 'trips.number', 'trips.status', 'trips.cancelledBy', 'bookings.kind'])
    .select([
      selectBookedStop('pickup').as('requestedPosition'),
      'trips.acceptedFrom as acceptedPosition',
    ])
    .select(['receipts.distanceKm', 'receipts.seconds', 'receipts.totalCents'])
    .select([
      shiftId.as('shiftId'),
      hailType.as('hailType'),
      sql<string | null>`trips.vehicle ->> 'plate'`.as('plate'),
      sql<number>`(bookings.needs -> 'passengers')::integer`.as('passengerCount'),
      sql<boolean>`(bookings.needs -> 'wheelchair')::boolean`.as('wheelchair'),
      sql<boolean>`(bookings.needs -> 'serviceAnimal')::boolean`.as('serviceAnimal'),
      selectInstant('trips.requestedAt').as('requestedAt'),
      selectInstant<string | null>('trips.acceptedAt').as('acceptedAt'),
      selectInstant<string | null>('trips.arrivedAt').as('arrivedAt'),
      selectInstant<string | null>('trips.startedAt').as('startedAt'),
      selectInstant<string | null>('trips.endedAt').as('endedAt'),
      selectInstant<string | null>(dropoffArrivedAt).as('dropoffArrivedAt'),
      pickupPosition.as('pickupPosition'),
      dropoffPosition.as('dropoffPosition'),
    ])
    .orderBy('trips.requestedAt')
    .orderBy('trips.number')
    .execute();
  return toPage(rows, query.limit, ({ number }) => number);
}
