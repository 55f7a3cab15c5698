import { settingsRoutes } from '@resort-taxi/domain/contract/settings.ts';
import { registerWebhooks } from '@resort-taxi/production/http/webhooks.ts';
import { expect, test } from 'vitest';
import { pickup, rideUntil } from '../support/rides.ts';
import { startWorld } from '../support/world.ts';
import { forThisTest } from './for-this-test.ts';
import { twilioAccount, twilioWebhook } from './loopback/twilio.ts';

const RIDER_PHONE = '+16045550142';
const DRIVER_PHONE = '+16045550143';

const startTwilioWorld = () =>
  startWorld({
    extend: (http, context) => registerWebhooks(http, context, { twilio: twilioAccount }),
  });

/** Returns the TwiML for a call from `callerPhone` to the Twilio number. */
async function placeCall(world, callerPhone) {
  const { url, ...request } = twilioWebhook('/webhooks/twilio/voice', { From: callerPhone });
  return (await fetch(world.url + url, request)).text();
}

test('a rider on a trip is connected to the driver', async () => {
  const world = await forThisTest(startTwilioWorld);
  const rider = await world.rider({ phone: RIDER_PHONE });
  const driver = await world.driver({ phone: DRIVER_PHONE, at: pickup });
  await rideUntil(world, 'accepted', { rider, driver });

  expect(await placeCall(world, RIDER_PHONE)).toContain(`<Number>${DRIVER_PHONE}</Number>`);
});

test('a caller with no trip reaches the dispatch phone that a manager saved', async () => {
  const world = await forThisTest(startTwilioWorld);
  const manager = await world.agent();
  const company = { ...world.context.settings.company, phone: '(604) 555-0177' };
  await manager.call(settingsRoutes.update, { body: { company } });

  expect(await placeCall(world, RIDER_PHONE)).toContain('<Number>+16045550177</Number>');
});
