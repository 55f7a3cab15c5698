import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { createFormat } from '@resort-taxi/domain/format.ts';
import { catalogue } from '@resort-taxi/domain/language.ts';
import { receiptWording } from '@resort-taxi/domain/receipt-wording.ts';
import type { Selectable } from 'kysely';
import { readReceipt } from '../billing/receipts.ts';
import type { Context, Person, Scope } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';
import { viewTrip } from '../trips/trip-view.ts';
import { composeMail } from './compose-mail.ts';
import type { BillingDocument } from './document.ts';
import { documentText } from './text.ts';
import { findTripRider } from './trip-rider.ts';

const creditNoteText = catalogue({
  en: {
    title: (number: number) => `Credit note ${number}`,
    appliesTo: 'Applies to',
    credit: 'Credit',
    refunded: (amount: string) => `${amount} is to be refunded to you.`,
    waived: (amount: string) => `You no longer owe ${amount}.`,
  },
  fr: {
    title: (number) => `Note de crédit ${number}`,
    appliesTo: 'S’applique à',
    credit: 'Crédit',
    refunded: (amount) => `Un montant de ${amount} vous est remboursé.`,
    waived: (amount) => `Vous n’avez plus à payer ${amount}.`,
  },
});

function getCreditNote({ db }: Scope, id: string): Promise<Selectable<Tables['creditNotes']>> {
  return db
    .selectFrom('creditNotes')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal(generalRefusals.not_found));
}

/** Written in the rider's language. Throws `not_found` if `viewer` may not see the trip. */
export async function buildCreditNoteDocument(
  scope: Scope,
  viewer: Person,
  creditNoteId: string,
): Promise<BillingDocument> {
  const { number, tripId, issuedAt, totalCents, taxCents, refundCents } = await getCreditNote(
    scope,
    creditNoteId,
  );
  const trip = await viewTrip(scope, viewer, tripId);
  const receipt = await readReceipt(scope, tripId);
  const { language } = (await findTripRider(scope, tripId)) ?? viewer;
  const text = { ...documentText[language], ...creditNoteText[language] };
  const wording = receiptWording[language];
  const { fullDate, money } = createFormat(language, false);
  const waivedCents = totalCents - refundCents;
  return {
    language,
    title: text.title(number),
    filename: `credit-note-${number}.pdf`,
    company: { name: receipt.companyName, gstNumber: receipt.gstNumber },
    details: [
      { label: text.date, value: fullDate(issuedAt) },
      {
        label: text.appliesTo,
        value: `${wording.receiptNumber(receipt.number)} · ${fullDate(receipt.issuedAt)}`,
      },
      { label: text.trip, value: String(trip.number) },
      { label: text.passenger, value: trip.rider?.name ?? '' },
    ].filter(({ value }) => value !== ''),
    lines: [
      { name: text.credit, cents: taxCents - totalCents },
      { name: wording.tax, cents: -taxCents },
    ].filter(({ cents }) => cents !== 0),
    totalLabel: wording.total,
    totalCents: -totalCents,
    notes: [
      ...(waivedCents > 0 ? [text.waived(money(waivedCents))] : []),
      ...(refundCents > 0 ? [text.refunded(money(refundCents))] : []),
      text.unitsNote,
    ],
  };
}

export async function mailCreditNote(
  context: Context,
  { creditNoteId }: { creditNoteId: string },
): Promise<void> {
  const { tripId } = await getCreditNote(context, creditNoteId);
  const rider = await findTripRider(context, tripId);
  if (!rider?.email) return;
  const document = await buildCreditNoteDocument(context, rider, creditNoteId);
  await context.providers.mail.send(await composeMail(document, rider.email));
}
