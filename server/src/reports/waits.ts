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
  const [totals, ...periods] = await db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .select(({ fn }) => [
      truncateToPeriod('trips.requestedAt', query.period).as('date'),
      fn.countAll<number>().as('pickupCount'),
      selectWaitPercentile(0.5).as('medianSeconds'),
      selectWaitPercentile(0.9).as('p90Seconds'),
      selectWaitPercentile(1).as('maxSeconds'),
    ])
    .where(isInRange('trips.requestedAt', query))
    .where('trips.arrivedAt', 'is not', null)
    .where('bookings.kind', '=', 'immediate')
    .groupBy(sql`rollup (date)`)
    .orderBy('date', (order) => order.asc().nullsFirst())
    .execute();
  // The rollup adds the totals as a row with a null date, even for an empty range.
  if (!totals) throw new Error('The wait query returned no totals row');
  return { totals, periods };
}
