import { randomUUID } from 'node:crypto';
import { databaseUrl, withMaintenanceClient } from '@resort-taxi/dev/database/address.ts';

export const EMPTY_TEMPLATE = 'template0';

/** Creates a temporary copy of `template`, which defaults to this run's migrated database. */
export async function createDatabase({
  template = process.env.TEST_TEMPLATE_DATABASE ?? EMPTY_TEMPLATE,
} = {}) {
  const name = `resort_taxi_test_${randomUUID().replaceAll('-', '')}`;
  await withMaintenanceClient((client) =>
    client.query(`create database ${name} template ${template} encoding 'UTF8'`),
  );
  return {
    name,
    url: databaseUrl(name),
    async drop() {
      await withMaintenanceClient((client) =>
        client.query(`drop database if exists ${name} with (force)`),
      );
    },
  };
}
