import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { parse } from 'pg-connection-string';

const DEFAULT_DATABASE = 'resort_taxi_dev';
const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
// `URL` refuses `postgres://user@/name`, which PostgreSQL's own tools take.
const URL_PARTS = /^(postgres(?:ql)?:\/\/[^/?]*)(?:\/([^?]*))?(?:\?(.*))?$/;

export const NO_SUCH_DATABASE = '3D000';

/**
 * `DATABASE_URL`, or the dev database on the local server; with `name`, that database on the same
 * server. Where node-postgres would fall back on TCP and `$USER`, this does as `psql` does: the
 * Unix socket and the system's user.
 */
export function databaseUrl(name?: string): string {
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER } = process.env;
  const url = DATABASE_URL?.trim() || 'postgres://';
  const [, server, database, query] = URL_PARTS.exec(url) ?? [];
  if (!server) throw Object.assign(new TypeError('Invalid URL'), { code: 'ERR_INVALID_URL' });

  const given = parse(url);
  const options = new URLSearchParams(query);
  if (!given.host) options.set('host', PGHOST || localHost(given.port || PGPORT || '5432'));
  if (!given.user) options.set('user', PGUSER || userInfo().username);

  const path = name === undefined ? database || DEFAULT_DATABASE : encodeURI(name);
  return `${server}/${path}${options.size > 0 ? `?${options.toString()}` : ''}`;
}

function localHost(port: string): string {
  return SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`)) ?? 'localhost';
}

export async function withClient<T>(
  url: string,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  return closingAfter(await connect(url), work);
}

/** Runs `work` on a connection from which databases can be created and dropped. */
export async function withMaintenanceClient<T>(
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = await connect(databaseUrl('postgres')).catch((error: unknown) => {
    if (error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE) {
      return connect(databaseUrl('template1'));
    }
    throw error;
  });
  return closingAfter(client, work);
}

async function connect(url: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 15_000 });
  await client.connect();
  return client;
}

async function closingAfter<T>(
  client: pg.Client,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
