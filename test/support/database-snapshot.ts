import pg from 'pg';

/** Every table, index, constraint and trigger has rows in `pg_depend`. */
async function countSchemaDependencies(client) {
  const { rows } = await client.query('select count(*) from pg_depend');
  return rows[0].count;
}

/** Lists the tables that hold rows, live or dead. */
async function listUsedTables(client) {
  const { rows } = await client.query(`
    select oid::regclass as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and pg_relation_size(oid) > 0
  `);
  return rows.map(({ name }) => name);
}

async function readRowsAsJson(client, table) {
  const { rows } = await client.query(
    `select coalesce(json_agg(entry), '[]')::text as json from ${table} entry`,
  );
  return rows[0].json;
}

/** Records the rows and sequence values of a database. */
export async function takeSnapshot(client) {
  const jsonByTable = new Map();
  for (const table of await listUsedTables(client)) {
    jsonByTable.set(table, await readRowsAsJson(client, table));
  }
  const sequences = await client.query(`
    select format(
      'select setval(%L, %s, %L)', sequencename, coalesce(last_value, start_value), last_value is not null
    ) as statement from pg_sequences
  `);
  return {
    jsonByTable,
    sequenceResets: sequences.rows.map(({ statement }) => statement),
    dependencyCount: await countSchemaDependencies(client),
  };
}

export async function hasSameSchema(client, snapshot) {
  return (await countSchemaDependencies(client)) === snapshot.dependencyCount;
}

async function listChangedTables(client, { jsonByTable }) {
  const tables = (await listUsedTables(client)).filter((table) => !jsonByTable.has(table));
  for (const [table, json] of jsonByTable) {
    if ((await readRowsAsJson(client, table)) !== json) tables.push(table);
  }
  return tables;
}

/** `truncate` would recreate and sync the file of every table and index, which is far slower. */
async function deleteAllRows(client, tables) {
  const { rows: triggers } = await client.query(
    `select tgrelid::regclass as table, tgname as name from pg_trigger
     where not tgisinternal and tgrelid = any($1::regclass[])`,
    [tables],
  );
  const alterTriggers = (action) =>
    triggers.map(({ table, name }) => `alter table ${table} ${action} trigger ${name};`).join('');
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const deletions = tables.map((table, index) => `deletion_${index} as (delete from ${table})`);
  await client.query(`
    ${alterTriggers('disable')}
    with ${deletions.join()} select;
    ${alterTriggers('enable')}
  `);
  // Otherwise the physical order of the next test's rows would depend on this test's dead rows.
  await client.query(`vacuum ${tables.join()}`);
}

export async function restoreSnapshot(client, snapshot) {
  const { jsonByTable, sequenceResets } = snapshot;
  const tables = await listChangedTables(client, snapshot);
  if (tables.length > 0) await deleteAllRows(client, tables);
  const insertions = [...jsonByTable]
    .filter(([table]) => tables.includes(table))
    .map(
      ([table, json]) => `
        insert into ${table} overriding system value
        select * from json_populate_recordset(null::${table}, ${pg.escapeLiteral(json)})
      `,
    );
  await client.query([...insertions, ...sequenceResets].join(';'));
}
