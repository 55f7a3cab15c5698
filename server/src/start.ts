import { HOUR } from '@resort-taxi/domain/time.ts';
import type { FastifyInstance } from 'fastify';
import type { Kysely } from 'kysely';
import type { DestinationStream } from 'pino';
import { createAuthenticate } from './accounts/sessions.ts';
import { features } from './features.ts';
import type { Clock, Context, Settings } from './platform/context.ts';
import { migrate, openDatabase } from './platform/database.ts';
import type { Wiring } from './platform/feature.ts';
import { buildHttp } from './platform/http/build-http.ts';
import { createServe } from './platform/http/serve.ts';
import { serveStatusRoutes } from './platform/http/status-routes.ts';
import { createJobs, jobQueued, selectDueJobs } from './platform/jobs.ts';
import { acceptSockets } from './platform/live/accept-sockets.ts';
import { Live } from './platform/live/live.ts';
import { pruneMessages } from './platform/live/messages.ts';
import { createLog } from './platform/log.ts';
import { pruneQuotas } from './platform/quota.ts';
import { createRequestLimit } from './platform/rate-limit.ts';
import { listenForSignals } from './platform/signals.ts';
import { platformMigrations, type Migrations, type Tables } from './platform/tables.ts';
import { createSweeps } from './platform/sweeps.ts';
import type { Providers } from './providers.ts';

export interface ServerOptions {
  databaseUrl: string;
  /** The database at `databaseUrl`, if it is already open and migrated. `stop` closes it. */
  migratedDb?: Kysely<Tables>;
  settings: Settings;
  providers: Providers;
  clock: Clock;
  /** Standard output unless given. */
  logTo?: DestinationStream;
  /** Lets an entry add routes and hooks of its own, such as webhooks and the web app. */
  extend?: (http: FastifyInstance, context: Context) => void | Promise<void>;
}

export interface RunningServer {
  url: string;
  context: Context;
  /** For a clock that has jumped: tells the sockets the time and finishes whatever fell due. */
  catchUp(): Promise<void>;
  /** Finishes requests and jobs under way, then lets go of everything. */
  stop(): Promise<void>;
}

export const migrations: Migrations = features.reduce(
  (all, feature) => ({ ...all, ...feature.migrations }),
  platformMigrations,
);

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, settings, providers, clock } = options;
  const log = createLog(settings.logLevel, options.logTo);
  const db = options.migratedDb ?? openDatabase(databaseUrl, log);
  const context: Context = { db, clock, settings, providers, log };

  const closers: (() => Promise<unknown>)[] = [() => db.destroy()];
  async function stop(): Promise<void> {
    for (const close of closers.splice(0).reverse()) await close();
  }

  try {
    if (!options.migratedDb) await migrate(db, migrations);
    const signals = await listenForSignals(databaseUrl, log);
    const jobs = createJobs(context);
    const sweeps = createSweeps(context, signals);
    const http = await buildHttp(context);
    closers.push(
      () => signals.stop(),
      () => jobs.stop(),
      () => sweeps.stop(),
      () => http.close(),
    );

    const authenticate = createAuthenticate(context);
    const limitRequest = createRequestLimit(clock);
    const live = new Live(context, authenticate, signals);
    await options.extend?.(http, context);
    serveStatusRoutes(http, context);
    acceptSockets(http, live, limitRequest);

    const serve = createServe(http, authenticate, limitRequest);
    const wiring: Wiring = {
      context,
      serve,
      sweep: sweeps.add,
      handleJob: jobs.handle,
      signals,
      live,
    };
    for (const feature of features) feature.wire?.(wiring);
    sweeps.add(jobs.startDue, { whenAny: selectDueJobs, wakeOn: [jobQueued] });
    sweeps.add(() => live.retryThoseBehind());
    sweeps.add(pruneMessages, { everySeconds: HOUR });
    sweeps.add(pruneQuotas, { everySeconds: HOUR });

    const url = await http.listen({ host: settings.host, port: settings.port });
    sweeps.start();
    return {
      url,
      context,
      async catchUp() {
        live.sendHeartbeat();
        await sweeps.runAll();
        await jobs.drain();
      },
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
