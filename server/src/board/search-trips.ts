import type { TripSearch } from '@resort-taxi/domain/contract/agent-trips.ts';
import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { numberInCursor, toPage } from '../platform/paging.ts';
import { isInRange } from '../reports/town-dates.ts';
import {
  buildSearchConditions,
  type PersonCondition,
  type SearchConditions,
} from './search-conditions.ts';
import { listTripSummaries } from './trip-summaries.ts';

/** A common name or a hotel's phone fills a page within this many trips. */
export const RECENT_TRIP_COUNT = 10_000;

type Sql = RawBuilder<unknown>;

function buildFilter({ cursor, date }: TripSearch): Sql {
  // Excluded by number rather than by `awaits_card`, which allows an index-only scan.
  const filters = [
    sql`number not in (select number from trips where ended_at is null and awaits_card)`,
  ];
  if (cursor) filters.push(sql`number < ${numberInCursor(cursor)}`);
  if (date) filters.push(isInRange('requestedAt', { from: date, to: date }));
  return sql.join(filters, sql` and `);
}

function matchAny(predicates: Sql[]): Sql {
  return sql`(${sql.join([sql`false`, ...predicates], sql` or `)})`;
}

/** Returns the highest `limit + 1` trip numbers that any of `queries` selects. */
async function readNumbers({ db }: Scope, queries: Sql[], limit: number): Promise<number[]> {
  if (queries.length === 0) return [];
  const limitedQueries = queries.map((query) => sql`(${query} limit ${limit + 1})`);
  const { rows } = await sql<{ number: number }>`
    select number from (${sql.join(limitedQueries, sql` union `)}) matches
    order by number desc limit ${limit + 1}
  `.execute(db);
  return rows.map(({ number }) => number);
}

/** Tests one trip at a time, so its cost does not grow with the person's history. */
function buildRowPredicate({ column, table, match }: PersonCondition): Sql {
  return sql`exists (select from ${sql.table(table)} where id = ${sql.ref(column)} and ${match})`;
}

/** Finds all of the person's trips in one scan of the column's index. */
function buildIndexPredicate({ column, table, match }: PersonCondition): Sql {
  return sql`${sql.ref(column)} = any(array(select id from ${sql.table(table)} where ${match}))`;
}

async function findTripNumbers(
  scope: Scope,
  { personConditions, tripPredicates }: SearchConditions,
  search: TripSearch,
): Promise<number[]> {
  const filter = buildFilter(search);
  const selectInIndexOrder = (predicate: Sql): Sql =>
    sql`select number from trips where ${predicate} and ${filter} order by number desc`;
  // Without `+ 0`, PostgreSQL could scan every trip by number and never find a match.
  const selectAndSort = (predicate: Sql): Sql =>
    sql`select number from trips where ${predicate} and ${filter} order by number + 0 desc`;
  const rowPredicates = personConditions.map(buildRowPredicate);

  if (search.date) {
    const dayQuery = selectAndSort(matchAny([...rowPredicates, ...tripPredicates]));
    return readNumbers(scope, [dayQuery], search.limit);
  }

  const isRecent = sql`number > (select max(number) from trips where ${filter}) - ${RECENT_TRIP_COUNT}`;
  const recentQuery = selectInIndexOrder(sql`${isRecent} and ${matchAny(rowPredicates)}`);
  let personNumbers = await readNumbers(scope, [recentQuery], search.limit);
  // Older trips can be on the page only if the recent ones do not fill it.
  if (personNumbers.length <= search.limit) {
    const personQueries = personConditions.map(buildIndexPredicate).map(selectAndSort);
    personNumbers = await readNumbers(scope, personQueries, search.limit);
  }
  const tripQueries = tripPredicates.map(selectInIndexOrder);
  return [...personNumbers, ...(await readNumbers(scope, tripQueries, search.limit))];
}

/** Finds the trips that match any interpretation of `search.q`, newest first. */
export async function searchTrips(scope: Scope, search: TripSearch): Promise<Page<TripSummary>> {
  const conditions = search.q
    ? buildSearchConditions(search.q, search.field)
    : { personConditions: [], tripPredicates: [sql`true`] };
  const numbers = await findTripNumbers(scope, conditions, search);
  const summaries = await listTripSummaries(scope, (trips) =>
    trips.where('number', '=', sql<number>`any(${numbers}::bigint[])`),
  );
  return toPage(summaries, search.limit, ({ number }) => number);
}
