import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { SetupError } from '../setup-error.ts';
import type { Lifecycle } from './lifecycle.ts';

const RETRY_INTERVAL_MS = 250;

/** Runs Expo's CLI on the dev app, with no network access and no prompts. */
export const expoCli = {
  script: createRequire(import.meta.url).resolve('expo/bin/cli'),
  cwd: fileURLToPath(new URL('../app', import.meta.url)),
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
};

interface BundlerOptions {
  port: number;
  serverPort: number;
  isOnLan: boolean;
}

/** Starts Metro for the dev app, and resolves once the web bundle is built. */
export async function startBundler(
  { port, serverPort, isOnLan }: BundlerOptions,
  { onShutdown, exitWithError }: Lifecycle,
): Promise<void> {
  const bundler = spawn(
    process.execPath,
    [expoCli.script, 'start', '--port', String(port), '--host', isOnLan ? 'lan' : 'localhost'],
    {
      cwd: expoCli.cwd,
      env: {
        ...process.env,
        ...expoCli.env,
        // Otherwise the map is bundled when it is first shown, after the page is reported ready.
        EXPO_NO_METRO_LAZY: '1',
        // `expo start` injects this into each bundle that it serves, outside Metro's cache.
        EXPO_PUBLIC_SERVER_PORT: String(serverPort),
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(bundler, 'exit');
  void exited.then(
    () => exitWithError(new SetupError('The app bundler exited. See its output above')),
    exitWithError,
  );
  onShutdown(async () => {
    bundler.kill();
    await exited;
  });

  // Expo prints its URL long before the page loads, so its output is discarded until then.
  bundler.stdout.resume();
  await buildWebBundle(`http://localhost:${port}`);
  bundler.stdout.pipe(process.stdout);
}

/** Metro builds on demand, so this requests each script of the index page. */
async function buildWebBundle(origin: string): Promise<void> {
  const indexPage = await fetchWithRetry(origin);
  for (const [, scriptPath = ''] of (await indexPage.text()).matchAll(/<script src="([^"]+)"/g)) {
    const script = await fetchWithRetry(origin + scriptPath.replaceAll('&amp;', '&'));
    await script.arrayBuffer();
    if (!script.ok) throw new SetupError('The app failed to bundle. Fix the error above');
  }
}

async function fetchWithRetry(url: string): Promise<Response> {
  for (;;) {
    const response = await fetch(url, { headers: { accept: 'text/html' } }).catch(() => null);
    if (response) return response;
    await sleep(RETRY_INTERVAL_MS);
  }
}
