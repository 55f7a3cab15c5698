import { join } from 'node:path';
import { startServer, type RunningServer } from '@resort-taxi/server/start.ts';
import { clock } from './clock.ts';
import { runCommand } from './command.ts';
import { assertProductionDatabase } from './database.ts';
import { readCertificate, reloadCertificate } from './http/certificate.ts';
import { secureResponses } from './http/security.ts';
import { webApp } from './http/web-app.ts';
import { registerWebhooks } from './http/webhooks.ts';
import { serveMetrics, timeRequests } from './metrics.ts';
import { createProviders } from './providers/providers.ts';
import { loadEnvironment } from './settings/environment.ts';
import { readSettings } from './settings/settings.ts';
import { limitDrainTime, stopAndExit, waitForStopSignal } from './shutdown.ts';

/** Relative to dist/server, which holds the bundle of this file. */
const WEB_ROOT = join(import.meta.dirname, '../web');

await runCommand(async () => {
  const settings = readSettings(loadEnvironment());
  await assertProductionDatabase(settings.databaseUrl);
  const stopSignal = waitForStopSignal();

  const startup: Promise<RunningServer> = startServer({
    databaseUrl: settings.databaseUrl,
    settings: { ...settings.server, tls: readCertificate(settings) },
    providers: createProviders(settings, async () => (await startup).context),
    clock,
    async extend(http, context) {
      timeRequests(http);
      limitDrainTime(http);
      process.on('SIGHUP', () => reloadCertificate(http, settings));
      await secureResponses(http, settings);
      await registerWebhooks(http, context, settings);
      await http.register(webApp, { root: WEB_ROOT, mapStyles: settings.map.styles });
    },
  });
  const server = await startup;
  const metricsUrl = settings.metrics && (await serveMetrics(server.context, settings.metrics));
  server.context.log.info({ url: server.url, metricsUrl }, 'Ready');

  await stopSignal;
  await stopAndExit(server);
});
