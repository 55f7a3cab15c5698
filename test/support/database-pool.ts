import pg from 'pg';
import { createDatabase } from './database.ts';
import { hasSameSchema, restoreSnapshot, takeSnapshot } from './database-snapshot.ts';

const idleEntries = [];

async function createEntry() {
  const { url } = await createDatabase();
  // Reused between tests, because a new connection must load PostgreSQL's catalogs again.
  const client = new pg.Pool({ connectionString: url, max: 1, allowExitOnIdle: true });
  // The run's teardown terminates the idle connection.
  client.on('error', () => {});
  return { url, client, snapshot: await takeSnapshot(client) };
}

async function releaseEntry(entry) {
  if (!(await hasSameSchema(entry.client, entry.snapshot))) return;
  await restoreSnapshot(entry.client, entry.snapshot);
  idleEntries.push(entry);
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
  return { url: entry.url, release: () => (released ??= releaseEntry(entry)) };
}
