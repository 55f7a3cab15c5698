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
const namesByClient = new WeakMap<pg.PoolClient, Map<string, string>>();

function getStatementName(client: pg.PoolClient, sql: string): string {
  const names = namesByClient.get(client) ?? new Map<string, string>();
  const name = names.get(sql) ?? randomUUID();
  namesByClient.set(client, names.set(sql, name));
  return name;
}

/** After an error of its own, pg closes the statement but still records it as prepared. */
function invalidatesStatement(error: unknown): boolean {
  return !(error instanceof pg.DatabaseError) || error.code === RESULT_TYPE_CHANGED;
}

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  let hasInvalidStatement = false;

  function query(statement: string | pg.Submittable, values: unknown[]): unknown {
    if (typeof statement !== 'string') return client.query(statement);
    // Without parameters it can be a migration's several statements, which cannot be prepared.
    const name = values.length > 0 ? getStatementName(client, statement) : undefined;
    return client.query({ name, text: statement, values }).catch((error: unknown) => {
      hasInvalidStatement ||= invalidatesStatement(error);
      throw error;
    });
  }

  function release(isBroken?: boolean): void {
    const isFull = (namesByClient.get(client)?.size ?? 0) >= MAX_PREPARED_STATEMENTS;
    client.release(isBroken || hasInvalidStatement || isFull);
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
