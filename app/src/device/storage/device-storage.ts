import { openDatabaseSync } from 'expo-sqlite';
import { endOf, type DurableStorage } from './storage.ts';

interface Row {
  key: string;
  value: string;
}

export function createStorage(namespace = 'resort-taxi'): DurableStorage {
  const database = openDatabaseSync(`${namespace}.db`);
  database.execSync(`
    PRAGMA journal_mode = WAL;
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `);
  return {
    async get<Value>(key: string) {
      const row = await database.getFirstAsync<Row>('SELECT * FROM entries WHERE key = ?', key);
      return row ? (JSON.parse(row.value) as Value) : undefined;
    },
    async list<Value>(prefix: string) {
      const rows = await database.getAllAsync<Row>(
        'SELECT * FROM entries WHERE key BETWEEN ? AND ? ORDER BY key',
        [prefix, endOf(prefix)],
      );
      return rows.map(({ key, value }) => [key, JSON.parse(value) as Value]);
    },
    set: (key, value) => write('REPLACE INTO entries VALUES (?, ?)', [key, JSON.stringify(value)]),
    remove: (keys) =>
      write('DELETE FROM entries WHERE key IN (SELECT value FROM json_each(?))', [
        JSON.stringify(keys),
      ]),
  };

  // Asynchronous statements can overtake one another, and writes must land in the order made.
  function write(statement: string, values: string[]): Promise<void> {
    return new Promise((resolve) => {
      database.runSync(statement, values);
      resolve();
    });
  }
}
