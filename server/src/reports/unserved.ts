import type { DateRange, HourlyRequests } from '@resort-taxi/domain/contract/reports.ts';
import type { Scope } from '../platform/context.ts';
import type { CsvColumn } from './csv.ts';
import { extractTownHour, isInRange } from './town-dates.ts';

const HOURS_PER_DAY = 24;
const zeroCounts = {
  requestCount: 0,
  noDriverCount: 0,
  abandonedCount: 0,
  companyCancelledCount: 0,
};

export const unservedColumns: CsvColumn<HourlyRequests>[] = [
  { header: 'hour', getValue: (row) => row.hour },
  { header: 'requests', getValue: (row) => row.requestCount },
  { header: 'no_driver', getValue: (row) => row.noDriverCount },
  { header: 'cancelled_while_searching', getValue: (row) => row.abandonedCount },
  { header: 'cancelled_by_company', getValue: (row) => row.companyCancelledCount },
];

/** Counts each booking once, by the outcome of its last trip. Returns all 24 hours. */
export async function listHourlyRequests(
  { db }: Scope,
  range: DateRange,
): Promise<HourlyRequests[]> {
  const count = db.fn.countAll<number>();
  const rows = await db
    .selectFrom('trips')
    .select([
      extractTownHour('requestedAt').as('hour'),
      count.as('requestCount'),
      count.filterWhere('trips.status', '=', 'no_driver').as('noDriverCount'),
      count
        .filterWhere('trips.cancelledBy', '=', 'rider')
        .filterWhere('trips.acceptedAt', 'is', null)
        .as('abandonedCount'),
      count.filterWhere('trips.cancelledBy', '!=', 'rider').as('companyCancelledCount'),
    ])
    .where(isInRange('requestedAt', range))
    .where('awaitsCard', '=', false)
    .where('nextTripId', 'is', null)
    // A trip cancelled after its start is a voided street hail, which nobody requested.
    .where((row) => row('trips.status', '!=', 'cancelled').or('startedAt', 'is', null))
    .groupBy('hour')
    .execute();
  return Array.from(
    { length: HOURS_PER_DAY },
    (_, hour) => rows.find((row) => row.hour === hour) ?? { hour, ...zeroCounts },
  );
}
