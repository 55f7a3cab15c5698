import { createPushStandIn } from '@resort-taxi/dev/stand-ins/push.ts';
import { createExpoPush } from '@resort-taxi/production/providers/expo-push.ts';
import { describe, expect, test } from 'vitest';
import { forThisTest } from './for-this-test.ts';
import { expoFailure, startExpo } from './loopback/expo.ts';

const offer = {
  token: 'ExponentPushToken[phone]',
  alert: { title: 'New ride', body: 'Village to Creekside', href: '/drive', channel: 'offers' },
  seq: 7,
  validSeconds: 20,
};

async function withStandIn() {
  const push = createPushStandIn();
  return { push, phones: push, titles: () => push.sent.map(({ alert }) => alert.title) };
}

async function withExpo() {
  const expo = await forThisTest(startExpo);
  const push = createExpoPush({ apiUrl: expo.url, accessToken: 'access' });
  return { expo, push, phones: expo, titles: () => expo.messages().map(({ title }) => title) };
}

describe.each([
  ['the stand-in', withStandIn],
  ['Expo', withExpo],
])('a push through %s', (_name, setUp) => {
  test('reaches a phone that has the app', async () => {
    const { push, titles } = await setUp();
    const { ticket } = await push.send(offer);
    expect(titles()).toEqual(['New ride']);
    expect(await push.checkTicket(ticket)).toBe('sent');
  });

  test('reports a dead token, at once or on the ticket', async () => {
    const { push, phones } = await setUp();
    const { ticket } = await push.send(offer);
    phones.uninstall(offer.token);
    expect(await push.checkTicket(ticket)).toBe('undeliverable');
    expect(await push.send(offer)).toBeNull();
  });

  test('does not blame the token for a ticket that is forgotten', async () => {
    const { push } = await setUp();
    expect(await push.checkTicket('from-last-week')).toBe('sent');
  });
});

describe('Expo', () => {
  test('is asked to wake the phone, and to drop the push once it is stale', async () => {
    const { push, expo } = await withExpo();
    await push.send(offer);
    expect(expo.messages()).toMatchObject([
      { priority: 'high', ttl: 20, channelId: 'offers', data: { seq: 7, href: '/drive' } },
    ]);
    expect(expo.requests[0].headers.authorization).toBe('Bearer access');
  });

  test('is not sent a token that is not one of its own', async () => {
    const { push, expo } = await withExpo();
    expect(await push.send({ ...offer, token: 'nonsense' })).toBeNull();
    expect(expo.requests).toEqual([]);
  });

  test.each([
    ['InvalidCredentials', { body: { data: [expoFailure('InvalidCredentials')] } }],
    ['503', { status: 503, body: 'Unavailable' }],
  ])('keeps the token after a failure that is not the token’s: %s', async (reason, reply) => {
    const { push, expo } = await withExpo();
    expo.intercept(() => reply);
    await expect(push.send(offer)).rejects.toThrow(reason);
  });
});
