import { createPool, createQueryBuilder } from '@resort-taxi/server/platform/database.ts';
import { createLog } from '@resort-taxi/server/platform/log.ts';
import { createDatabase } from './database.ts';
import { hasSameSchema, restoreSnapshot, takeSnapshot } from './database-snapshot.ts';

const idleEntries = [];

async function createEntry() {
  const { url } = await createDatabase();
  // Reused between tests, because a new connection must load PostgreSQL's catalogs again.
  const pool = createPool({ connectionString: url, allowExitOnIdle: true }, createLog('silent'));
  return { url, pool, snapshot: await takeSnapshot(pool) };
}

async function releaseEntry(entry) {
  if (!(await hasSameSchema(entry.pool, entry.snapshot))) return entry.pool.end();
  await restoreSnapshot(entry.pool, entry.snapshot);
  idleEntries.push(entry);
}

async function waitUntilIdle(pool) {
  while (pool.idleCount < pool.totalCount) {
    await new Promise((resolve) => pool.once('release', resolve));
  }
}

/**
 * Returns a database in its just-migrated state, for the caller alone until `release`. Restoring a
 * used one is much cheaper than creating and dropping one. The run's teardown drops them all.
 */
export async function acquireDatabase() {
  const hasTeardown = Boolean(process.env.TEST_TEMPLATE_DATABASE);
  if (!hasTeardown) {
    const { url, drop } = await createDatabase();
    return { url, release: drop };
  }
  const entry = idleEntries.pop() ?? (await createEntry());
  let released;
  return {
    url: entry.url,
    // Destroying it waits for its queries and refuses later ones, but leaves the connections open.
    migratedDb: createQueryBuilder({
      connect: () => entry.pool.connect(),
      end: () => waitUntilIdle(entry.pool),
    }),
    release: () => (released ??= releaseEntry(entry)),
  };
}
