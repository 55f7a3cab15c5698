import { billingRefusals, type TipRefundRequest } from '@resort-taxi/domain/contract/billing.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { createFormat } from '@resort-taxi/domain/format.ts';
import { catalogue } from '@resort-taxi/domain/language.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Context, Person } from '../platform/context.ts';
import type { Kind } from '../platform/kind.ts';
import { queueMessage, type MessageBody } from '../platform/live/messages.ts';
import { inTransaction } from '../platform/transaction.ts';
import { announceBillChange } from './bill-change.ts';
import { getBilledTrip } from './billed-trip.ts';
import { lockBalance, readLedgerTotals, writeLedger } from './ledger.ts';
import { isRefundRecorded } from './manual-refunds.ts';
import { queueCardRefund } from './refunds.ts';

interface TipRefund {
  tripId: string;
  amountCents: number;
}

export const tipRefundMessage: Kind<TipRefund> = { name: 'tip_refund' };

const alertText = catalogue({
  en: {
    title: (amount: string) => `Your ${amount} tip is being refunded`,
    body: 'See your receipt for details.',
  },
  fr: {
    title: (amount) => `Votre pourboire de ${amount} sera remboursé`,
    body: 'Voyez les détails sur votre reçu.',
  },
});

export function describeTipRefund(
  reader: Person,
  { tripId, amountCents }: TipRefund,
): Promise<MessageBody> {
  const text = alertText[reader.language];
  const { money } = createFormat(reader.language, false);
  return Promise.resolve({
    type: 'news',
    about: 'tip_refund',
    id: tripId,
    alert: {
      title: text.title(money(amountCents)),
      body: text.body,
      href: `/trips/${tripId}?from=history`,
      channel: 'messages',
    },
  });
}

/** Issues no credit note, because a tip is not on the receipt and carries no tax. */
export function refundTip(
  context: Context,
  manager: Pick<Person, 'id'>,
  tripId: string,
  { id, reason }: TipRefundRequest,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const { riderId } = await getBilledTrip(tx, tripId);
    await lockBalance(tx, tripId);
    if (await isRefundRecorded(tx, id, tripId)) return;
    const { tipCents: amountCents } = await readLedgerTotals(tx, tripId);
    if (amountCents === 0) throw new Refusal(billingRefusals.no_tip_to_refund);

    const latestTip = await tx.db
      .selectFrom('payments')
      .select('id')
      .where('tripId', '=', tripId)
      .where('purpose', '=', 'tip')
      .where('state', '=', 'captured')
      .orderBy('number', 'desc')
      .executeTakeFirstOrThrow();
    await writeLedger(tx, tripId, { tip_credit: -amountCents });
    await queueCardRefund(tx, { id, tripId, paymentId: latestTip.id, amountCents });
    await recordAction(tx, manager, { action: 'refund_tip', subjectId: tripId, reason });
    await announceBillChange(tx, tripId);
    if (riderId)
      await queueMessage(tx, riderId, tipRefundMessage, { tripId, amountCents }, { alerts: true });
  });
}
