import { isDeepStrictEqual } from 'node:util';
import type { Authorization, PaymentProvider } from '@resort-taxi/server/providers.ts';
import { createHoldBook, holdReference, readHoldReference, testCards, type Hold } from './holds.ts';

const MINIMUM_CHARGE_CENTS = 50;
const SECRET_PREFIX = 'secret_';
const brands: Record<string, string> = { 3: 'amex', 4: 'visa', 5: 'mastercard' };

export interface PaymentStandIn extends PaymentProvider {
  holds(): Hold[];
  /** The rider answers the bank's 3-D Secure challenge. */
  authenticate(clientSecret: string, passes?: boolean): void;
  /** A week goes by with nothing captured. */
  expire(reference: string): void;
}

function authorizationOf({ state, reference }: Hold): Authorization {
  if (state === 'declined') return { state };
  if (state !== 'needs_authentication') return { state, reference };
  return { state, reference, clientSecret: SECRET_PREFIX + reference };
}

/** Answers as a remote service does: later, and with a rejection where the work throws. */
function answer<Result>(work: () => Result): Promise<Result> {
  return Promise.resolve().then(work);
}

/** A card processor in memory. Its tokens are test card numbers. */
export function createPaymentStandIn(): PaymentStandIn {
  const holds = createHoldBook();
  const removed = new Set<string>();
  const answers = new Map<string, { request: unknown; result: unknown }>();

  function once<Result>(request: { key: string }, work: () => Result): Promise<Result> {
    return answer(() => {
      const first = answers.get(request.key) ?? { request, result: work() };
      if (!isDeepStrictEqual(first.request, request)) {
        throw new Error(`The key ${request.key} was first used for another request`);
      }
      answers.set(request.key, first);
      return first.result as Result;
    });
  }

  return {
    cardFormKey: 'stand-in',
    holds: () => holds.all(),

    authenticate(clientSecret, passes = true) {
      const hold = holds.find(clientSecret.slice(SECRET_PREFIX.length), 'needs_authentication');
      if (hold.state === 'needs_authentication') hold.state = passes ? 'authorized' : 'declined';
    },

    expire(reference) {
      const hold = holds.find(reference);
      if (hold.state === 'authorized') hold.state = 'released';
    },

    createCustomer: ({ key }) => answer(() => ({ customer: `customer_${key}` })),
    removeCustomer: ({ customer }) => answer(() => void removed.add(customer)),
    beginCardSetup: ({ customer }) => answer(() => ({ clientSecret: `setup_${customer}` })),
    removeCard: ({ card }) => answer(() => void removed.add(card)),

    saveCard: ({ token }) =>
      answer(() => {
        const number = token.replace(/[\s-]/g, '');
        if (!/^\d{13,19}$/.test(number)) return null;
        const last4 = number.slice(-4);
        const brand = brands[number.charAt(0)] ?? 'unknown';
        return { reference: `card_${crypto.randomUUID()}_${last4}`, brand, last4 };
      }),

    async authorize(request) {
      const { key, customer, card, amountCents, riderPresent } = request;
      const hold = await once(request, () => {
        const last4 = card.slice(-4);
        if (last4 === testCards.declined || removed.has(card) || removed.has(customer)) return null;
        if (amountCents < MINIMUM_CHARGE_CENTS) return null;
        // Having been set up for later use, this card pays unchallenged while the rider is away.
        const challenged = last4 === testCards.challenged && riderPresent;
        const reference = holdReference(last4, amountCents, key);
        return holds.find(reference, challenged ? 'needs_authentication' : 'authorized');
      });
      return hold ? authorizationOf(hold) : { state: 'declined' };
    },

    checkAuthorization: ({ reference }) => answer(() => authorizationOf(holds.find(reference))),

    capture: (request) =>
      once(request, () => {
        const hold = holds.find(request.reference);
        if (hold.state === 'captured') return 'captured';
        if (hold.state !== 'authorized') return 'failed';
        if (readHoldReference(hold.reference).last4 === testCards.failsAtCapture) return 'failed';
        const { amountCents } = request;
        if (amountCents < MINIMUM_CHARGE_CENTS || amountCents > hold.amountCents) return 'failed';
        hold.state = 'captured';
        hold.capturedCents = amountCents;
        return 'captured';
      }),

    release: (request) =>
      once(request, () => {
        const hold = holds.find(request.reference);
        if (hold.state === 'captured') throw new Error('A captured hold cannot be released');
        hold.state = 'released';
      }),

    refund: (request) =>
      once(request, () => {
        const hold = holds.find(request.reference, 'captured');
        if (request.amountCents > hold.capturedCents - hold.refundedCents) {
          return { state: 'failed', reference: null };
        }
        hold.refundedCents += request.amountCents;
        return { state: 'refunded', reference: `refund_${request.key}` };
      }),

    checkRefund: ({ reference }) => answer(() => ({ state: 'refunded', reference })),
  };
}
