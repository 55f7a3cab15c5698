import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { databaseUrl } from '@resort-taxi/dev/database/address.ts';
import { devRoutes } from '@resort-taxi/dev/contract.ts';
import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../support/client.ts';
import { listenOnLoopback } from './loopback-server.ts';
import { reserveDatabaseName } from './temporary-database.ts';

function spawnDevServer(environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/cli/dev-server.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl(reserveDatabaseName()),
      DEMO: '0',
      PORT: '0',
      ...environment,
    },
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(() => void child.kill('SIGKILL'));
  const outputLines = createInterface(child.stdout)[Symbol.asyncIterator]();
  const readLine = async () => (await outputLines.next()).value;
  return { child, exitCode, readLine };
}

test('a taken port exits with one line that names PORT', async () => {
  const port = await listenOnLoopback();

  const { child, exitCode } = spawnDevServer({ PORT: String(port) });

  expect(await text(child.stderr)).toBe(
    `Port ${port} is already in use. Stop the process that uses it, or set PORT to another port\n`,
  );
  expect(await exitCode).toBe(1);
});

test('a sign-in code is printed in the terminal', async () => {
  const { readLine } = spawnDevServer();
  const [url] = /http:\S+/.exec(await readLine());
  const client = createClient(() => url);

  await client.call(accountRoutes.sendCode, { body: { contact: 'rider@example.com' } });

  const { items } = await client.call(devRoutes.messages, { query: { to: 'rider@example.com' } });
  const [code] = /\d{6}/.exec(items[0].text);
  expect(await readLine()).toContain(code);
});

test('SIGINT stops the server with exit code 0', async () => {
  const { child, exitCode, readLine } = spawnDevServer();
  expect(await readLine()).toContain('ready');

  child.kill('SIGINT');

  expect(await exitCode).toBe(0);
});
