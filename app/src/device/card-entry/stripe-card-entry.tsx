import { lazy, Suspense } from 'react';
import { LoadingState } from '../../ui/states.tsx';
import type { CardEntry } from './card-entry.ts';

// Stripe's code loads only for a rider who adds a card or whose bank asks a question.
const StripeForm = lazy(async () => ({ default: (await import('./stripe-form')).StripeForm }));

export const stripeCardEntry: CardEntry = {
  Form: (props) => (
    <Suspense fallback={<LoadingState />}>
      <StripeForm {...props} />
    </Suspense>
  ),
  authenticate: async (payment) => (await import('./stripe-form')).authenticate(payment),
};
