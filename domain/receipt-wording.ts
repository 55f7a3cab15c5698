import { MIN_CHARGE_CENTS } from './billing.ts';
import type { PaymentStatus, Trip } from './contract/trip.ts';
import type { Fare, Tariff } from './fare.ts';
import type { Format } from './format.ts';
import { catalogue, type Language } from './language.ts';

/** The wording that the receipt screen, the e-mail and the PDF share. */
export const receiptWording = catalogue({
  en: {
    receiptNumber: (number: number) => `Receipt ${number}`,
    baseFare: 'Base fare',
    distance: 'Distance',
    time: 'Time',
    minimumTopUp: 'Top-up to minimum fare',
    capDiscount: 'Fare cap',
    cancelFee: 'Cancel fee',
    tax: 'GST',
    total: 'Total',
    payment: {
      none: 'Owing',
      authorized: 'Charging card',
      captured: 'Paid by card',
      failed: 'Card payment failed',
      paid_to_driver: 'Paid to driver',
      paid_to_company: 'Paid',
      waived: 'Waived',
      refunded: 'Credited in full',
    },
    cardEnding: (last4: string) => `Card ending ${last4}`,
  },
  fr: {
    receiptNumber: (number) => `Reçu ${number}`,
    baseFare: 'Prise en charge',
    distance: 'Distance',
    time: 'Durée',
    minimumTopUp: 'Complément au tarif minimum',
    capDiscount: 'Plafond du tarif',
    cancelFee: 'Frais d’annulation',
    tax: 'TPS',
    total: 'Total',
    payment: {
      none: 'À payer',
      authorized: 'Paiement en cours',
      captured: 'Payé par carte',
      failed: 'Échec du paiement par carte',
      paid_to_driver: 'Payé au chauffeur',
      paid_to_company: 'Payé',
      waived: 'Frais annulés',
      refunded: 'Crédité en entier',
    },
    cardEnding: (last4) => `Carte finissant par ${last4}`,
  },
});

export type DisplayedPaymentStatus = PaymentStatus | 'paid_to_company' | 'waived' | 'refunded';

/** `paymentStatus` covers cards and drivers only, not credit notes or payments outside the app. */
export function getDisplayedPaymentStatus({
  paymentStatus,
  totalCents,
  owingCents,
  creditedCents,
}: Trip): DisplayedPaymentStatus {
  if (!totalCents || owingCents > 0) return paymentStatus;
  if (paymentStatus === 'none') {
    // A credit note writes off a remainder below the minimum charge.
    const isWaived = creditedCents > 0 && totalCents - creditedCents < MIN_CHARGE_CENTS;
    return isWaived ? 'waived' : 'paid_to_company';
  }
  return creditedCents === totalCents ? 'refunded' : paymentStatus;
}

export interface FareLine {
  name: string;
  /** The quantity and rate behind the amount, such as "5.00 km × $2.20". */
  basis?: string;
  cents: number;
}

/** The non-zero lines of `fare`, which add up to its total. */
export function listFareLines(
  fare: Fare,
  tariff: Tariff,
  language: Language,
  { money, km, exactDuration, percent }: Format,
): FareLine[] {
  const text = receiptWording[language];
  return [
    { name: text.baseFare, cents: fare.baseFareCents },
    {
      name: text.distance,
      cents: fare.distanceFareCents,
      basis: `${km(fare.distanceKm, 2)} × ${money(tariff.perKmCents)}`,
    },
    {
      name: text.time,
      cents: fare.timeFareCents,
      basis: `${exactDuration(fare.seconds)} × ${money(tariff.perMinuteCents)}`,
    },
    {
      name: fare.adjustmentCents > 0 ? text.minimumTopUp : text.capDiscount,
      cents: fare.adjustmentCents,
    },
    { name: text.cancelFee, cents: fare.cancelFeeCents },
    { name: text.tax, cents: fare.taxCents, basis: percent(tariff.taxBasisPoints / 10_000) },
  ].filter(({ cents }) => cents !== 0);
}
