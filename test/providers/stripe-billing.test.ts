import { randomUUID } from 'node:crypto';
import { cardRoutes } from '@resort-taxi/domain/contract/cards.ts';
import { stopRoutes } from '@resort-taxi/domain/contract/stops.ts';
import { HOUR } from '@resort-taxi/domain/time.ts';
import { registerWebhooks } from '@resort-taxi/production/http/webhooks.ts';
import { createStripePayments } from '@resort-taxi/production/providers/stripe/payments.ts';
import { test as base, expect } from 'vitest';
import {
  addTip,
  endRide,
  issueCreditNote,
  payBalance,
  readBill,
  saveCard,
} from '../support/billing.ts';
import { about, cards, north, pickup, rideUntil, routerOf } from '../support/rides.ts';
import { startWorld } from '../support/world.ts';
import { startStripe, stripeEvent, stripeKeys } from './loopback/stripe.ts';

// The server's billing flows, through the Stripe provider and its SDK.

const FARE_CENTS = 2048;
const LAST_FIX_INDEX = 120;
const DECLINING_CARD = '4000000000000341';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest parses dependencies from this pattern.
  async stripe({}, use) {
    const stripe = await startStripe();
    await use(stripe);
    await stripe.stop();
  },
  async world({ stripe }, use) {
    const settings = { ...stripeKeys, apiUrl: stripe.url };
    const world = await startWorld({
      providers: { payments: createStripePayments(settings), routing: routerOf(5, 10) },
      extend: (http, context) => registerWebhooks(http, context, { stripe: settings }),
    });
    await use(world);
    await world.stop();
  },
  async startedRide({ stripe, world }, use) {
    const rider = await world.rider();
    await addCard(stripe, rider, cards.good);
    await use(await rideUntil(world, 'in_progress', { rider, paymentMethod: 'card' }));
  },
  async paidRide({ world, startedRide }, use) {
    await endRide(world, startedRide, LAST_FIX_INDEX);
    await use(startedRide);
  },
  /** Its hold expired before the capture, so the whole fare is owing. */
  async unpaidRide({ stripe, world, startedRide }, use) {
    stripe.expire(stripe.payments()[0].id);
    await endRide(world, startedRide, LAST_FIX_INDEX);
    await use(startedRide);
  },
});

async function addCard(stripe, rider, cardNumber) {
  const { clientSecret } = await rider.call(cardRoutes.beginSetup);
  await saveCard(rider, stripe.enterCard(clientSecret, cardNumber));
}

async function sendWebhook(world, type, object) {
  const { url, ...request } = stripeEvent(type, object);
  expect((await fetch(world.url + url, request)).status).toBe(200);
}

async function refundFare(world, trip, amountCents) {
  await issueCreditNote(await world.agent(), trip, amountCents);
  await world.advance();
}

const listCapturedCents = (stripe) => stripe.payments().map((intent) => intent.amount_received);

test('a changed destination charges the excess as a second payment', async ({
  stripe,
  world,
  startedRide,
}) => {
  const { rider, trip } = startedRide;
  world.providers.routing = routerOf(32, 30);
  const place = { label: 'Pemberton', ...north(pickup, 32_000) };
  await rider.call(stopRoutes.change, about(trip, { stop: 'dropoff', place }));

  // 5 km in 70 min costs 48.83, of which the first hold covers 25.60.
  await world.advance(HOUR);
  await endRide(world, startedRide, LAST_FIX_INDEX);

  expect(listCapturedCents(stripe)).toEqual([2560, 2323]);
});

test('a tip is a second payment', async ({ stripe, paidRide: { rider, trip } }) => {
  expect(await addTip(rider, trip, 300)).toMatchObject({ tipCents: 300, owingCents: 0 });
  expect(listCapturedCents(stripe)).toEqual([FARE_CENTS, 300]);
});

