import type { TripSearch } from '@resort-taxi/domain/contract/agent-trips.ts';
import type { TripSummary } from '@resort-taxi/domain/contract/board.ts';
import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import { addSeconds, DAY, townInstant } from '@resort-taxi/domain/time.ts';
import { sql } from 'kysely';
import type { Context, Scope } from '../platform/context.ts';
import { numberInCursor, toPage } from '../platform/paging.ts';
import { inTransaction } from '../platform/transaction.ts';
import { buildSearchConditions, type SearchCondition } from './search-conditions.ts';
import { listTripSummaries } from './trip-summaries.ts';

/** Returns the highest `limit + 1` trip numbers that match `condition`. */
async function findTripNumbers(
  { db }: Scope,
  condition: SearchCondition,
  { date, cursor, limit }: TripSearch,
): Promise<number[]> {
  // Excluded by number rather than by `awaitsCard`, which allows an index-only scan.
  const hiddenNumbers = db
    .selectFrom('trips')
    .select('number')
    .where('endedAt', 'is', null)
    .where('awaitsCard', '=', true);
  let matches = db
    .selectFrom('trips')
    .select('number')
    .where(condition.predicate)
    .where('number', 'not in', hiddenNumbers);
  if (cursor) matches = matches.where('number', '<', numberInCursor(cursor));
  if (date) {
    const dayStart = townInstant(date);
    matches = matches
      .where('requestedAt', '>=', dayStart)
      .where('requestedAt', '<', addSeconds(dayStart, DAY));
  }
  // A scan by number would also read every trip that is newer than `date`.
  const sortsMatches = condition.sortsMatches ?? date !== undefined;
  const rows = await db
    .with(
      (cte) => (sortsMatches ? cte('matches').materialized() : cte('matches')),
      () => matches,
    )
    .selectFrom('matches')
    .select('number')
    .orderBy('number', 'desc')
    .limit(limit + 1)
    .execute();
  return rows.map(({ number }) => number);
}

/** Runs one indexed query per interpretation of `search.q`, and merges the results. */
export async function searchTrips(
  context: Context,
  search: TripSearch,
): Promise<Page<TripSummary>> {
  const conditions = search.q
    ? buildSearchConditions(search.q, search.field)
    : [{ predicate: sql<boolean>`true` }];
  const matchedNumbers = await inTransaction(context, async (tx) => {
    // Index lookups beat both starting parallel workers and a join that scans a whole index.
    await sql`
      select set_config('max_parallel_workers_per_gather', '0', true),
        set_config('enable_hashjoin', 'off', true), set_config('enable_mergejoin', 'off', true)
    `.execute(tx.db);
    const results: number[] = [];
    for (const condition of conditions) {
      results.push(...(await findTripNumbers(tx, condition, search)));
    }
    return new Set(results);
  });
  const numbers = [...matchedNumbers].sort((a, b) => b - a).slice(0, search.limit + 1);
  const summaries = await listTripSummaries(context, (trips) =>
    trips.where('number', '=', sql<number>`any(${numbers}::bigint[])`),
  );
  return toPage(summaries, search.limit, ({ number }) => number);
}
