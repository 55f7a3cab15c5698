import { createPaymentStandIn } from '@resort-taxi/dev/stand-ins/payments.ts';
import { describe, expect, test } from 'vitest';
import { withStandIn, withStripe } from './payment-set-up.ts';

describe.each([
  ['the stand-in', withStandIn],
  ['Stripe', withStripe],
])('payments through %s', (_name, setUp) => {
  test('one key makes one customer', async () => {
    const { payments, customer } = await setUp();
    const first = await payments.createCustomer({ key: 'rider' });
    expect(await payments.createCustomer({ key: 'rider' })).toEqual(first);
    expect(first.customer).not.toBe(customer);
  });

  test('a card is saved by brand and last digits, and a bad token is not', async () => {
    const { payments, customer, saveCard, cards } = await setUp();
    const card = await saveCard(cards.good);
    expect(card).toMatchObject({ brand: 'visa', last4: '4242' });
    expect(card.reference).not.toContain(cards.good);
    for (const token of ['pm_unknown', '../customers', '42']) {
      expect(await payments.saveCard({ customer, token })).toBeNull();
    }
  });

  test('a repeated hold and capture take the fare once', async () => {
    const { payments, holdRequest, stateOf, captured } = await setUp();
    const request = await holdRequest();
    const hold = await payments.authorize(request);
    expect(hold.state).toBe('authorized');
    expect(await payments.authorize(request)).toEqual(hold);

    const capture = { key: 'fare', reference: hold.reference, amountCents: 2048 };
    expect(await payments.capture(capture)).toBe('captured');
    expect(await payments.capture(capture)).toBe('captured');
    expect(await stateOf(hold.reference)).toBe('captured');
    expect(captured()).toEqual([2048]);
  });

  test('a key cannot be used for another amount', async () => {
    const { payments, holdRequest } = await setUp();
    const request = await holdRequest();
    await payments.authorize(request);
    await expect(payments.authorize({ ...request, amountCents: 9000 })).rejects.toThrow();
  });

  test('a card that saved can still be declined, as is less than 50 cents', async () => {
    const { hold, cards } = await setUp();
    expect(await hold(cards.declined)).toEqual({ state: 'declined' });
    expect(await hold(cards.good, { amountCents: 49 })).toEqual({ state: 'declined' });
    expect(await hold(cards.good, { amountCents: 50 })).toMatchObject({ state: 'authorized' });
  });

  test.each(['removeCard', 'removeCustomer'])(
    '%s can repeat, and ends the card',
    async (remove) => {
      const { payments, holdRequest } = await setUp();
      const request = await holdRequest();
      await payments[remove](request);
      await payments[remove](request);
      expect(await payments.authorize(request)).toEqual({ state: 'declined' });
    },
  );

  test('a fare above the hold needs a second charge', async () => {
    const { hold, capture, captured, cards } = await setUp();
    const first = await hold();
    expect(await capture(first.reference, 9230)).toBe('failed');
    expect(await capture(first.reference, 2560)).toBe('captured');
    const rest = await hold(cards.good, { amountCents: 6670, riderPresent: false });
    expect(await capture(rest.reference, 6670)).toBe('captured');
    expect(captured()).toEqual([2560, 6670]);
  });

  test.each(['released', 'expired'])('a hold that is %s cannot be captured', async (how) => {
    const { hold, release, capture, stateOf, bank } = await setUp();
    const { reference } = await hold();
    await (how === 'released' ? release(reference) : bank.expire(reference));
    expect(await stateOf(reference)).toBe('released');
    expect(await capture(reference, 2048)).toBe('failed');
    await expect(release(reference)).resolves.toBeUndefined();
  });

  test('a captured hold cannot be released', async () => {
    const { hold, release, capture } = await setUp();
    const { reference } = await hold();
    await capture(reference, 525);
    await expect(release(reference)).rejects.toThrow(/captured/);
  });

  test.each([
    [true, 'authorized'],
    [false, 'declined'],
  ])('a 3-D Secure challenge (passed: %s) ends %s', async (passes, state) => {
    const { payments, holdRequest, capture, stateOf, cards, bank } = await setUp();
    const request = await holdRequest(cards.challenged);
    const challenge = await payments.authorize(request);
    expect(challenge.state).toBe('needs_authentication');
    expect(await capture(challenge.reference, 2048)).toBe('failed');

    bank.authenticate(challenge.clientSecret, passes);

    expect(await stateOf(challenge.reference)).toBe(state);
    expect(await payments.authorize(request)).toMatchObject({ state });
  });

  test('an unanswered challenge can be released', async () => {
    const { hold, release, stateOf, cards } = await setUp();
    const { reference } = await hold(cards.challenged);
    await release(reference);
    expect(await stateOf(reference)).toBe('released');
  });

  test('a card set up for later pays unchallenged while the rider is away', async () => {
    const { hold, cards } = await setUp();
    expect((await hold(cards.challenged, { riderPresent: false })).state).toBe('authorized');
  });

  test('refunds count once each, up to what was captured', async () => {
    const { payments, hold, capture, refund } = await setUp();
    const { reference } = await hold();
    expect((await refund(reference, 100)).state).toBe('failed');
    await capture(reference, 2048);

    const request = { key: 'goodwill', reference, amountCents: 1000 };
    const first = await payments.refund(request);
    expect(first.state).toBe('refunded');
    expect(await payments.refund(request)).toEqual(first);
    expect(await payments.checkRefund(first)).toEqual(first);
    expect((await refund(reference, 1049)).state).toBe('failed');
    expect((await refund(reference, 1048)).state).toBe('refunded');
  });
});

describe('the stand-in', () => {
  test('holds the card ending 0119, typed with spaces, then fails at capture', async () => {
    const { hold, capture } = await withStandIn();
    const { state, reference } = await hold('4000 0000 0000 0119');
    expect(state).toBe('authorized');
    expect(await capture(reference, 2048)).toBe('failed');
  });

  test('takes up its cards and holds after every restart', async () => {
    const request = await (await withStandIn()).holdRequest();
    const { reference } = await createPaymentStandIn().authorize(request);
    const fare = { key: 'fare', reference, amountCents: 2048 };
    expect(await createPaymentStandIn().capture({ ...fare, amountCents: 2561 })).toBe('failed');
    expect(await createPaymentStandIn().capture(fare)).toBe('captured');
    expect((await createPaymentStandIn().refund(fare)).state).toBe('refunded');
  });
});
