import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { withClient } from '@resort-taxi/dev/database/address.ts';

const runProgram = promisify(execFile);

/** Runs the backup and restore commands of docs/production.md. */
export async function copyThroughDump(source, target, dumpFile) {
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpFile}`, source.url]);
  await runProgram('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${target.url}`,
    dumpFile,
  ]);
}

/** Returns the rows of every table as sorted text, keyed by table name, and the sequence values. */
export function readAllRows(database) {
  return withClient(database.url, async (client) => {
    const tables = await client.query('select relid::regclass as name from pg_stat_user_tables');
    const rowsByTable = {};
    for (const { name } of tables.rows) {
      const { rows } = await client.query(`select entry::text from ${name} entry order by 1`);
      rowsByTable[name] = rows;
    }
    const sequences = await client.query(
      'select sequencename, last_value from pg_sequences order by 1',
    );
    return { rowsByTable, sequences: sequences.rows };
  });
}
