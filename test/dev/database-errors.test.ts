import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { prepareDatabase } from '@resort-taxi/dev/database/prepare.ts';
import { SetupError } from '@resort-taxi/dev/setup-error.ts';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { listenOnLoopback } from './loopback-server.ts';

afterEach(() => vi.unstubAllEnvs());

/**
 * Returns the URL of a server that replies to the startup message with an ErrorResponse. Which
 * error a real server sends depends on its pg_hba.conf, which a test cannot control.
 */
async function startRejectingServer(sqlState) {
  const fields = Buffer.from(`SFATAL\0C${sqlState}\0Mrejected\0\0`);
  const header = Buffer.alloc(5, 'E');
  header.writeInt32BE(4 + fields.length, 1);
  const port = await listenOnLoopback((socket) =>
    socket.once('data', () => socket.end(Buffer.concat([header, fields]))),
  );
  return `postgres://jo:secret-password@127.0.0.1:${port}/taxi`;
}

async function getSetupErrorMessage(databaseUrl) {
  vi.stubEnv('DATABASE_URL', databaseUrl);
  const error = await prepareDatabase().catch((thrown) => thrown);
  expect(error).toBeInstanceOf(SetupError);
  expect(error.message).not.toContain('\n');
  return error.message;
}

test('with no server, the error says to start PostgreSQL', async () => {
  const socketDirectory = await mkdtemp(join(tmpdir(), 'no-postgres-'));
  onTestFinished(() => rm(socketDirectory, { recursive: true }));

  const message = await getSetupErrorMessage(`postgres:///taxi?host=${socketDirectory}`);

  expect(message).toContain('Start PostgreSQL');
});

test.each([
  ['an unknown role', '28000', 'createuser --createdb jo'],
  ['a wrong password', '28P01', 'password for "jo" is missing or wrong'],
  ['no right to create a database', '42501', 'ALTER ROLE jo CREATEDB'],
])('with %s, the error names the fix', async (_cause, sqlState, expectedText) => {
  const message = await getSetupErrorMessage(await startRejectingServer(sqlState));

  expect(message).toContain(expectedText);
});

test('the error does not include the password', async () => {
  const message = await getSetupErrorMessage(await startRejectingServer('28P01'));

  expect(message).not.toContain('secret-password');
});

test('with a malformed DATABASE_URL, the error shows the expected format', async () => {
  expect(await getSetupErrorMessage('taxi')).toContain('Write it like postgres://');
});
