import { receiptRefusals } from '@resort-taxi/domain/contract/receipts.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { HOUR } from '@resort-taxi/domain/time.ts';
import { parseEmail } from '../accounts/contact.ts';
import type { Context, Person } from '../platform/context.ts';
import { takeQuota } from '../platform/quota.ts';
import { composeMail } from './compose-mail.ts';
import { buildReceiptDocument } from './receipt-document.ts';
import { findTripRider } from './trip-rider.ts';

export const HOURLY_LIMIT_PER_RECEIPT = 5;
const HOURLY_LIMIT_PER_SENDER = 30;

async function takeMailQuota(context: Context, sender: Person, tripId: string): Promise<void> {
  const quotas = [
    { key: `receipt mail ${sender.id} ${tripId}`, limit: HOURLY_LIMIT_PER_RECEIPT },
    { key: `receipt mail ${sender.id}`, limit: HOURLY_LIMIT_PER_SENDER },
  ];
  for (const quota of quotas) {
    const isAllowed = await takeQuota(context, { ...quota, windowSeconds: HOUR });
    if (!isAllowed) throw new Refusal(receiptRefusals.too_many_receipt_emails);
  }
}

/** Sends during the request rather than from a job, so that `typedAddress` is never stored. */
export async function emailReceipt(
  context: Context,
  sender: Person,
  tripId: string,
  typedAddress?: string,
): Promise<void> {
  const rider = await findTripRider(context, tripId);
  const document = await buildReceiptDocument(context, sender, tripId, (rider ?? sender).language);

  const defaultAddress = sender.role === 'driver' ? null : rider?.email;
  const address = typedAddress ? parseEmail(typedAddress) : defaultAddress;
  if (!address) throw new Refusal(receiptRefusals.invalid_email);
  await takeMailQuota(context, sender, tripId);

  const mail = await composeMail(document, address);
  const delivery = await context.providers.mail.send(mail).catch((error: { code?: string }) => {
    // SMTP error messages quote the recipient, so only the error's code is logged.
    context.log.error({ code: error.code, tripId }, 'Cannot send a receipt e-mail');
    throw new Refusal(receiptRefusals.email_not_sent);
  });
  if (delivery === 'undeliverable') throw new Refusal(receiptRefusals.email_undeliverable);
}
