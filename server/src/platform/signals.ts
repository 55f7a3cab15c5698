import { EventEmitter } from 'node:events';
import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { coalesced } from './coalesced.ts';
import type { Kind } from './kind.ts';

const SIGNAL_CHANNEL = 'resort_taxi';
const CHECK_EVERY_MS = 1000;

/** Raised in this process after its connection was down: whatever relies on signals must reread. */
export const signalsMissed: Kind<object> = { name: 'signals_missed' };

export interface Signals {
  on<Payload extends object>(kind: Kind<Payload>, listener: (payload: Payload) => unknown): void;
  stop(): Promise<void>;
}

export function encodeSignal<Payload extends object>(
  kind: Kind<Payload>,
  payload: NoInfer<Payload>,
): string {
  return JSON.stringify([kind.name, payload]);
}

/** An SQL expression that sends `encodedSignals` when its transaction commits. */
export function buildNotify(encodedSignals: Iterable<string>): RawBuilder<unknown> {
  // One line each, because an array parameter would need every quote escaped.
  const lines = [...encodedSignals].join('\n');
  return sql`(
    select count(pg_notify(${SIGNAL_CHANNEL}, payload))
    from unnest(string_to_array(${lines}, chr(10))) as payload
  )`;
}

/** Hears what any process sends with `tx.signal`. */
export async function listenForSignals(databaseUrl: string, log: Logger): Promise<Signals> {
  const events = new EventEmitter({ captureRejections: true }).setMaxListeners(0);
  events.on('error', (error) => log.error({ err: error }, 'A signal listener failed'));
  let listener: pg.Client | null = null;
  let stopped = false;

  async function listen(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 10_000,
      query_timeout: 10_000,
    });
    listener = client;
    client.on('error', () => void check());
    client.on('notification', ({ payload = '[]' }) => {
      events.emit(...(JSON.parse(payload) as [string, object]));
    });
    await client.connect();
    await client.query(`listen ${SIGNAL_CHANNEL}`);
  }

  const check = coalesced(async () => {
    const answers = !stopped && (await listener?.query('select 1').catch(() => null));
    if (answers) return;
    await listener?.end();
    if (stopped) return;
    try {
      await listen();
      events.emit(signalsMissed.name, {});
    } catch (error) {
      log.warn({ err: error }, 'Cannot listen to the database');
      await listener?.end();
    }
  });

  await listen();
  const timer = setInterval(() => void check(), CHECK_EVERY_MS);
  return {
    on: (kind, onSignal) => void events.on(kind.name, onSignal),
    async stop() {
      stopped = true;
      clearInterval(timer);
      await check();
    },
  };
}
