import type { TripSearch } from '@resort-taxi/domain/contract/agent-trips.ts';
import { sql, type RawBuilder } from 'kysely';
import { numberInCursor } from '../platform/paging.ts';
import { isInRange } from '../reports/town-dates.ts';
import type { PersonCondition } from './search-conditions.ts';

export type Sql = RawBuilder<unknown>;

export function buildFilter({ cursor, date }: TripSearch): Sql {
  // Excluded by number rather than by `awaits_card`, which allows an index-only scan.
  const filters = [
    sql`number not in (select number from trips where ended_at is null and awaits_card)`,
  ];
  if (cursor) filters.push(sql`number < ${numberInCursor(cursor)}`);
  if (date) filters.push(isInRange('requestedAt', { from: date, to: date }));
  return sql.join(filters, sql` and `);
}

export function matchAny(predicates: Sql[]): Sql {
  return sql`(${sql.join([sql`false`, ...predicates], sql` or `)})`;
}

/** Tests one trip at a time, so its cost does not grow with the person's history. */
export function buildRowPredicate({ column, table, match }: PersonCondition): Sql {
  return sql`exists (select from ${sql.table(table)} where id = ${sql.ref(column)} and ${match})`;
}

/** Finds all of the person's trips in one scan of the column's index. */
export function buildIndexPredicate({ column, table, match }: PersonCondition): Sql {
  return sql`${sql.ref(column)} = any(array(select id from ${sql.table(table)} where ${match}))`;
}

export function selectInIndexOrder(predicate: Sql, search: TripSearch): Sql {
  return sql`select number from trips where ${predicate} and ${buildFilter(search)} order by number desc`;
}

/** Without `+ 0`, PostgreSQL could scan every trip by number and never find a match. */
export function selectAndSort(predicate: Sql, search: TripSearch): Sql {
  return sql`select number from trips where ${predicate} and ${buildFilter(search)} order by number + 0 desc`;
}

/** Reads one page for each matching person, so its cost does not grow with their history. */
export function selectByPerson({ column, table, match }: PersonCondition, search: TripSearch): Sql {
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
