import { stripeWebhook } from '@resort-taxi/production/providers/stripe/webhook.ts';
import Fastify from 'fastify';
import { describe, expect, test, vi } from 'vitest';
import { stripeEvent, stripeKeys } from './loopback/stripe.ts';
import { withStripe } from './payment-set-up.ts';

describe('Stripe', () => {
  test('is never sent a card number, and no rider can save another’s card', async () => {
    const { payments, stripe, saveCard, cards } = await withStripe();
    const { reference } = await saveCard(cards.good);
    const { customer } = await payments.createCustomer({ key: 'another rider' });
    expect(await payments.saveCard({ customer, token: reference })).toBeNull();
    expect(await payments.saveCard({ customer, token: cards.good })).toBeNull();
    expect(JSON.stringify(stripe.requests)).not.toContain(cards.good);
  });

  test('turns a bank’s demand for an absent rider into a challenge for later', async () => {
    const { payments, stripe, holdRequest, cards } = await withStripe();
    const request = await holdRequest(cards.alwaysChallenged, { riderPresent: false });
    const challenge = await payments.authorize(request);
    expect(challenge.state).toBe('needs_authentication');

    stripe.authenticate(challenge.clientSecret);

    expect((await payments.authorize(request)).state).toBe('authorized');
    expect(stripe.payments()).toMatchObject([{ amount: 2560, currency: 'cad' }]);
  });

  test('throws when a hold times out, and the retry finds that same hold', async () => {
    const { payments, stripe, connect, holdRequest } = await withStripe();
    const request = await holdRequest();
    stripe.intercept((incoming, answer) => void answer(incoming));
    await expect(connect({ timeoutMs: 100 }).authorize(request)).rejects.toThrow(/timeout/);

    stripe.intercept(null);

    expect((await payments.authorize(request)).state).toBe('authorized');
    expect(stripe.payments()).toHaveLength(1);
  });

  test('finds a hold and a capture that went through behind a 500', async () => {
    const { payments, stripe, holdRequest, captured } = await withStripe();
    const request = await holdRequest();
    stripe.crashAfterNextWrite();
    const { state, reference } = await payments.authorize(request);
    expect(state).toBe('authorized');

    const fare = { key: 'fare', reference, amountCents: 2048 };
    stripe.crashAfterNextWrite();
    await expect(payments.capture(fare)).rejects.toMatchObject({ statusCode: 500 });
    expect(await payments.capture(fare)).toBe('captured');
    expect(captured()).toEqual([2048]);
  });

  test('takes neither a gateway’s error page nor a wrong key for an answer', async () => {
    const { payments, stripe, connect, holdRequest, customer } = await withStripe();
    const request = await holdRequest();
    const locked = connect({ secretKey: 'sk_test_revoked' });
    await expect(locked.authorize(request)).rejects.toMatchObject({ statusCode: 401 });

    stripe.intercept(() => ({ status: 403, body: { message: 'Forbidden' } }));
    await expect(payments.authorize(request)).rejects.toThrow('403');
    await expect(payments.removeCustomer({ customer })).rejects.toThrow('403');
  });

  test('refunds once, even when the retry comes after the key is forgotten', async () => {
    const { payments, stripe, hold, capture } = await withStripe();
    const { reference } = await hold();
    await capture(reference, 2048);
    const request = { key: 'goodwill', reference, amountCents: 500 };
    await payments.refund(request);
    stripe.forgetKeys();
    await payments.refund(request);
    expect(stripe.refunds()).toHaveLength(1);
  });

  test('reports a refund that waits for funds, then fails', async () => {
    const { payments, stripe, hold, capture, refund } = await withStripe();
    stripe.balance.coversRefunds = false;
    const { reference } = await hold();
    await capture(reference, 2048);
    const pending = await refund(reference, 500);
    expect(pending.state).toBe('pending');
    stripe.find(pending.reference).status = 'failed';
    expect((await payments.checkRefund(pending)).state).toBe('failed');
  });
});

describe('Stripe’s webhook', () => {
  const intent = { id: 'pi_1', object: 'payment_intent', status: 'canceled' };
  const canceled = (options) => stripeEvent('payment_intent.canceled', intent, options);

  function setUp() {
    const recheckPayment = vi.fn(async () => {});
    const http = Fastify().register(stripeWebhook, { ...stripeKeys, recheckPayment });
    return { recheckPayment, deliver: async (event) => (await http.inject(event)).statusCode };
  }

  test('has the payment behind each event looked at again', async () => {
    const { deliver, recheckPayment } = setUp();
    for (const event of [
      canceled(),
      stripeEvent('refund.failed', { id: 're_1', object: 'refund', payment_intent: 'pi_2' }),
      stripeEvent('customer.created', { id: 'cus_1', object: 'customer' }),
    ]) {
      expect(await deliver(event)).toBe(200);
    }
    expect(recheckPayment.mock.calls).toEqual([['pi_1'], ['pi_2']]);
  });

  test('answers with an error when that fails, so that Stripe sends it again', async () => {
    const { deliver, recheckPayment } = setUp();
    recheckPayment.mockRejectedValue(new Error('The database is down'));
    expect(await deliver(canceled())).toBe(500);
  });

  test.each([
    ['no signature', () => ({ ...canceled(), headers: { 'content-type': 'application/json' } })],
    ['another secret', () => canceled({ secret: 'whsec_other' })],
    ['an old signature', () => canceled({ ageSeconds: 310 })],
    ['a changed body', () => ({ ...canceled(), body: canceled().body })],
  ])('refuses an event with %s', async (_fault, event) => {
    const { deliver, recheckPayment } = setUp();
    expect(await deliver(event())).toBe(400);
    expect(recheckPayment).not.toHaveBeenCalled();
  });
});
