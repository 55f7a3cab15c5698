import {
  databaseUrl,
  withClient,
  withMaintenanceClient,
} from '@resort-taxi/dev/database/address.ts';
import { readDevState } from '@resort-taxi/dev/database/mark.ts';
import { prepareDatabase } from '@resort-taxi/dev/database/prepare.ts';
import { expect, test } from 'vitest';
import { reserveDatabaseName } from './temporary-database.ts';

async function createEmptyDatabase() {
  const name = reserveDatabaseName();
  await withMaintenanceClient((client) =>
    client.query(`create database ${name} template template0`),
  );
  return { name, url: databaseUrl(name) };
}

test('a missing database is created and marked', async () => {
  const url = await prepareDatabase(reserveDatabaseName());

  expect(await withClient(url, readDevState)).toMatchObject({ clockOffsetMs: 0 });
});

test('an empty database is marked', async () => {
  const { name, url } = await createEmptyDatabase();

  await prepareDatabase(name);

  expect(await withClient(url, readDevState)).toMatchObject({ clockOffsetMs: 0 });
});

test('concurrent starts create one database with one mark', async () => {
  const name = reserveDatabaseName();

  const [url] = await Promise.all([prepareDatabase(name), prepareDatabase(name)]);

  const { rowCount } = await withClient(url, (client) =>
    client.query('select from resort_taxi_dev.state'),
  );
  expect(rowCount).toBe(1);
});

test('a database with data and no mark is rejected and left unchanged', async () => {
  const { name, url } = await createEmptyDatabase();
  await withClient(url, (client) => client.query('create table invoices as select 1 as id'));

  await expect(prepareDatabase(name)).rejects.toThrow('holds data but no dev mark');

  const { rows } = await withClient(url, (client) =>
    client.query('select relname from pg_stat_user_tables'),
  );
  expect(rows).toEqual([{ relname: 'invoices' }]);
});
