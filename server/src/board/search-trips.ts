import type { TripSearch } from '@resort-taxi/domain/contract/agent-trips.ts';
import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import { sql } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { toPage } from '../platform/paging.ts';
import {
  buildSearchConditions,
  type PersonCondition,
  type SearchConditions,
} from './search-conditions.ts';
import {
  buildFilter,
  buildIndexPredicate,
  buildRowPredicate,
  matchAny,
  selectAndSort,
  selectByPerson,
  selectInIndexOrder,
  type Sql,
} from './search-queries.ts';
import { listTripSummaries } from './trip-summaries.ts';

/** A common name or a hotel's phone fills a page within this many trips. */
export const RECENT_TRIP_COUNT = 10_000;
/** Up to this many users and guest bookings are searched one by one. */
export const MAX_PERSON_LOOKUPS = 200;

/** Returns the highest `limit + 1` numbers of `queries`. Each must end in a descending `order by`. */
async function readNumbers({ db }: Scope, queries: Sql[], limit: number): Promise<number[]> {
  if (queries.length === 0) return [];
  const limitedQueries = queries.map((query) => sql`(${query} limit ${limit + 1})`);
  const { rows } = await sql<{ number: number }>`
    select number from (${sql.join(limitedQueries, sql` union `)}) matches
    order by number desc limit ${limit + 1}
  `.execute(db);
  return rows.map(({ number }) => number);
}

/** Counts the people that `conditions` match, but stops soon after `MAX_PERSON_LOOKUPS`. */
async function countPeople({ db }: Scope, conditions: PersonCondition[]): Promise<number> {
  if (conditions.length === 0) return 0;
  const queries = conditions.map(
    ({ table, match }) => sql`select from ${sql.table(table)} where ${match}`,
  );
  // Materialized, or the limit could make PostgreSQL scan the tables instead of their indexes.
  const { rows } = await sql`
    with people as materialized (${sql.join(queries, sql` union all `)})
    select from people limit ${MAX_PERSON_LOOKUPS + 1}
  `.execute(db);
  return rows.length;
}

async function findPersonTripNumbers(
  scope: Scope,
  conditions: PersonCondition[],
  search: TripSearch,
): Promise<number[]> {
  if ((await countPeople(scope, conditions)) <= MAX_PERSON_LOOKUPS) {
    const queries = conditions.map((condition) => selectByPerson(condition, search));
    return readNumbers(scope, queries, search.limit);
  }

  const newestNumber = sql`(select max(number) from trips where ${buildFilter(search)})`;
  const isRecentMatch = sql`number > ${newestNumber} - ${RECENT_TRIP_COUNT}
    and ${matchAny(conditions.map(buildRowPredicate))}`;
  const recentQuery = selectInIndexOrder(isRecentMatch, search);
  const recentNumbers = await readNumbers(scope, [recentQuery], search.limit);
  // Older trips can be on the page only if the recent ones do not fill it.
  if (recentNumbers.length > search.limit) return recentNumbers;
  const queries = conditions.map((condition) =>
    selectAndSort(buildIndexPredicate(condition), search),
  );
  return readNumbers(scope, queries, search.limit);
}

async function findTripNumbers(
  scope: Scope,
  { personConditions, tripPredicates }: SearchConditions,
  search: TripSearch,
): Promise<number[]> {
  if (search.date) {
    const isMatch = matchAny([...personConditions.map(buildRowPredicate), ...tripPredicates]);
    return readNumbers(scope, [selectAndSort(isMatch, search)], search.limit);
  }

  const tripQueries = tripPredicates.map((predicate) => selectInIndexOrder(predicate, search));
  const numbers = await Promise.all([
    findPersonTripNumbers(scope, personConditions, search),
    readNumbers(scope, tripQueries, search.limit),
  ]);
  return numbers.flat();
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
