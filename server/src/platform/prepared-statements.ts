import { randomUUID } from 'node:crypto';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** A connection that has this many is replaced, which bounds PostgreSQL's memory. */
export const MAX_PREPARED_STATEMENTS = 300;
/** `feature_not_supported`: another process's migration changed a prepared statement's columns. */
const RESULT_TYPE_CHANGED = '0A000';

export interface ConnectionSource {
  connect(): Promise<pg.PoolClient>;
  end(): Promise<void>;
}

/** Each connection's statement names, by SQL. */
let namesByClient = new WeakMap<pg.PoolClient, Map<string, string>>();

function getStatementName(client: pg.PoolClient, sql: string): string {
  const names = namesByClient.get(client) ?? new Map<string, string>();
  const name = names.get(sql) ?? randomUUID();
  namesByClient.set(client, names.set(sql, name));
  return name;
}

async function runStatement(
  client: pg.PoolClient,
  sql: string,
  values: unknown[],
): Promise<pg.QueryResult> {
  // Without parameters it can be a migration's several statements, which cannot be prepared.
  const name = values.length > 0 ? getStatementName(client, sql) : undefined;
  try {
    return await client.query({ name, text: sql, values });
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === RESULT_TYPE_CHANGED) {
      namesByClient = new WeakMap();
    }
    throw error;
  }
}

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  function query(statement: string | pg.Submittable, values: unknown[]): unknown {
    return typeof statement === 'string'
      ? runStatement(client, statement, values)
      : client.query(statement);
  }
  function release(isBroken?: boolean): void {
    const statementCount = namesByClient.get(client)?.size ?? 0;
    client.release(isBroken || statementCount >= MAX_PREPARED_STATEMENTS);
  }
  return { query, release } as PostgresPoolClient;
}

/**
 * Names each statement, which Kysely does not, so that pg prepares it once per connection. Most of
 * this server's queries take PostgreSQL longer to plan than to run.
 */
export function prepareStatements(source: ConnectionSource): PostgresPool {
  return { connect: async () => wrapClient(await source.connect()), end: () => source.end() };
}
