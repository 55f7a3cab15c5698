import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import type { ListQuery, ReceiptRow } from '@resort-taxi/domain/contract/reports.ts';
import { sql } from 'kysely';
import { creditedCents, owingCents } from '../billing/payment-status.ts';
import type { Scope } from '../platform/context.ts';
import { numberInCursor, toPage } from '../platform/paging.ts';
import { formatTownTimestamp, type CsvColumn } from './csv.ts';
import { isInRange, selectInstant } from './town-dates.ts';

export const receiptColumns: CsvColumn<ReceiptRow>[] = [
  { header: 'receipt_number', getValue: (row) => row.number },
  { header: 'issued_at', getValue: (row) => formatTownTimestamp(row.issuedAt) },
  { header: 'trip_id', getValue: (row) => row.tripId },
  { header: 'trip_number', getValue: (row) => row.tripNumber },
  { header: 'cab', getValue: (row) => row.cabNumber },
  { header: 'pickup', getValue: (row) => row.pickup },
  { header: 'dropoff', getValue: (row) => row.dropoff },
  { header: 'distance_km', getValue: (row) => row.distanceKm },
  { header: 'payment_method', getValue: (row) => row.paymentMethod },
  {
    header: 'fare',
    getValue: (row) => row.totalCents - row.taxCents - row.cancelFeeCents,
    isMoney: true,
  },
  { header: 'cancel_fee', getValue: (row) => row.cancelFeeCents, isMoney: true },
  { header: 'gst', getValue: (row) => row.taxCents, isMoney: true },
  { header: 'total', getValue: (row) => row.totalCents, isMoney: true },
  { header: 'credited_to_date', getValue: (row) => -row.creditedCents, isMoney: true },
  { header: 'owing_now', getValue: (row) => row.owingCents, isMoney: true },
];

export async function listReceipts({ db }: Scope, query: ListQuery): Promise<Page<ReceiptRow>> {
  let pageQuery = db
    .selectFrom('receipts')
    .selectAll()
    .where(isInRange('issuedAt', query))
    .orderBy('issuedAt')
    .orderBy('number')
    .limit(query.limit + 1);
  if (query.cursor) {
    const number = numberInCursor(query.cursor);
    const issuedAt = db.selectFrom('receipts').select('issuedAt').where('number', '=', number);
    pageQuery = pageQuery
      .where('issuedAt', '>=', issuedAt)
      .where((row) => row('issuedAt', '>', issuedAt).or('number', '>', number));
  }

  const rows = await db
    .selectFrom(pageQuery.as('receipts'))
    .innerJoin('trips', 'trips.id', 'receipts.tripId')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .select(['receipts.number', 'receipts.tripId', 'trips.number as tripNumber'])
    .select(['distanceKm', 'paymentMethod', 'cancelFeeCents', 'taxCents', 'totalCents'])
    .select([
      sql<number | null>`(trips.vehicle ->> 'cabNumber')::integer`.as('cabNumber'),
      sql<string | null>`bookings.pickup ->> 'label'`.as('pickup'),
      sql<string | null>`bookings.dropoff ->> 'label'`.as('dropoff'),
      selectInstant('issuedAt').as('issuedAt'),
      creditedCents.as('creditedCents'),
      owingCents.as('owingCents'),
    ])
    .orderBy('receipts.issuedAt')
    .orderBy('receipts.number')
    .execute();
  return toPage(rows, query.limit, ({ number }) => number);
}
