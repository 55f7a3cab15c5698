import type { Context } from '@resort-taxi/server/platform/context.ts';
import type { Providers } from '@resort-taxi/server/providers.ts';
import { countCappedSms, timeCalls } from '../metrics.ts';
import type { Settings } from '../settings/settings.ts';
import { capSms } from './capped-sms.ts';
import { createExpoPush } from './expo-push.ts';
import { createOsrmRouting } from './osrm.ts';
import { createSmtpMail } from './smtp.ts';
import { createStripePayments } from './stripe/payments.ts';
import { createTwilioCalls } from './twilio/calls.ts';
import { createTwilioSms } from './twilio/sms.ts';

export function createProviders(
  { osrm, smtp, expo, stripe, twilio }: Settings,
  getContext: () => Promise<Context>,
): Providers {
  return {
    routing: timeCalls('osrm', createOsrmRouting(osrm)),
    mail: timeCalls('smtp', createSmtpMail(smtp)),
    push: timeCalls('expo', createExpoPush(expo)),
    payments: stripe && timeCalls('stripe', createStripePayments(stripe)),
    calls: twilio && createTwilioCalls(twilio.number),
    sms:
      twilio &&
      capSms(timeCalls('twilio', createTwilioSms(twilio)), {
        dailyLimits: twilio.dailyLimits,
        getContext,
        onCapped: countCappedSms,
      }),
  };
}
