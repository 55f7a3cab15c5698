import type { FastifyPluginCallback } from 'fastify';
import Stripe from 'stripe';

interface StripeWebhookOptions {
  webhookSecret: string;
  /** Reads the payment's state from Stripe and records it. */
  recheckPayment: (reference: string) => Promise<void>;
}

function paymentOf({ data: { object } }: Stripe.Event): string | null {
  if (object.object === 'payment_intent') return object.id;
  const reference = object.object === 'refund' ? object.payment_intent : null;
  return typeof reference === 'string' ? reference : null;
}

/**
 * An event only says which payment to look at again. Its own copy of the state is never believed,
 * so it does no harm when it repeats or comes late.
 */
export const stripeWebhook: FastifyPluginCallback<StripeWebhookOptions> = (http, options, done) => {
  // The signature covers the body's exact bytes.
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, parsed) =>
    parsed(null, body),
  );

  http.post<{ Body: Buffer }>(
    '/webhooks/stripe',
    { schema: { hide: true } },
    async (request, reply) => {
      let event: Stripe.Event;
      try {
        const signature = request.headers['stripe-signature'] ?? '';
        event = Stripe.webhooks.constructEvent(request.body, signature, options.webhookSecret);
      } catch {
        return reply.code(400).send({ code: 'bad_signature', message: 'Not signed by Stripe' });
      }
      const reference = paymentOf(event);
      if (reference) await options.recheckPayment(reference);
      return { received: true };
    },
  );
  done();
};
