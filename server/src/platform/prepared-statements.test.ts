import { test } from '@resort-taxi/test/support/api-test.ts';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { createPool, createQueryBuilder } from './database.ts';
import { MAX_PREPARED_STATEMENTS } from './prepared-statements.ts';

function openSingleConnection(world) {
  const pool = createPool({ connectionString: world.database.url, max: 1 }, world.context.log);
  const db = createQueryBuilder(pool);
  onTestFinished(() => db.destroy());
  return db;
}

async function countPreparedStatements(db) {
  const { rows } = await sql`select count(*) from pg_prepared_statements`.execute(db);
  return rows[0].count;
}

test('a repeated statement is prepared once', async ({ world }) => {
  const db = openSingleConnection(world);

  for (const value of [1, 2, 3]) await sql`select ${value}::integer`.execute(db);

  expect(await countPreparedStatements(db)).toBe(1);
});

test('a connection is replaced once it holds the maximum of statements', async ({ world }) => {
  const db = openSingleConnection(world);

  for (let index = 0; index <= MAX_PREPARED_STATEMENTS; index++) {
    await sql`select ${1}::integer + ${sql.lit(index)}`.execute(db);
  }

  expect(await countPreparedStatements(db)).toBe(1);
});

test('a statement fails once per connection after its table gains a column', async ({ world }) => {
  const db = openSingleConnection(world);
  const selectRow = () => sql`select * from samples where id = ${1}`.execute(db);
  await sql`create table samples as select 1 as id`.execute(db);
  await selectRow();

  await sql`alter table samples add column note text`.execute(db);

  await expect(selectRow()).rejects.toThrow('cached plan must not change result type');
  expect((await selectRow()).rows).toEqual([{ id: 1, note: null }]);
});
