import { sql } from 'kysely';
import { expect } from 'vitest';

async function countBlockedQueries({ db }) {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(db);
  return rows.length;
}

export async function waitForBlockedQuery(world) {
  await expect.poll(() => countBlockedQueries(world)).toBeGreaterThan(0);
}
