import type { DateRange, SeriesQuery } from '@resort-taxi/domain/contract/reports.ts';
import { addSeconds, DAY, townInstant } from '@resort-taxi/domain/time.ts';
import { town } from '@resort-taxi/domain/town.ts';
import { sql, type RawBuilder } from 'kysely';

/** Converts inclusive town dates to the half-open interval [start, end). */
export function getRangeBounds({ from, to }: DateRange): { start: Date; end: Date } {
  return { start: townInstant(from), end: addSeconds(townInstant(to), DAY) };
}

export function isInRange(column: string, range: DateRange): RawBuilder<boolean> {
  const { start, end } = getRangeBounds(range);
  return sql`(${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end})`;
}

function toTownTimestamp(column: string): RawBuilder<unknown> {
  return sql`${sql.ref(column)} at time zone make_interval(hours => ${sql.lit(town.utcOffsetHours)})`;
}

/** The first town date, as YYYY-MM-DD, of the day or month that contains `column`. */
export function truncateToPeriod(
  column: string,
  period: SeriesQuery['period'],
): RawBuilder<string> {
  return sql`date_trunc(${period}, ${toTownTimestamp(column)})::date`;
}

export function extractTownHour(column: string): RawBuilder<number> {
  return sql`date_part('hour', ${toTownTimestamp(column)})::integer`;
}

/** Selects a timestamp as ISO 8601 text, which is much faster in an export than parsing a `Date`. */
export function selectInstant<Value extends string | null = string>(
  column: string | RawBuilder<Date | null>,
): RawBuilder<Value> {
  const timestamp = typeof column === 'string' ? sql.ref(column) : column;
  return sql`to_char((${timestamp}) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
