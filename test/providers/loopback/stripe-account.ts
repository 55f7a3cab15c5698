import { randomBytes } from 'node:crypto';

export class StripeFailure extends Error {
  constructor(status, details) {
    super(details.code);
    const type = { 402: 'card_error', 500: 'api_error' }[status] ?? 'invalid_request_error';
    this.reply = { status, body: { error: { type, message: details.code ?? type, ...details } } };
  }
}

function demand(condition, code, status = 400) {
  if (!condition) throw new StripeFailure(status, { code });
}

/** The objects of one Stripe account, and the API's routes over them. */
export function createStripeAccount() {
  const objects = new Map();
  const balance = { coversRefunds: true };

  function make(prefix, object, fields) {
    const id = `${prefix}_${randomBytes(12).toString('hex')}`;
    const secret = object.endsWith('_intent') && { client_secret: `${id}_secret_loopback` };
    objects.set(id, { id, object, ...secret, ...fields });
    return objects.get(id);
  }

  function find(id) {
    demand(objects.has(id), 'resource_missing', 404);
    return objects.get(id);
  }

  const all = (object) => [...objects.values()].filter((each) => each.object === object);
  const list = (object, field, form) => ({
    object: 'list',
    has_more: false,
    data: all(object)
      .filter((each) => each[field] === form[field])
      .reverse(),
  });

  function confirm(intent, form) {
    demand(intent.status === 'requires_payment_method', 'payment_intent_unexpected_state');
    const { customer, card } = find(form.payment_method);
    demand(customer === intent.customer);
    const challenged = card.last4 === '3184' || (card.last4 === '3155' && !form.off_session);
    if (card.last4 === '0341' || (challenged && form.off_session)) {
      const code = challenged ? 'authentication_required' : 'card_declined';
      throw new StripeFailure(402, { code, payment_intent: intent });
    }
    return Object.assign(intent, { status: challenged ? 'requires_action' : 'requires_capture' });
  }

  const routes = {
    'POST customers': () => make('cus', 'customer'),
    'DELETE customers/:id': (_form, { id }) => {
      for (const card of all('payment_method')) if (card.customer === id) card.customer = null;
      objects.delete(id);
      return { id, deleted: true };
    },
    'POST setup_intents': (form) =>
      make('seti', 'setup_intent', { customer: find(form.customer).id }),
    'GET payment_methods/:id': (_form, card) => card,
    'POST payment_methods/:id/detach': (_form, card) => {
      demand(card.customer);
      return Object.assign(card, { customer: null });
    },
    'POST payment_intents': (form) => {
      demand(!form['payment_method_types[0]'], 'parameter_unknown');
      demand(form.confirm && form.capture_method === 'manual', 'parameter_missing');
      demand(Number(form.amount) >= 50, 'amount_too_small');
      const intent = make('pi', 'payment_intent', {
        status: 'requires_payment_method',
        customer: find(form.customer).id,
        currency: form.currency,
        amount: Number(form.amount),
        amount_received: 0,
        metadata: { key: form['metadata[key]'] },
      });
      return confirm(intent, form);
    },
    'GET payment_intents': (form) => list('payment_intent', 'customer', form),
    'GET payment_intents/:id': (_form, intent) => intent,
    'POST payment_intents/:id/confirm': (form, intent) => confirm(intent, form),
    'POST payment_intents/:id/capture': (form, intent) => {
      const amount = Number(form.amount_to_capture ?? intent.amount);
      demand(intent.status === 'requires_capture', 'payment_intent_unexpected_state');
      demand(amount <= intent.amount, 'amount_too_large');
      demand(amount >= 50, 'amount_too_small');
      return Object.assign(intent, { status: 'succeeded', amount_received: amount });
    },
    'POST payment_intents/:id/cancel': (_form, intent) => {
      demand(intent.status.startsWith('requires_'), 'payment_intent_unexpected_state');
      return Object.assign(intent, { status: 'canceled' });
    },
    'POST refunds': (form) => {
      const amount = Number(form.amount);
      const total = list('refund', 'payment_intent', form)
        .data.filter(({ status }) => status !== 'failed')
        .reduce((sum, refund) => sum + refund.amount, amount);
      demand(total <= find(form.payment_intent).amount_received, 'amount_too_large');
      return make('re', 'refund', {
        status: balance.coversRefunds ? 'succeeded' : 'pending',
        payment_intent: form.payment_intent,
        amount,
        metadata: { key: form['metadata[key]'] },
      });
    },
    'GET refunds': (form) => list('refund', 'payment_intent', form),
    'GET refunds/:id': (_form, refund) => refund,
  };

  return { routes, make, find, all, balance };
}
