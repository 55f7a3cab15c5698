import { z } from 'zod';
import { MIN_CHARGE_CENTS } from '../billing.ts';
import { cardSchema } from './cards.ts';
import { byId, cents, id, instant, page, reason } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

/**
 * Sums of ledger entries. Credits and refunds are negative, and always:
 * revenue + tax + tip =
 * cardPayment + cardRefund + manualPayment + manualRefund + cashKept + writeOff + owing.
 */
export const ledgerTotalsSchema = z.object({
  rideCount: z.int(),
  fareCents: cents,
  cancelFeeCents: cents,
  /** Credit notes, before tax. */
  creditCents: cents,
  /** fare + cancelFee + credit. */
  revenueCents: cents,
  taxChargedCents: cents,
  taxCreditedCents: cents,
  /** taxCharged + taxCredited. */
  taxCents: cents,
  /** Net of refunded tips. */
  tipCents: cents,
  /** Includes tips. */
  cardPaymentCents: cents,
  cardRefundCents: cents,
  /** Balances paid to the company outside the app. */
  manualPaymentCents: cents,
  manualRefundCents: cents,
  cashKeptCents: cents,
  /** Remainders below the minimum card charge. */
  writeOffCents: cents,
  /** Negative when the company owes a refund. Over a date range, the change in the balance. */
  owingCents: cents,
});
export type LedgerTotals = z.infer<typeof ledgerTotalsSchema>;

const creditNoteSchema = z.object({
  id,
  number: z.int(),
  issuedAt: instant,
  /** Positive, tax included. */
  totalCents: cents,
  taxCents: cents,
  /** The part of the total that had been paid and is returned. The rest was owing and is waived. */
  refundCents: cents,
  /** Null unless the caller is an agent. */
  audit: z.object({ agentName: z.string(), reason: z.string().nullable() }).nullable(),
});
export type CreditNote = z.infer<typeof creditNoteSchema>;

/** The server charges a `fare` automatically. The rider initiates a `balance` or `tip` payment. */
const paymentPurposes = ['fare', 'balance', 'tip'] as const;
export type PaymentPurpose = (typeof paymentPurposes)[number];

const billSchema = z.object({
  /** The receipt's total. */
  totalCents: cents,
  owingCents: cents,
  /** Paid to the company outside the app. */
  manualPaymentCents: cents,
  /** Net of `refundedTipCents`. */
  tipCents: cents,
  refundedTipCents: cents,
  /** The maximum for the next credit note. */
  creditableCents: cents,
  /** Refunds that the payment provider has not completed yet. */
  refundPendingCents: cents,
  /** Owed to the rider, but not refundable to a card: a cash fare or a failed card refund. */
  refundDueCents: cents,
  canTip: z.boolean(),
  creditNotes: z.array(creditNoteSchema),
  /** Captured payments, oldest first. */
  cardPayments: z.array(
    z.object({
      id,
      purpose: z.enum(paymentPurposes),
      amountCents: cents,
      last4: cardSchema.shape.last4.nullable(),
    }),
  ),
});
export type Bill = z.infer<typeof billSchema>;

export const creditNoteRequestSchema = z.object({
  id,
  /** Tax included. */
  amountCents: z.int32().positive(),
  reason: reason.min(1),
});
export type CreditNoteRequest = z.infer<typeof creditNoteRequestSchema>;

const tipRefundRequestSchema = z.object({ id, reason: reason.min(1) });
export type TipRefundRequest = z.infer<typeof tipRefundRequestSchema>;

const manualPaymentRequestSchema = z.object({
  /** Must equal the unpaid balance. */
  amountCents: z.int32().positive(),
  reason: reason.min(1),
});
export type ManualPaymentRequest = z.infer<typeof manualPaymentRequestSchema>;

/** Without `cardId` the default card is charged. */
const chargeRequestSchema = z.object({ id, cardId: id.optional() });
export type ChargeRequest = z.infer<typeof chargeRequestSchema>;

