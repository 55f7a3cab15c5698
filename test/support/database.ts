import { randomBytes } from 'node:crypto';
import { databaseUrl, withMaintenanceClient } from '@resort-taxi/dev/database/address.ts';

export const EMPTY_TEMPLATE = 'template0';

/** The run's migrated database prefixes the name, so that the run's teardown can find it. */
export function generateDatabaseName() {
  const prefix = process.env.TEST_TEMPLATE_DATABASE ?? 'resort_taxi_test';
  return `${prefix}_${randomBytes(8).toString('hex')}`;
}

export async function dropDatabase(name) {
  await withMaintenanceClient((client) =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}

/** Creates a temporary copy of `template`, which defaults to this run's migrated database. */
export async function createDatabase({
  template = process.env.TEST_TEMPLATE_DATABASE ?? EMPTY_TEMPLATE,
} = {}) {
  const name = generateDatabaseName();
  await withMaintenanceClient(async (client) => {
    await client.query(`create database ${name} template ${template} encoding 'UTF8'`);
    // No test crashes PostgreSQL itself, so a commit need not wait for the disk.
    await client.query(`alter database ${name} set synchronous_commit = off`);
  });
  return { name, url: databaseUrl(name), drop: () => dropDatabase(name) };
}
