import { billingRoutes } from '@resort-taxi/domain/contract/billing.ts';
import { receiptRoutes } from '@resort-taxi/domain/contract/receipts.ts';
import { creditNoteIssuedJob } from '../billing/credit-notes.ts';
import { receiptIssuedJob } from '../billing/receipts.ts';
import type { Feature } from '../platform/feature.ts';
import { buildCreditNoteDocument, mailCreditNote } from './credit-note-document.ts';
import { emailReceipt } from './email-receipt.ts';
import { deferredReceiptMailJob, mailIssuedReceipt } from './mail-issued-receipt.ts';
import { buildReceiptDocument } from './receipt-document.ts';
import { renderPdf } from './render-pdf.ts';
import { findTripRider } from './trip-rider.ts';

export const receipts: Feature = {
  wire({ context, serve, handleJob }) {
    serve(receiptRoutes.pdf, async ({ caller, params }) => {
      const { language } = (await findTripRider(context, params.id)) ?? caller;
      return renderPdf(await buildReceiptDocument(context, caller, params.id, language));
    });
    serve(receiptRoutes.email, ({ caller, params, body }) =>
      emailReceipt(context, caller, params.id, body.address),
    );
    serve(billingRoutes.creditNotePdf, async ({ caller, params }) =>
      renderPdf(await buildCreditNoteDocument(context, caller, params.id)),
    );
    handleJob(creditNoteIssuedJob, mailCreditNote);
    handleJob(receiptIssuedJob, mailIssuedReceipt);
    handleJob(deferredReceiptMailJob, mailIssuedReceipt);
  },
};
