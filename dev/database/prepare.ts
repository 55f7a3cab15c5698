import pg from 'pg';
import { getErrorCode } from '../setup-error.ts';
import { databaseUrl, NO_SUCH_DATABASE, withClient, withMaintenanceClient } from './address.ts';
import { translateDatabaseError } from './errors.ts';
import { claimDatabase } from './mark.ts';

/** Creates the dev database if it is missing, claims it and returns its URL. */
export async function prepareDatabase(name?: string): Promise<string> {
  try {
    const url = databaseUrl(name);
    await withClient(url, claimDatabase).catch(async (error: unknown) => {
      if (getErrorCode(error) !== NO_SUCH_DATABASE) throw error;
      await createDatabase(new pg.Client(url).database ?? '');
      await withClient(url, claimDatabase);
    });
    return url;
  } catch (error) {
    throw translateDatabaseError(error);
  }
}

function createDatabase(name: string): Promise<void> {
  return withMaintenanceClient(async (client) => {
    // Serializes servers that start concurrently and both find the database missing.
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const existing = await client.query('select from pg_database where datname = $1', [name]);
    if (existing.rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  });
}
