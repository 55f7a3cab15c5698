import { startDevServer } from '../server/start.ts';
import { createStandIns } from '../stand-ins/providers.ts';
import type { Lifecycle } from './lifecycle.ts';
import type { DevSettings } from './settings.ts';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

interface ServerAddresses {
  host: string;
  port: number;
  /** The origin that serves the app. */
  publicUrl: string;
}

/** Starts the dev server, and prints a one-line summary of each e-mail and SMS that it sends. */
export async function runServer(
  databaseUrl: string,
  addresses: ServerAddresses,
  { DEMO, LOG_LEVEL, MAP_STYLE_URL }: DevSettings,
  { onShutdown }: Lifecycle,
): Promise<void> {
  const standIns = createStandIns();
  const server = await startDevServer({
    databaseUrl,
    standIns,
    isDemo: DEMO,
    mapStyleUrl: MAP_STYLE_URL,
    settings: {
      ...addresses,
      allowedOrigins: [LOOPBACK_ORIGIN, addresses.publicUrl],
      logLevel: LOG_LEVEL,
    },
  });
  onShutdown(() => server.stop());
  standIns.mailbox.listen((recipient, { channel, subject, text }) => {
    const summary = [subject, text.split('\n')[0]].filter(Boolean).join(': ');
    console.log(`[${channel} to ${recipient}] ${summary}`);
  });
}
