import { migrate, openDatabase } from '@resort-taxi/server/platform/database.ts';
import { createLog } from '@resort-taxi/server/platform/log.ts';
import { migrations } from '@resort-taxi/server/start.ts';
import { createDatabase } from './database.ts';

/** A test run's global set-up: migrates once, so that each test only has to copy the result. */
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
  return template.drop;
}
