import type { TripSearch } from '@resort-taxi/domain/contract/agent-trips.ts';
import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import { addSeconds, DAY, townInstant } from '@resort-taxi/domain/time.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { numberInCursor, toPage } from '../platform/paging.ts';
import { buildSearchConditions, type SearchCondition } from './search-conditions.ts';
import { listTripSummaries } from './trip-summaries.ts';

/** The filters test only `number`, so that a condition's index answers without reading any trip. */
function buildFilters({ date, cursor }: TripSearch): RawBuilder<unknown>[] {
  const filters = [sql`number not in (select number from hidden_trips)`];
  if (cursor) filters.push(sql`number < ${numberInCursor(cursor)}`);
  if (date) {
    filters.push(
      sql`number >= (select min(number) from day_trips)`,
      sql`number <= (select max(number) from day_trips)`,
      // `is true` makes it a hash lookup for each match, rather than a join to plan.
      sql`(number in (select number from day_trips)) is true`,
    );
  }
  return filters;
}

function buildCommonTables({ date }: TripSearch): RawBuilder<unknown>[] {
  const tables = [
    sql`hidden_trips as (select number from trips where ended_at is null and awaits_card)`,
  ];
  if (date) {
    const dayStart = townInstant(date);
    tables.push(sql`day_trips as materialized (
      select number from trips
      where requested_at >= ${dayStart} and requested_at < ${addSeconds(dayStart, DAY)}
    )`);
  }
  return tables;
}

/** Selects the highest `limit + 1` trip numbers that match any condition, with an index scan each. */
function selectTripNumbers(conditions: SearchCondition[], search: TripSearch): RawBuilder<number> {
  const filters = sql.join(buildFilters(search), sql` and `);
  const rowLimit = search.limit + 1;
  const scans = conditions.map(({ predicate, sortsMatches }) => {
    // No index supplies the order of an expression.
    const sortKey = sortsMatches ? sql`number + 0` : sql`number`;
    return sql`(
      select number from trips where ${predicate} and ${filters}
      order by ${sortKey} desc limit ${rowLimit}
    )`;
  });
  return sql`
    with ${sql.join(buildCommonTables(search))}
    select number from (${sql.join(scans, sql` union `)}) matches
    order by number desc limit ${rowLimit}
  `;
}

/** Finds the trips that match any interpretation of `search.q`, newest first. */
export async function searchTrips(scope: Scope, search: TripSearch): Promise<Page<TripSummary>> {
  const conditions = search.q
    ? buildSearchConditions(search.q, search.field)
    : [{ predicate: sql<boolean>`true` }];
  if (conditions.length === 0) return { items: [], next: null };

  const summaries = await listTripSummaries(scope, (trips) =>
    trips.where('number', '=', sql<number>`any(array(${selectTripNumbers(conditions, search)}))`),
  );
  return toPage(summaries, search.limit, ({ number }) => number);
}
