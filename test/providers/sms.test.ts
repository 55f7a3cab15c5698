import { createMessageStandIns } from '@resort-taxi/dev/stand-ins/messages.ts';
import { createTwilioSms } from '@resort-taxi/production/providers/twilio/sms.ts';
import { describe, expect, test } from 'vitest';
import { forThisTest } from './for-this-test.ts';
import { startTwilio, twilioAccount, twilioError } from './loopback/twilio.ts';

const code = { to: '+16045550123', text: 'Votre code : 123456. À bientôt', validSeconds: 600 };

async function withStandIn() {
  const { sms, mailbox } = createMessageStandIns();
  return { sms, textsTo: (number) => mailbox.to(number).map(({ text }) => text) };
}

async function withTwilio() {
  const twilio = await forThisTest(startTwilio);
  return {
    twilio,
    sms: createTwilioSms({ ...twilioAccount, apiUrl: twilio.url }),
    textsTo: (number) => twilio.messages.filter(({ To }) => To === number).map(({ Body }) => Body),
  };
}

describe.each([
  ['the stand-in', withStandIn],
  ['Twilio', withTwilio],
])('a text through %s', (_name, setUp) => {
  test('reaches its number, once and unchanged', async () => {
    const { sms, textsTo } = await setUp();
    expect(await sms.send(code)).toBe('sent');
    expect(textsTo(code.to)).toEqual([code.text]);
  });
});

describe('Twilio', () => {
  test.each([
    [600, '600'],
    [0.2, '1'],
    [86_400, '36000'],
  ])('drops a text that is good for %d s after %s s', async (validSeconds, ValidityPeriod) => {
    const { sms, twilio } = await withTwilio();
    await sms.send({ ...code, validSeconds });
    expect(twilio.messages).toMatchObject([{ ValidityPeriod }]);
  });

  test.each([21211, 21408, 21610, 21612, 21614])('never retries error %d', async (error) => {
    const { sms, twilio } = await withTwilio();
    twilio.intercept(() => twilioError(400, error));
    expect(await sms.send(code)).toBe('undeliverable');
    expect(twilio.requests).toHaveLength(1);
  });

  test('tries again when told to slow down', async () => {
    const { sms, twilio, textsTo } = await withTwilio();
    twilio.intercept((request, answer) =>
      twilio.requests.length === 1 ? twilioError(429, 20429) : answer(request),
    );
    expect(await sms.send(code)).toBe('sent');
    expect(textsTo(code.to)).toEqual([code.text]);
  });

  test('throws on a server error without sending again, as the text may have left', async () => {
    const { sms, twilio } = await withTwilio();
    twilio.intercept(() => twilioError(500, 20500));
    await expect(sms.send(code)).rejects.toMatchObject({ status: 500 });
    expect(twilio.requests).toHaveLength(1);
  });
});
