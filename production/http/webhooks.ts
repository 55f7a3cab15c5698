import { recheckPayment } from '@resort-taxi/server/billing/advance-payment.ts';
import { findCallee } from '@resort-taxi/server/calls/find-callee.ts';
import { readConfig } from '@resort-taxi/server/config/read-config.ts';
import type { Context } from '@resort-taxi/server/platform/context.ts';
import type { FastifyInstance } from 'fastify';
import { stripeWebhook } from '../providers/stripe/webhook.ts';
import { twilioWebhooks } from '../providers/twilio/webhooks.ts';
import type { Settings } from '../settings/settings.ts';

export async function registerWebhooks(
  http: FastifyInstance,
  context: Context,
  { stripe, twilio }: Pick<Settings, 'stripe' | 'twilio'>,
): Promise<void> {
  if (stripe) {
    await http.register(stripeWebhook, {
      webhookSecret: stripe.webhookSecret,
      recheckPayment: (reference) => recheckPayment(context, reference),
    });
  }
  if (twilio) {
    await http.register(twilioWebhooks, {
      settings: twilio,
      getDispatchPhone: async () => (await readConfig(context)).company.phone,
      findCallee: (from) => findCallee(context, from),
    });
  }
}
