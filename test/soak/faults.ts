import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';

export const SERVER_APPLICATION_NAME = 'resort_taxi_soak_server';

const SOCKET_DROP_PROBABILITY = 0.2;

async function killServer({ servers, random, journal }) {
  const server = random.choice(servers);
  await server.kill();
  journal.countFault('server killed');
  await server.start();
}

async function dropDatabaseConnections({ db, journal }) {
  const { rows } = await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${SERVER_APPLICATION_NAME}
  `.execute(db);
  rows.forEach(() => journal.countFault('database connection dropped'));
}

function dropSockets({ users, random, journal }) {
  for (const { live } of users.filter(() => random.bernoulli(SOCKET_DROP_PROBABILITY))) {
    live.dropConnection();
    journal.countFault('socket dropped');
  }
}

/** Injects each kind of fault in rotation until `signal` aborts. */
export async function injectFaults(soak, signal) {
  const { clock, random } = soak;
  const faults = [dropDatabaseConnections, dropSockets, killServer];
  for (let index = 0; ; index++) {
    await clock.sleep(random.integer(20, 120));
    // Requests start when the clock advances. The delay puts the fault in the middle of them.
    await setTimeout(random.integer(0, 60));
    if (signal.aborted) return;
    await faults[index % faults.length](soak);
  }
}
