import { createFormat } from '@resort-taxi/domain/format.ts';
import { catalogue } from '@resort-taxi/domain/language.ts';
import type { Person, Scope } from '../platform/context.ts';
import type { Kind } from '../platform/kind.ts';
import type { MessageBody } from '../platform/live/messages.ts';

export const creditNoteMessage: Kind<{ creditNoteId: string }> = { name: 'credit_note' };

const alertText = catalogue({
  en: {
    refund: (amount: string) => `You’re getting a ${amount} refund`,
    waiver: (amount: string) => `We waived ${amount}`,
    body: (number: number) => `See credit note ${number} on your receipt.`,
  },
  fr: {
    refund: (amount) => `Vous recevrez un remboursement de ${amount}`,
    waiver: (amount) => `Nous avons annulé ${amount} de frais`,
    body: (number) => `Voyez la note de crédit ${number} sur votre reçu.`,
  },
});

export async function describeCreditNote(
  { db }: Scope,
  reader: Person,
  creditNoteId: string,
): Promise<MessageBody> {
  const { number, tripId, totalCents, refundCents } = await db
    .selectFrom('creditNotes')
    .selectAll()
    .where('id', '=', creditNoteId)
    .executeTakeFirstOrThrow();
  const text = alertText[reader.language];
  const { money } = createFormat(reader.language, false);
  return {
    type: 'news',
    about: 'credit_note',
    id: creditNoteId,
    alert: {
      title: refundCents > 0 ? text.refund(money(refundCents)) : text.waiver(money(totalCents)),
      body: text.body(number),
      href: `/trips/${tripId}?from=history`,
      channel: 'messages',
    },
  };
}