export const billingRoutes = {
  bill: route({
    method: 'GET',
    path: '/v1/trips/:id/bill',
    summary: 'The balance, payments, tip and credit notes of a trip’s receipt',
    access: ['rider', 'agent'],
    params: byId,
    response: billSchema,
    topics: ['billing', 'config'],
  }),
  unpaid: route({
    method: 'GET',
    path: '/v1/me/unpaid',
    summary: 'The caller’s receipts with an unpaid balance, oldest first',
    access: ['rider'],
    response: page(z.object({ tripId: id, issuedAt: instant, owingCents: cents })),
    topics: ['trips'],
  }),
  pay: route({
    method: 'POST',
    path: '/v1/trips/:id/payments',
    summary: 'Pay a receipt’s balance by card',
    access: ['rider'],
    params: byId,
    body: chargeRequestSchema,
    response: billSchema,
    topics: ['billing', 'trips'],
  }),
  tip: route({
    method: 'POST',
    path: '/v1/trips/:id/tip',
    summary: 'Add one tip, free of tax, to a ride that was paid by card',
    access: ['rider'],
    params: byId,
    body: chargeRequestSchema.extend({ amountCents: cents.min(MIN_CHARGE_CENTS) }),
    response: billSchema,
    topics: ['billing'],
  }),
  issueCreditNote: route({
    method: 'POST',
    path: '/v1/trips/:id/credit-notes',
    summary: 'Credit all or part of a receipt: waives what is owing first, then refunds the rest',
    access: 'manager',
    params: byId,
    body: creditNoteRequestSchema,
    response: billSchema,
    topics: ['billing', 'reports'],
  }),
  recordManualRefund: route({
    method: 'POST',
    path: '/v1/trips/:id/manual-refunds',
    summary: 'Record that a refund due was paid back outside the payment provider',
    access: 'manager',
    params: byId,
    body: z.object({ id, amountCents: z.int32().positive() }),
    response: billSchema,
    topics: ['billing', 'reports'],
  }),
  recordManualPayment: route({
    method: 'POST',
    path: '/v1/trips/:id/manual-payment',
    summary: 'Record that the unpaid balance was paid to the company outside the app',
    access: 'manager',
    params: byId,
    body: manualPaymentRequestSchema,
    response: billSchema,
    topics: ['billing', 'reports'],
  }),
  refundTip: route({
    method: 'POST',
    path: '/v1/trips/:id/tip-refunds',
    summary: 'Refund the whole tip, after which the rider may add another',
    access: 'manager',
    params: byId,
    body: tipRefundRequestSchema,
    response: billSchema,
    topics: ['billing', 'reports'],
  }),
  creditNotePdf: route({
    method: 'GET',
    path: '/v1/credit-notes/:id/pdf',
    summary: 'A credit note as a PDF',
    access: ['rider', 'agent'],
    params: byId,
  }),
};

export const billingRefusals = refusals({
  payment_in_progress: {
    status: 409,
    en: 'A card payment for this ride is still going through. Try again in a few minutes',
    fr: 'Un paiement par carte est en cours pour cette course. Réessayez dans quelques minutes',
  },
  payment_unconfirmed: {
    status: 503,
    en: 'We couldn’t confirm this payment yet. Try again: you won’t be charged twice',
    fr: 'Ce paiement n’est pas encore confirmé. Réessayez : il ne sera pas débité deux fois',
  },
  nothing_owing: {
    status: 409,
    en: 'Nothing is owing on this ride',
    fr: 'Il n’y a rien à payer pour cette course',
  },
  balance_changed: {
    status: 409,
    en: 'The amount owing has changed. Close this and check it again',
    fr: 'Le montant à payer a changé. Fermez cette fenêtre et vérifiez-le',
  },
  credit_already_issued: {
    status: 409,
    en: 'Your earlier attempt went through with another amount. Close this and check the bill',
    fr: 'Votre tentative précédente a abouti avec un autre montant. Fermez cette fenêtre et vérifiez la facture',
  },
  no_tip_to_refund: {
    status: 409,
    en: 'This ride has no tip to refund',
    fr: 'Cette course n’a aucun pourboire à rembourser',
  },
  /** Carries `maxCents`. */
  refund_too_large: {
    status: 409,
    en: 'That is more than is left to refund',
    fr: 'Ce montant dépasse ce qu’il reste à rembourser',
  },
  tip_not_available: {
    status: 409,
    en: 'A tip can only be added to a ride that was paid by card',
    fr: 'Un pourboire ne peut être ajouté qu’à une course payée par carte',
  },
  already_tipped: {
    status: 409,
    en: 'You already added a tip to this ride',
    fr: 'Vous avez déjà ajouté un pourboire à cette course',
  },
  /** Carries `maxCents`. */
  tip_too_large: {
    status: 422,
    en: 'That tip is over the limit for this ride',
    fr: 'Ce pourboire dépasse la limite pour cette course',
  },
});
