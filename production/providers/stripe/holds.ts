import type { Authorization, PaymentProvider } from '@resort-taxi/server/providers.ts';
import Stripe from 'stripe';
import { findCard } from './cards.ts';
import { checked, hasCode, isRefusal, nullIfRefused } from './errors.ts';

type Holds = Pick<PaymentProvider, 'authorize' | 'checkAuthorization' | 'capture' | 'release'>;
type HoldRequest = Parameters<Holds['authorize']>[0];

function authorizationOf(intent: Stripe.PaymentIntent): Authorization {
  const { id: reference, status, client_secret: clientSecret } = intent;
  if (status === 'requires_capture') return { state: 'authorized', reference };
  if (status === 'succeeded') return { state: 'captured', reference };
  if (status === 'canceled') return { state: 'released', reference };
  if (status === 'requires_payment_method') return { state: 'declined' };
  if (status === 'requires_action' && clientSecret) {
    return { state: 'needs_authentication', reference, clientSecret };
  }
  throw new Error(`Payment ${reference} is not settled yet: ${status}`);
}

async function readHold(stripe: Stripe, reference: string): Promise<Authorization> {
  return authorizationOf(await checked(stripe.paymentIntents.retrieve(reference)));
}

async function placeHold(stripe: Stripe, request: HoldRequest): Promise<Authorization> {
  const creation = stripe.paymentIntents.create(
    {
      amount: request.amountCents,
      currency: 'cad',
      customer: request.customer,
      payment_method: request.card,
      allowed_payment_method_types: ['card'],
      capture_method: 'manual',
      confirm: true,
      ...(request.riderPresent ? { use_stripe_sdk: true } : { off_session: true }),
      metadata: { key: request.key },
    },
    { idempotencyKey: request.key },
  );
  const intent = await checked(creation);
  // A replay is the first answer again, from before the rider met any challenge.
  const replayed = intent.lastResponse.headers['idempotent-replayed'] === 'true';
  return replayed ? readHold(stripe, intent.id) : authorizationOf(intent);
}

/**
 * A bank that wants 3-D Secure while the rider is away declines. Confirming that payment again as
 * if they were present makes it the same kind of challenge as any other, for the app to show later.
 */
async function reopenForChallenge(
  stripe: Stripe,
  reference: string,
  { key, card }: HoldRequest,
): Promise<Authorization> {
  const confirmation = stripe.paymentIntents.confirm(
    reference,
    { payment_method: card, use_stripe_sdk: true },
    { idempotencyKey: `${key}:challenge` },
  );
  await checked(confirmation).catch(nullIfRefused);
  return readHold(stripe, reference);
}

async function explainFailedHold(
  stripe: Stripe,
  request: HoldRequest,
  error: unknown,
): Promise<Authorization> {
  if (error instanceof Stripe.errors.StripeCardError) {
    return error.code === 'authentication_required' && error.payment_intent
      ? reopenForChallenge(stripe, error.payment_intent.id, request)
      : { state: 'declined' };
  }
  if (hasCode(error, 'amount_too_small')) return { state: 'declined' };
  // The refusal of a removed card has no code of its own.
  if (isRefusal(error) && (await findCard(stripe, request.card))?.customer !== request.customer) {
    return { state: 'declined' };
  }
  // Stripe replays its own 500 for a day, even where the hold went through, so look for the hold.
  if (error instanceof Stripe.errors.StripeAPIError) {
    const recent = await checked(stripe.paymentIntents.list({ customer: request.customer }));
    const placed = recent.data.find(({ metadata }) => metadata.key === request.key);
    if (placed) return authorizationOf(placed);
  }
  throw error;
}

/**
 * A hold ends once, so a capture or cancel needs no key of ours, under which a failure would be
 * replayed. Where Stripe refuses, the hold's own state says how it ended.
 */
async function endHold(
  stripe: Stripe,
  reference: string,
  ending: Promise<Stripe.Response<Stripe.PaymentIntent>>,
): Promise<Authorization['state']> {
  const intent = await checked(ending).catch(nullIfRefused);
  return (intent ? authorizationOf(intent) : await readHold(stripe, reference)).state;
}

export function stripeHolds(stripe: Stripe): Holds {
  return {
    authorize: (request) =>
      placeHold(stripe, request).catch((error) => explainFailedHold(stripe, request, error)),

    checkAuthorization: ({ reference }) => readHold(stripe, reference),

    async capture({ reference, amountCents }) {
      const capture = stripe.paymentIntents.capture(reference, { amount_to_capture: amountCents });
      return (await endHold(stripe, reference, capture)) === 'captured' ? 'captured' : 'failed';
    },

    async release({ reference }) {
      const state = await endHold(stripe, reference, stripe.paymentIntents.cancel(reference));
      if (state !== 'released') throw new Error(`Payment ${reference} is ${state}, not released`);
    },
  };
}
