import { withMaintenanceClient } from '@resort-taxi/dev/database/address.ts';
import { migrate, openDatabase } from '@resort-taxi/server/platform/database.ts';
import { createLog } from '@resort-taxi/server/platform/log.ts';
import { migrations } from '@resort-taxi/server/start.ts';
import { createDatabase, dropDatabase } from './database.ts';

async function dropDatabasesWithPrefix(prefix) {
  const { rows } = await withMaintenanceClient((client) =>
    client.query('select datname from pg_database where starts_with(datname, $1)', [prefix]),
  );
  for (const { datname } of rows) await dropDatabase(datname);
}

/**
 * A test run's global set-up: migrates once, so that tests only have to copy the result. Returns the
 * teardown, which drops every database of the run.
 */
export default async function createTemplateDatabase() {
  const template = await createDatabase();
  const db = openDatabase(template.url, createLog('error'));
  try {
    await migrate(db, migrations);
  } catch (error) {
    await db.destroy();
    await template.drop();
    throw error;
  }
  await db.destroy();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return () => dropDatabasesWithPrefix(template.name);
}
