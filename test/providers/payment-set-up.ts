import { randomUUID } from 'node:crypto';
import { createPaymentStandIn } from '@resort-taxi/dev/stand-ins/payments.ts';
import { createStripePayments } from '@resort-taxi/production/providers/stripe/payments.ts';
import { forThisTest } from './for-this-test.ts';
import { startStripe, stripeKeys } from './loopback/stripe.ts';

const cards = { good: '4242424242424242', challenged: '4000002500003155' };

/** A customer, and the steps that a ride takes them through, each under a new key. */
async function withCustomer(payments, enterCard) {
  const { customer } = await payments.createCustomer({ key: randomUUID() });
  const step = (name) => (reference, amountCents) =>
    payments[name]({ key: randomUUID(), reference, amountCents });

  async function saveCard(number) {
    const { clientSecret } = await payments.beginCardSetup({ customer });
    return payments.saveCard({ customer, token: enterCard(clientSecret, number) });
  }

  async function holdRequest(number = cards.good, changes = {}) {
    const card = (await saveCard(number)).reference;
    return { key: randomUUID(), customer, card, amountCents: 2560, riderPresent: true, ...changes };
  }

  return {
    payments,
    customer,
    saveCard,
    holdRequest,
    hold: async (number, changes) => payments.authorize(await holdRequest(number, changes)),
    stateOf: async (reference) => (await payments.checkAuthorization({ reference })).state,
    capture: step('capture'),
    release: step('release'),
    refund: step('refund'),
  };
}

export async function withStandIn() {
  const payments = createPaymentStandIn();
  return {
    ...(await withCustomer(payments, (_secret, number) => number)),
    cards: { ...cards, declined: '4000000000000002' },
    bank: payments,
    captured: () => payments.holds().map(({ capturedCents }) => capturedCents),
  };
}

export async function withStripe() {
  const stripe = await forThisTest(startStripe);
  const payments = createStripePayments({ ...stripeKeys, apiUrl: stripe.url });
  return {
    ...(await withCustomer(payments, stripe.enterCard)),
    cards: { ...cards, declined: '4000000000000341', alwaysChallenged: '4000002760003184' },
    stripe,
    bank: stripe,
    captured: () => stripe.payments().map(({ amount_received }) => amount_received),
    /** Another client of the same account. */
    connect: (changes) => createStripePayments({ ...stripeKeys, apiUrl: stripe.url, ...changes }),
  };
}
