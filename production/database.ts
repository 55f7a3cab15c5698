import type { Scope } from '@resort-taxi/server/platform/context.ts';
import { openDatabase } from '@resort-taxi/server/platform/database.ts';
import { createLog } from '@resort-taxi/server/platform/log.ts';
import { sql } from 'kysely';
import { OperatorError } from './command.ts';

/** The dev entry creates this schema in every database that it uses. */
async function hasDevSchema(db: Scope['db']): Promise<boolean> {
  const { rows } = await sql`select from pg_namespace where nspname = 'resort_taxi_dev'`
    .execute(db)
    .catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
    });
  return rows.length > 0;
}

/** Throws unless the database is reachable and the dev entry has never used it. */
export async function assertProductionDatabase(databaseUrl: string): Promise<void> {
  const db = openDatabase(databaseUrl, createLog('error'));
  try {
    if (await hasDevSchema(db)) {
      throw new OperatorError(
        'DATABASE_URL names a development database, which holds sample accounts. Create an empty one for production.',
      );
    }
  } finally {
    await db.destroy();
  }
}
