import { once } from 'node:events';
import { withClient } from '@resort-taxi/dev/database/address.ts';
import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import { createLog } from '@resort-taxi/server/platform/log.ts';
import { expect } from 'vitest';
import WebSocket from 'ws';
import { test } from '../support/api-test.ts';

const shareToken = '9f86d081884c7d659a2feaa0c55ad015';

function logError(message) {
  const lines = [];
  createLog('info', { write: (line) => lines.push(line) }).error(new Error(message));
  return lines.join('');
}

test.for([
  "o'brien@example.com",
  'kai%40example.com',
  '+16049380131',
  '(604) 938-0131',
  '042917 is your code',
  'ExponentPushToken[abcdefghijklmnopqrstuv]',
  'eyJhbGciOiJIUzI1NiJ9.eyJyb2xlIjoicmlkZXIifQ.signature',
  'pi_3MtwBwLkdIwHu7ix_secret_YrKJUKribcBjcG8HVhfZluoGH',
  '50.116312',
  shareToken,
])('%s is redacted from a logged error', (secret) => {
  const { msg, err } = JSON.parse(logError(`Rejected "${secret}"`));

  expect(msg).toMatch(/^Rejected "\(?\[\w+\]/);
  expect(msg + err.stack).not.toContain(secret);
});

test.for([
  'duplicate key value violates unique constraint one_open_trip_per_rider',
  'connect ECONNREFUSED 127.0.0.1:5432',
])('"%s" is logged unchanged', (message) => {
  expect(logError(message)).toContain(`Error: ${message}\\n    at logError`);
});

test('a sign-in and a search log no contact, code or token', async ({ world }) => {
  const { email: contact } = await world.agent();
  await world.client().call(accountRoutes.sendCode, { body: { contact } });
  const [code] = /\d{6}/.exec(world.providers.mailbox.to(contact)[0].text);
  const { token } = await world.client().call(accountRoutes.signIn, { body: { contact, code } });
  await world.client(token).connect();
  await world.client(token).call(agentTripRoutes.search, { query: { q: contact } });

  await expect.poll(() => JSON.stringify(world.logs)).toContain(agentTripRoutes.search.path);
  expect(JSON.stringify(world.logs)).not.toMatch(
    new RegExp(`example\\.com|\\b${code}\\b|${token}`),
  );
});

test.for([
  ['mail', 'kai@example.com'],
  ['sms', '+16049380131'],
])(
  'a %s error that quotes its message logs no contact or code',
  async ([provider, contact], { world }) => {
    world.providers[provider].send = async (message) => {
      throw Object.assign(new Error(`Cannot send "${message.text}" to ${message.to}`), {
        request: message,
      });
    };

    await world.client().send(accountRoutes.sendCode, { body: { contact } });

    const { err } = world.logs.find(({ msg }) => msg === 'Cannot send a code');
    expect(err).toEqual({
      stack: expect.stringMatching(/"\[number\] is your .*" to \[contact\]\n/),
    });
  },
);

test('a failed query does not log its row', async ({ world }) => {
  const rider = await world.rider({ name: 'Kai' });
  await withClient(world.database.url, (client) =>
    client.query('alter table users add check (length(name) < 5)'),
  );

  await rider.send(accountRoutes.updateMe, { body: { name: 'Kai Tanaka' } });

  expect(JSON.stringify(world.logs)).toContain('violates check constraint');
  expect(JSON.stringify(world.logs)).not.toMatch(/Tanaka|example\.com/);
});

test('a WebSocket request for a share link does not log its token', async ({ world }) => {
  await once(
    new WebSocket(`${world.url.replace('http', 'ws')}/v1/shared-trips/${shareToken}`),
    'close',
  );

  expect(JSON.stringify(world.logs)).toContain('no websocket handler');
  expect(JSON.stringify(world.logs)).not.toContain(shareToken);
});
