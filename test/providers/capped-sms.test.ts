import { DAY } from '@resort-taxi/domain/time.ts';
import { capSms } from '@resort-taxi/production/providers/capped-sms.ts';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';

const CANADA = '+16045550142';
const JAMAICA = '+18765550142';
const FRANCE = ['+33639980001', '+33639980002'];

/** Every cap that `limits` omits is 10. */
function createCappedSms(world, limits) {
  const recipients = [];
  const exceededCaps = [];
  const provider = {
    async send({ to }) {
      recipients.push(to);
      return 'sent';
    },
  };
  const sms = capSms(provider, {
    dailyLimits: { number: 10, country: 10, international: 10, domestic: 10, ...limits },
    getContext: async () => world.context,
    onCapped: (cap) => exceededCaps.push(cap),
  });
  async function sendTo(...numbers) {
    for (const to of numbers) await sms.send({ to, text: 'Code', validSeconds: 600 });
  }
  return { sendTo, recipients, exceededCaps };
}

test.for([
  ['number', [CANADA, CANADA]],
  ['country', FRANCE],
  ['international', [FRANCE[0], JAMAICA]],
  ['domestic', [CANADA, '+12065550142']],
])('the %s cap drops the message past its limit', async ([cap, numbers], { world }) => {
  const sms = createCappedSms(world, { [cap]: 1 });

  await sms.sendTo(...numbers);

  expect(sms).toMatchObject({ recipients: [numbers[0]], exceededCaps: [cap] });
});

test('a capped country consumes no quota of other countries', async ({ world }) => {
  const sms = createCappedSms(world, { country: 1, international: 2, domestic: 1 });

  await sms.sendTo(...FRANCE, ...FRANCE, JAMAICA, CANADA);

  expect(sms.recipients).toEqual([FRANCE[0], JAMAICA, CANADA]);
});

test('a cap resets after a day', async ({ world }) => {
  const sms = createCappedSms(world, { number: 1 });
  await sms.sendTo(CANADA);

  await world.advance(DAY);
  await sms.sendTo(CANADA);

  expect(sms.recipients).toEqual([CANADA, CANADA]);
});
