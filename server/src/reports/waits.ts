import type { SeriesQuery, WaitReport } from '@resort-taxi/domain/contract/reports.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '../platform/context.ts';
import type { CsvColumn } from './csv.ts';
import { isInRange, truncateToPeriod } from './town-dates.ts';

export const waitColumns: CsvColumn<WaitReport['periods'][number]>[] = [
  { header: 'date', getValue: (row) => row.date },
  { header: 'pickups', getValue: (row) => row.pickupCount },
  { header: 'median_wait_seconds', getValue: (row) => row.medianSeconds },
  { header: 'p90_wait_seconds', getValue: (row) => row.p90Seconds },
  { header: 'max_wait_seconds', getValue: (row) => row.maxSeconds },
];

/** Measured from `waiting_since`, so a continued search counts from the first request. */
function selectWaitPercentile(fraction: number): RawBuilder<number | null> {
  return sql`percentile_disc(${sql.lit(fraction)}) within group (
    order by date_part('epoch', trips.arrived_at - trips.waiting_since)::integer
  )`;
}

export async function readWaits({ db }: Scope, query: SeriesQuery): Promise<WaitReport> {
  const statistics = db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .select(({ fn }) => [
      fn.countAll<number>().as('pickupCount'),
      selectWaitPercentile(0.5).as('medianSeconds'),
      selectWaitPercentile(0.9).as('p90Seconds'),
      selectWaitPercentile(1).as('maxSeconds'),
    ])
    .where(isInRange('trips.requestedAt', query))
    .where('trips.arrivedAt', 'is not', null)
    .where('bookings.kind', '=', 'immediate');
  const [totals, periods] = await Promise.all([
    statistics.executeTakeFirstOrThrow(),
    statistics
      .select(truncateToPeriod('trips.requestedAt', query.period).as('date'))
      .groupBy('date')
      .orderBy('date')
      .execute(),
  ]);
  return { totals, periods };
}
