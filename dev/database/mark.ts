import { randomBytes } from 'node:crypto';
import type pg from 'pg';
import { SetupError } from '../setup-error.ts';

/**
 * The mark is the schema `resort_taxi_dev`, which a dump or a copy of the database preserves. It
 * also stores the state that all dev servers on the database share.
 */
async function markDatabase(client: pg.Client): Promise<void> {
  await client.query(`
    create schema resort_taxi_dev;
    create table resort_taxi_dev.state (
      secret text not null,
      clock_offset_ms double precision not null default 0
    )`);
  await client.query('insert into resort_taxi_dev.state (secret) values ($1)', [
    randomBytes(32).toString('hex'),
  ]);
}

/** Marks an empty database, accepts a marked one, and rejects any other without changing it. */
export async function claimDatabase(client: pg.Client): Promise<void> {
  await client.query("begin; select pg_advisory_xact_lock(hashtext('resort_taxi_dev.mark'))");
  const { rows } = await client.query<{ isMarked: boolean; hasTables: boolean }>(`
    select
      exists (select from pg_namespace where nspname = 'resort_taxi_dev') as "isMarked",
      exists (select from pg_stat_user_tables) as "hasTables"`);
  const [status] = rows;
  if (!status?.isMarked) {
    if (status?.hasTables) {
      throw new SetupError(
        `Refusing the database "${client.database}": it holds data but no dev mark. Set DATABASE_URL to a new or empty database`,
      );
    }
    await markDatabase(client);
  }
  await client.query('commit');
}

export async function readDevState(
  client: pg.Client,
): Promise<{ secret: string; clockOffsetMs: number }> {
  const { rows } = await client.query<{ secret: string; clockOffsetMs: number }>(
    'select secret, clock_offset_ms as "clockOffsetMs" from resort_taxi_dev.state',
  );
  const [state] = rows;
  if (!state)
    throw new SetupError(`The dev mark of "${client.database}" is empty. Drop the database`);
  return state;
}
