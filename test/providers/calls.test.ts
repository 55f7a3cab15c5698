import { createCallStandIn } from '@resort-taxi/dev/stand-ins/calls.ts';
import { createTwilioCalls } from '@resort-taxi/production/providers/twilio/calls.ts';
import { twilioWebhooks } from '@resort-taxi/production/providers/twilio/webhooks.ts';
import Fastify from 'fastify';
import { describe, expect, test } from 'vitest';
import { twilioAccount, twilioWebhook } from './loopback/twilio.ts';

const [rider, driver, dispatchPhone] = ['+16045550111', '+16045550122', '+16045550100'];
const VOICE = '/webhooks/twilio/voice';

test.each([
  ['the stand-in', createCallStandIn()],
  ['Twilio', createTwilioCalls(twilioAccount.number)],
])('the number to dial from %s is neither party’s own', async (_name, calls) => {
  const number = await calls.numberToDial({ from: rider, to: driver });
  expect(number).toMatch(/^\+1\d{10}$/);
  expect([rider, driver]).not.toContain(number);
});

describe('Twilio’s webhooks', () => {
  function setUp() {
    const warnings = [];
    const stream = { write: (line) => warnings.push(JSON.parse(line)) };
    const http = Fastify({ logger: { level: 'warn', stream } }).register(twilioWebhooks, {
      settings: twilioAccount,
      getDispatchPhone: async () => dispatchPhone,
      findCallee: async (from) => (from === rider ? driver : null),
    });
    return { http, warnings };
  }

  test('ring the other party from the company’s number', async () => {
    const response = await setUp().http.inject(
      twilioWebhook(VOICE, { From: rider, CallSid: 'CA1' }),
    );
    expect(response.headers['content-type']).toMatch(/^text\/xml/);
    expect(response.body).toContain(`callerId="${twilioAccount.number}"`);
    expect(response.body).toContain(`<Number>${driver}</Number>`);
    expect(response.body).not.toContain(rider);
  });

  test.each(['+16045550133', 'anonymous'])(
    'put %s, who has no trip, through to dispatch',
    async (From) => {
      const response = await setUp().http.inject(twilioWebhook(VOICE, { From }));
      expect(response.body).toContain(`<Number>${dispatchPhone}</Number>`);
    },
  );

  const signed = twilioWebhook(VOICE, { From: rider });
  test.each([
    ['no signature', { ...signed, headers: { 'content-type': signed.headers['content-type'] } }],
    ['no body', { method: 'POST', url: VOICE }],
    ['another key', twilioWebhook(VOICE, { From: rider }, { ...twilioAccount, authToken: 'x' })],
    ['a changed caller', { ...twilioWebhook(VOICE, { From: driver }), body: signed.body }],
  ])('refuse a request with %s', async (_fault, request) => {
    const response = await setUp().http.inject(request);
    expect(response.statusCode).toBe(403);
    expect(response.body).not.toContain(driver);
  });

  test('log a text that a carrier refused, without its number', async () => {
    const { http, warnings } = setUp();
    for (const MessageStatus of ['sent', 'undelivered']) {
      const form = { MessageSid: 'SM1', MessageStatus, ErrorCode: '30007', To: rider };
      await http.inject(twilioWebhook('/webhooks/twilio/sms-status', form));
    }
    expect(warnings).toMatchObject([{ sid: 'SM1', twilioError: '30007' }]);
    expect(JSON.stringify(warnings)).not.toContain(rider);
  });
});
