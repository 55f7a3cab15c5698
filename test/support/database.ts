import { randomUUID } from 'node:crypto';
import { databaseUrl, withMaintenanceClient } from '@resort-taxi/dev/database/address.ts';

/** A throw-away database: a copy of this run's migrated template, or else an empty one. */
export async function createDatabase() {
  const name = `resort_taxi_test_${randomUUID().replaceAll('-', '')}`;
  const template = process.env.TEST_TEMPLATE_DATABASE ?? 'template0';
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
