import type { PaymentProvider, RefundResult } from '@resort-taxi/server/providers.ts';
import type Stripe from 'stripe';
import { checked, nullIfRefused } from './errors.ts';

function resultOf({ id: reference, status }: Stripe.Refund): RefundResult {
  if (status === 'succeeded') return { state: 'refunded', reference };
  return { state: status === 'failed' || status === 'canceled' ? 'failed' : 'pending', reference };
}

export function stripeRefunds(stripe: Stripe): Pick<PaymentProvider, 'refund' | 'checkRefund'> {
  return {
    async refund({ key, reference, amountCents }) {
      // Stripe may forget a key after a day, and a late retry would then pay out twice.
      const earlier = await checked(stripe.refunds.list({ payment_intent: reference, limit: 100 }));
      const made = earlier.data.find(({ metadata }) => metadata?.key === key);
      if (made) return resultOf(made);

      const creation = stripe.refunds.create(
        { payment_intent: reference, amount: amountCents, metadata: { key } },
        { idempotencyKey: key },
      );
      const refund = await checked(creation).catch(nullIfRefused);
      return refund ? resultOf(refund) : { state: 'failed', reference: null };
    },

    async checkRefund({ reference }) {
      return resultOf(await checked(stripe.refunds.retrieve(reference)));
    },
  };
}
