import type { Settings } from '@resort-taxi/server/platform/context.ts';
import { startServer, type RunningServer, type ServerOptions } from '@resort-taxi/server/start.ts';
import { accounts, simulatedDrivers } from '../accounts.ts';
import { withClient } from '../database/address.ts';
import { readDevState } from '../database/mark.ts';
import { seedSampleHistory } from '../demo/sample-history.ts';
import { startSimulatedFleet } from '../demo/simulated-fleet.ts';
import type { StandIns } from '../stand-ins/providers.ts';
import { createDevClock } from './clock.ts';
import { serveMapFiles } from './map-files.ts';
import { serveDevRoutes } from './routes.ts';
import { seedAccounts } from './seed-accounts.ts';

const company = { name: 'Resort Taxi', gstNumber: '123456789 RT0001', phone: '+16045550100' };

export interface DevServerOptions extends Pick<ServerOptions, 'extend' | 'logTo'> {
  /** The URL of a database that `prepareDatabase` has claimed. */
  databaseUrl: string;
  settings: Omit<Settings, 'secret' | 'company'>;
  standIns: StandIns;
  /** Adds the simulated cabs and the sample history. */
  isDemo: boolean;
  mapStyleUrl?: string;
}

export interface DevServer extends RunningServer {
  /** Resolves to the new time, after all due deadlines and jobs have run. */
  advanceClock(seconds: number): Promise<Date>;
}

export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, standIns, isDemo, logTo } = options;
  const { secret, clockOffsetMs } = await withClient(databaseUrl, readDevState);
  const clock = createDevClock(clockOffsetMs);
  const settings = { ...options.settings, secret, company };
  const serverOptions: ServerOptions = { databaseUrl, settings, providers: standIns, clock, logTo };

  if (isDemo) await seedSampleHistory(serverOptions);
  const server = await startServer({
    ...serverOptions,
    async extend(http, context) {
      await seedAccounts(context, [
        ...Object.values(accounts),
        ...(isDemo ? simulatedDrivers : []),
      ]);
      serveDevRoutes(http, standIns, advanceClock);
      serveMapFiles(http, options.mapStyleUrl);
      await options.extend?.(http, context);
    },
  });
  const unsubscribeFromOffset = await clock.subscribeToOffset(databaseUrl, server);
  const stopFleet = isDemo ? startSimulatedFleet(server) : undefined;

  async function advanceClock(seconds: number): Promise<Date> {
    await clock.advance(server.context, seconds);
    await server.catchUp();
    return clock.now();
  }

  return {
    ...server,
    advanceClock,
    async stop() {
      await stopFleet?.();
      await unsubscribeFromOffset();
      await server.stop();
    },
  };
}
