import { cardRoutes } from '@resort-taxi/domain/contract/cards.ts';
import type { Feature } from '../platform/feature.ts';
import { advancePayment } from './advance-payment.ts';
import {
  beginCardSetup,
  forgetCard,
  forgetCardJob,
  listCards,
  makeDefaultCard,
  removeCard,
  saveCard,
} from './cards.ts';
import { advancePaymentJob } from './payments.ts';
import { migrations } from './tables.ts';

export const billing: Feature = {
  migrations,
  wire({ context, serve, handleJob }) {
    serve(cardRoutes.list, async ({ caller }) => ({
      items: await listCards(context, caller.id),
      next: null,
    }));
    serve(cardRoutes.beginSetup, ({ caller }) => beginCardSetup(context, caller));
    serve(cardRoutes.save, ({ caller, body }) => saveCard(context, caller, body.token));
    serve(cardRoutes.makeDefault, ({ caller, params }) =>
      makeDefaultCard(context, caller, params.id),
    );
    serve(cardRoutes.remove, ({ caller, params }) => removeCard(context, caller, params.id));
    handleJob(advancePaymentJob, advancePayment, { mostAttempts: Infinity });
    handleJob(forgetCardJob, forgetCard);
  },
};
