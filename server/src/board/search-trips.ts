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
/** Up to this many users and guest bookings are searched one by one. */
export const MAX_PERSON_LOOKUPS = 200;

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

/** Tests one trip at a time, so its cost does not grow with the person's history. */
function buildRowPredicate({ column, table, match }: PersonCondition): Sql {
  return sql`exists (select from ${sql.table(table)} where id = ${sql.ref(column)} and ${match})`;
}

/** Finds all of the person's trips in one scan of the column's index. */
function buildIndexPredicate({ column, table, match }: PersonCondition): Sql {
  return sql`${sql.ref(column)} = any(array(select id from ${sql.table(table)} where ${match}))`;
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

function selectInIndexOrder(predicate: Sql, search: TripSearch): Sql {
  return sql`select number from trips where ${predicate} and ${buildFilter(search)} order by number desc`;
}

/** Without `+ 0`, PostgreSQL could scan every trip by number and never find a match. */
function selectAndSort(predicate: Sql, search: TripSearch): Sql {
  return sql`select number from trips where ${predicate} and ${buildFilter(search)} order by number + 0 desc`;
}

/** Reads one page for each matching person, so its cost does not grow with their history. */
function selectByPerson({ column, table, match }: PersonCondition, search: TripSearch): Sql {
  // With `=`, PostgreSQL could scan every trip by number instead of using the column's index.
  return sql`
    select number from (select id from ${sql.table(table)} where ${match}) person, lateral (
      select number from trips
      where ${sql.ref(column)} between person.id and person.id and ${buildFilter(search)}
      order by ${sql.ref(column)} desc, number desc limit ${search.limit + 1}
    ) person_trips
    order by number desc
  `;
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
