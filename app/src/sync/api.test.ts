import { cardRoutes } from '@resort-taxi/domain/contract/cards.ts';
import { signedInPhone } from '@resort-taxi/test/phone/phone.ts';
import { refusal } from '@resort-taxi/test/phone/scripted-server.ts';
import { expect, test } from 'vitest';

const file = { path: '/v1/file', summary: 'A file', access: 'public' } as const;

test('a call carries the token and the device’s language', async () => {
  const { sync, server } = await signedInPhone('rider1');
  await sync.api.call(cardRoutes.list, {});
  expect(server.requests.at(-1).headers).toEqual({
    Authorization: 'Bearer rider1',
    'Accept-Language': 'fr',
  });
});

test('a call that gets no answer fails in the user’s language', async () => {
  const { sync, server, timers } = await signedInPhone('rider1');
  server.signal = 'dead';
  const failure = sync.api.call(cardRoutes.list, {}).catch((error) => error);
  await timers.pass(20_000);
  expect((await failure).message).toMatch(/^Aucune connexion/);
});

test('a wrong code signs nobody out, though it is a 401', async () => {
  const { sync, server } = await signedInPhone('rider1');
  server.answers['GET /v1/cards'] = () => refusal(401, 'wrong_code');
  await expect(sync.api.call(cardRoutes.list, {})).rejects.toThrow('Refused: wrong_code');
  expect(sync.session.state.getState().user.id).toBe('rider1');
});

test('files go up and come down as they are', async () => {
  const { sync, server } = await signedInPhone('rider1');
  const content = new Uint8Array([0, 255, 7]);
  await sync.api.upload({ ...file, method: 'PUT' }, {}, new Blob([content]));
  const { body } = server.requests.at(-1);

  server.answers['GET /v1/file'] = () => new Response(body);
  const downloaded = await sync.api.download({ ...file, method: 'GET' }, {});
  expect(downloaded.bytes).toEqual(content);
});

test('a sign-out without signal ends the session on the server once it is back', async () => {
  const { sync, server, timers, tokens } = await signedInPhone('rider1');
  server.signal = 'down';
  await sync.session.signOut();
  await timers.pass(60_000);
  expect(tokens.token).toBeNull();

  server.signal = 'up';
  await timers.pass(60_000);
  expect(server.requests.filter(({ line }) => line.startsWith('DELETE'))).toMatchObject([
    { line: 'DELETE /v1/auth/session', token: 'rider1' },
  ]);
});

test('a sign-out without signal still ends the session after a restart', async () => {
  const phone = await signedInPhone('rider1');
  phone.server.signal = 'down';
  await phone.sync.session.signOut();
  await phone.restart();

  phone.server.signal = 'up';
  await phone.timers.pass(60_000);

  expect(phone.server.requests.at(-1)).toMatchObject({
    line: 'DELETE /v1/auth/session',
    token: 'rider1',
  });
  expect(phone.tokens.unrevokedTokens).toEqual([]);
});
