import { createHmac, randomUUID } from 'node:crypto';
import { startService } from './service.ts';
import { createStripeAccount, StripeFailure } from './stripe-account.ts';

export const stripeKeys = {
  secretKey: 'sk_test_loopback',
  publishableKey: 'pk_test_loopback',
  webhookSecret: 'whsec_loopback',
};

/** Stripe's API, with its idempotency rules, and the things that happen at Stripe without us. */
export async function startStripe() {
  const { routes, make, find, all, balance } = createStripeAccount();
  const remembered = new Map();
  let crashAfterWrite = false;

  function perform({ method, path, query, body }) {
    const [resource, id, action] = path.split('/').slice(2);
    const route = routes[`${method} ${[resource, id && ':id', action].filter(Boolean).join('/')}`];
    const form = Object.fromEntries(method === 'POST' ? new URLSearchParams(body) : query);
    try {
      const reply = { body: route(form, id && find(id)) };
      if (method !== 'POST' || !crashAfterWrite) return reply;
      crashAfterWrite = false;
      return { ...new StripeFailure(500, {}).reply, headers: { 'stripe-should-retry': 'false' } };
    } catch (error) {
      if (error instanceof StripeFailure) return error.reply;
      throw error;
    }
  }

  const service = await startService((request) => {
    const { authorization, 'idempotency-key': key } = request.headers;
    if (authorization !== `Bearer ${stripeKeys.secretKey}`) return new StripeFailure(401, {}).reply;

    const asked = request.path + request.body;
    const first = remembered.get(key);
    if (first && first.asked !== asked) {
      return new StripeFailure(400, { type: 'idempotency_error' }).reply;
    }
    if (first) return { ...first.reply, headers: { 'idempotent-replayed': 'true' } };
    const reply = structuredClone(perform(request));
    if (key) remembered.set(key, { asked, reply });
    return reply;
  });

  const bySecret = (clientSecret) => find(clientSecret.split('_secret_')[0]);

  return {
    ...service,
    find,
    balance,
    payments: () => all('payment_intent'),
    refunds: () => all('refund'),
    /** What Stripe's card form does. Answers the token that the app would send to the server. */
    enterCard(clientSecret, number) {
      const card = { brand: 'visa', last4: number.slice(-4) };
      return make('pm', 'payment_method', { customer: bySecret(clientSecret).customer, card }).id;
    },
    authenticate(clientSecret, passes = true) {
      bySecret(clientSecret).status = passes ? 'requires_capture' : 'requires_payment_method';
    },
    expire(reference) {
      find(reference).status = 'canceled';
    },
    forgetKeys: () => remembered.clear(),
    /** The next write takes effect, yet answers 500. */
    crashAfterNextWrite() {
      crashAfterWrite = true;
    },
  };
}

/** A webhook request, signed by the documented recipe and not by the SDK that will check it. */
export function stripeEvent(
  type,
  object,
  { secret = stripeKeys.webhookSecret, ageSeconds = 0 } = {},
) {
  const event = { id: `evt_${randomUUID()}`, object: 'event', type, data: { object } };
  const body = JSON.stringify(event, null, 2);
  const time = Math.floor(Date.now() / 1000) - ageSeconds;
  const signature = createHmac('sha256', secret).update(`${time}.${body}`).digest('hex');
  return {
    method: 'POST',
    url: '/webhooks/stripe',
    headers: {
      'content-type': 'application/json; charset=utf-8',
      'stripe-signature': `t=${time},v1=${signature}`,
    },
    body,
  };
}
