import { getReceiptFilename } from '@resort-taxi/domain/contract/receipts.ts';
import type { Receipt, Trip } from '@resort-taxi/domain/contract/trip.ts';
import { createFormat, type Format } from '@resort-taxi/domain/format.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import {
  getDisplayedPaymentStatus,
  listFareLines,
  receiptWording,
} from '@resort-taxi/domain/receipt-wording.ts';
import { readReceipt } from '../billing/receipts.ts';
import type { Scope } from '../platform/context.ts';
import type { Viewer } from '../trips/trip-record.ts';
import { viewTrip } from '../trips/trip-view.ts';
import type { BillingDocument } from './document.ts';
import { documentText } from './text.ts';

function joinParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function listDetails(
  trip: Trip,
  { issuedAt }: Receipt,
  language: Language,
  { fullDate, time }: Format,
): BillingDocument['details'] {
  const text = documentText[language];
  const wording = receiptWording[language];
  const { pickup, dropoff, startedAt, driver, card } = trip;
  return [
    { label: text.date, value: joinParts(fullDate(issuedAt), time(issuedAt)) },
    { label: text.trip, value: String(trip.number) },
    { label: text.passenger, value: trip.rider?.name ?? '' },
    { label: text.pickup, value: joinParts(pickup.label, startedAt && time(startedAt)) },
    {
      label: text.dropoff,
      value: dropoff ? joinParts(dropoff.label, startedAt && time(issuedAt)) : '',
    },
    { label: text.cab, value: driver ? joinParts(String(driver.cabNumber), driver.plate) : '' },
    {
      label: text.payment,
      value: joinParts(
        wording.payment[getDisplayedPaymentStatus(trip)],
        card && wording.cardEnding(card.last4),
      ),
    },
  ].filter(({ value }) => value !== '');
}

/** Throws `not_found` if `viewer` may not see the trip or it has no receipt. */
export async function buildReceiptDocument(
  scope: Scope,
  viewer: Viewer,
  tripId: string,
  language: Language,
): Promise<BillingDocument> {
  const trip = await viewTrip(scope, viewer, tripId);
  const receipt = await readReceipt(scope, tripId);
  const wording = receiptWording[language];
  const format = createFormat(language, false);
  return {
    language,
    title: wording.receiptNumber(receipt.number),
    filename: getReceiptFilename(receipt.number),
    company: { name: receipt.companyName, gstNumber: receipt.gstNumber },
    details: listDetails(trip, receipt, language, format),
    lines: listFareLines(receipt, trip.tariff, language, format),
    totalLabel: wording.total,
    totalCents: receipt.totalCents,
    notes: [documentText[language].unitsNote],
  };
}
