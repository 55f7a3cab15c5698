import type { Context } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import { inTransaction } from '../platform/transaction.ts';
import { viewTrip } from '../trips/trip-view.ts';
import { composeMail } from './compose-mail.ts';
import { buildReceiptDocument } from './receipt-document.ts';
import { findTripRider } from './trip-rider.ts';

const DEFERRAL_SECONDS = 1;
const MAX_DEFERRALS = 30;

interface ReceiptMailPayload {
  tripId: string;
  deferralCount?: number;
}

export const deferredReceiptMailJob: Kind<ReceiptMailPayload> = { name: 'deferred_receipt_mail' };

/** Mails a new receipt to its rider. A pending capture defers it, so that it states the outcome. */
export async function mailIssuedReceipt(
  context: Context,
  { tripId, deferralCount = 0 }: ReceiptMailPayload,
): Promise<void> {
  const rider = await findTripRider(context, tripId);
  if (!rider?.email) return;

  const { paymentStatus } = await viewTrip(context, rider, tripId);
  if (paymentStatus === 'authorized' && deferralCount < MAX_DEFERRALS) {
    const payload = { tripId, deferralCount: deferralCount + 1 };
    return inTransaction(context, (tx) =>
      enqueue(tx, deferredReceiptMailJob, payload, { afterSeconds: DEFERRAL_SECONDS }),
    );
  }

  const document = await buildReceiptDocument(context, rider, tripId, rider.language);
  await context.providers.mail.send(await composeMail(document, rider.email));
}
