import { billingRoutes } from '@resort-taxi/domain/contract/billing.ts';
import { cardRoutes } from '@resort-taxi/domain/contract/cards.ts';
import type { Feature } from '../platform/feature.ts';
import { createActionHandler } from '../platform/http/action-handler.ts';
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
import { creditNoteMessage, describeCreditNote } from './credit-note-message.ts';
import { issueCreditNote } from './credit-notes.ts';
import { recordManualPayment } from './manual-payments.ts';
import { recordManualRefund } from './manual-refunds.ts';
import { advancePaymentJob } from './payments.ts';
import { listUnpaidReceipts, readBill } from './read-bill.ts';
import { advanceRefund, advanceRefundJob } from './refunds.ts';
import { addTip, payBalance } from './rider-charges.ts';
import { migrations } from './tables.ts';
import { describeTipRefund, refundTip, tipRefundMessage } from './tip-refunds.ts';

export const billing: Feature = {
  migrations,
  wire({ context, serve, handleJob, live }) {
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

    serve(billingRoutes.bill, ({ caller, params }) => readBill(context, caller, params.id));
    serve(billingRoutes.unpaid, async ({ caller }) => ({
      items: await listUnpaidReceipts(context, caller.id),
      next: null,
    }));
    serve(billingRoutes.pay, createActionHandler(context, payBalance, readBill));
    serve(billingRoutes.tip, createActionHandler(context, addTip, readBill));
    serve(billingRoutes.issueCreditNote, createActionHandler(context, issueCreditNote, readBill));
    serve(
      billingRoutes.recordManualRefund,
      createActionHandler(context, recordManualRefund, readBill),
    );
    serve(
      billingRoutes.recordManualPayment,
      createActionHandler(context, recordManualPayment, readBill),
    );
    serve(billingRoutes.refundTip, createActionHandler(context, refundTip, readBill));

    live.inbox.describe(tipRefundMessage, describeTipRefund);
    live.inbox.describe(creditNoteMessage, (reader, { creditNoteId }) =>
      describeCreditNote(context, reader, creditNoteId),
    );
    handleJob(advanceRefundJob, advanceRefund, { mostAttempts: Infinity });
    handleJob(advancePaymentJob, advancePayment, { mostAttempts: Infinity });
    handleJob(forgetCardJob, forgetCard);
  },
};
