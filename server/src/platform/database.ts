import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Logger } from 'pino';
import { prepareStatements, type ConnectionSource } from './prepared-statements.ts';
import type { Migrations, Tables } from './tables.ts';

export function createPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // A calendar date has no zone, and pg would give it this machine's.
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    ...config,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // No query here runs long enough to repay JIT compilation.
    options: '-c jit=off',
    // A frozen or unreachable process would otherwise hold its locks, and stop dispatch for all.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Without these listeners a dropped connection would end the process. Its query fails by itself.
  pool.on('error', (error) => log.warn({ err: error }, 'Lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function createQueryBuilder(pool: ConnectionSource): Kysely<Tables> {
  return new Kysely({
    dialect: new PostgresDialect({ pool: prepareStatements(pool), cursor: Cursor }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function openDatabase(databaseUrl: string, log: Logger): Kysely<Tables> {
  // Idle connections stay open, because a new one has to load catalogs and prepare statements again.
  const config = { connectionString: databaseUrl, idleTimeoutMillis: 0 };
  return createQueryBuilder(createPool(config, log));
}

/** Safe with several processes starting at once: Kysely migrates under a lock, in one transaction. */
export async function migrate(db: Kysely<Tables>, migrations: Migrations): Promise<void> {
  const steps = Object.entries(migrations).map(([name, statements]): [string, Migration] => [
    name,
    { up: async (tx) => void (await sql.raw(statements).execute(tx)) },
  ]);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) },
  }).migrateToLatest();
  if (error) throw error as Error;
}