test('a tip with 3-D Secure is captured once, whatever order its webhooks arrive in', async ({
  stripe,
  world,
  paidRide: { rider, trip },
}) => {
  await addCard(stripe, rider, cards.challenged);
  const tipId = randomUUID();
  const { clientSecret } = await addTip(rider, trip, 300, tipId).catch((refusal) => refusal);
  const staleIntent = structuredClone(stripe.payments()[1]);

  stripe.authenticate(clientSecret);
  await sendWebhook(world, 'payment_intent.amount_capturable_updated', stripe.payments()[1]);
  await addTip(rider, trip, 300, tipId);
  await sendWebhook(world, 'payment_intent.succeeded', stripe.payments()[1]);
  await sendWebhook(world, 'payment_intent.requires_action', staleIntent);
  await world.advance(HOUR);

  expect(await readBill(rider, trip)).toMatchObject({ tipCents: 300, owingCents: 0 });
  expect(listCapturedCents(stripe)).toEqual([FARE_CENTS, 300]);
});

test('a tip whose 3-D Secure challenge is abandoned is cancelled', async ({
  stripe,
  world,
  paidRide: { rider, trip },
}) => {
  await addCard(stripe, rider, cards.challenged);
  await expect(addTip(rider, trip, 300)).rejects.toMatchObject({ code: 'authentication_required' });

  await world.advance(HOUR);

  expect(stripe.payments()[1].status).toBe('canceled');
  expect(await readBill(rider, trip)).toMatchObject({ tipCents: 0, owingCents: 0, canTip: true });
});

test('a rider pays the balance of an expired hold', async ({
  stripe,
  unpaidRide: { rider, trip },
}) => {
  expect(await payBalance(rider, trip)).toMatchObject({ owingCents: 0 });
  expect(listCapturedCents(stripe)).toEqual([0, FARE_CENTS]);
});

test('a declined balance payment stays owing', async ({ stripe, unpaidRide: { rider, trip } }) => {
  await addCard(stripe, rider, DECLINING_CARD);

  await expect(payBalance(rider, trip)).rejects.toMatchObject({ code: 'card_declined' });
  expect(await readBill(rider, trip)).toMatchObject({ owingCents: FARE_CENTS });
});

test('a balance payment that succeeds behind a 500 is charged once', async ({
  stripe,
  unpaidRide: { rider, trip },
}) => {
  stripe.crashAfterNextWrite();

  expect(await payBalance(rider, trip)).toMatchObject({ owingCents: 0 });
  expect(listCapturedCents(stripe)).toEqual([0, FARE_CENTS]);
});

test('a credit note leaves no balance below Stripe’s minimum charge', async ({
  world,
  unpaidRide: { rider, trip },
}) => {
  await refundFare(world, trip, FARE_CENTS - 20);

  expect(await readBill(rider, trip)).toMatchObject({ owingCents: 0 });
});

test('partial refunds go to the fare’s payment and not the tip’s', async ({
  stripe,
  world,
  paidRide: { rider, trip },
}) => {
  await addTip(rider, trip, 300);

  await refundFare(world, trip, 500);
  await refundFare(world, trip, FARE_CENTS - 500);

  const farePaymentId = stripe.payments()[0].id;
  expect(stripe.refunds()).toMatchObject([
    { payment_intent: farePaymentId, amount: 500 },
    { payment_intent: farePaymentId, amount: FARE_CENTS - 500 },
  ]);
});

test('a refund that fails later is due once, although its webhook repeats', async ({
  stripe,
  world,
  paidRide: { rider, trip },
}) => {
  await refundFare(world, trip, 500);
  const [refund] = stripe.refunds();

  refund.status = 'failed';
  await sendWebhook(world, 'refund.failed', refund);
  await sendWebhook(world, 'refund.failed', refund);

  expect(await readBill(rider, trip)).toMatchObject({ refundPendingCents: 0, refundDueCents: 500 });
});

test.for([
  [409, 'idempotency_key_in_use'],
  [429, 'lock_timeout'],
])(
  'a refund answered with %d %s is retried',
  async ([status, code], { stripe, world, paidRide }) => {
    const failure = { status, body: { error: { type: 'invalid_request_error', code } } };
    stripe.intercept((request, respond) =>
      request.method === 'POST' ? failure : respond(request),
    );
    await refundFare(world, paidRide.trip, 500);

    stripe.intercept(null);
    await world.advance(HOUR);

    expect(stripe.refunds()).toMatchObject([{ amount: 500, status: 'succeeded' }]);
  },
);
