import {
  GRID_CELLS_PER_DEGREE,
  HISTORY_WEEK_COUNT,
  RECENT_WINDOW_SECONDS,
  type DemandCell,
  type RecentRequest,
} from '@resort-taxi/domain/dispatch/forecast.ts';
import { addSeconds, DAY, HOUR } from '@resort-taxi/domain/time.ts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Scope } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';

/** One row for each unreserved ride, however many searches it took. */
function selectRequests(
  { db }: Scope,
  from: Date,
  to: Date,
): SelectQueryBuilder<Tables, 'trips' | 'bookings', object> {
  return db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .where('requestedAt', '>=', from)
    .where('requestedAt', '<=', to)
    .where('waitingSince', '>=', from)
    .where('nextTripId', 'is', null)
    .where('awaitsCard', '=', false)
    .where('bookings.kind', '!=', 'reservation');
}

export async function readRecentRequests(scope: Scope): Promise<RecentRequest[]> {
  const now = scope.clock.now();
  const rows = await selectRequests(scope, addSeconds(now, -RECENT_WINDOW_SECONDS), now)
    .select(['pickup', 'dropoff', 'needs', 'waitingSince'])
    .execute();
  return rows.map((row) => ({ ...row, waitingSince: row.waitingSince.getTime() }));
}

function roundPickupToGrid(axis: 'lat' | 'lng'): RawBuilder<number> {
  const scale = sql.lit(GRID_CELLS_PER_DEGREE);
  return sql`round((pickup ->> ${sql.lit(axis)})::float8 * ${scale}) / ${scale}`;
}

/** The coming hour's demand, averaged over the past weeks that had any request in that hour. */
export async function readHistoricalDemand(scope: Scope): Promise<DemandCell[]> {
  const weeks: DemandCell[][] = [];
  for (let weeksAgo = 1; weeksAgo <= HISTORY_WEEK_COUNT; weeksAgo++) {
    const from = addSeconds(scope.clock.now(), -weeksAgo * 7 * DAY);
    const cells = await selectRequests(scope, from, addSeconds(from, HOUR))
      .select([
        roundPickupToGrid('lat').as('lat'),
        roundPickupToGrid('lng').as('lng'),
        sql<number>`count(*)::integer`.as('requestsPerHour'),
      ])
      .groupBy(['lat', 'lng'])
      .execute();
    if (cells.length > 0) weeks.push(cells);
  }
  return weeks
    .flat()
    .map((cell) => ({ ...cell, requestsPerHour: cell.requestsPerHour / weeks.length }));
}
