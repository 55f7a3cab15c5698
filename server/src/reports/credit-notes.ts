import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import type { CreditNoteRow, ListQuery } from '@resort-taxi/domain/contract/reports.ts';
import type { Scope } from '../platform/context.ts';
import { numberInCursor, toPage } from '../platform/paging.ts';
import { formatTownTimestamp, type CsvColumn } from './csv.ts';
import { isInRange } from './town-dates.ts';

/** Amounts are negative, so that receipts plus credit notes equal revenue plus GST. */
export const creditNoteColumns: CsvColumn<CreditNoteRow>[] = [
  { header: 'credit_note_number', getValue: (row) => row.number },
  { header: 'issued_at', getValue: (row) => formatTownTimestamp(row.issuedAt) },
  { header: 'receipt_number', getValue: (row) => row.receiptNumber },
  { header: 'trip_id', getValue: (row) => row.tripId },
  { header: 'credit', getValue: (row) => row.taxCents - row.totalCents, isMoney: true },
  { header: 'gst', getValue: (row) => -row.taxCents, isMoney: true },
  { header: 'total', getValue: (row) => -row.totalCents, isMoney: true },
  { header: 'refunded', getValue: (row) => -row.refundCents, isMoney: true },
  { header: 'waived', getValue: (row) => row.refundCents - row.totalCents, isMoney: true },
  { header: 'manager', getValue: (row) => row.agentName },
  { header: 'reason', getValue: (row) => row.reason },
];

export async function listCreditNotes(
  { db }: Scope,
  query: ListQuery,
): Promise<Page<CreditNoteRow>> {
  const rows = await db
    .selectFrom('creditNotes as notes')
    .innerJoin('receipts', 'receipts.tripId', 'notes.tripId')
    .innerJoin('agentActions', 'agentActions.id', 'notes.agentActionId')
    .innerJoin('users', 'users.id', 'agentActions.agentId')
    .select(['notes.number', 'notes.issuedAt', 'notes.tripId', 'receipts.number as receiptNumber'])
    .select(['notes.taxCents', 'notes.totalCents', 'notes.refundCents'])
    .select(['users.name as agentName', 'agentActions.reason'])
    .where(isInRange('notes.issuedAt', query))
    .where('notes.number', '>', numberInCursor(query.cursor ?? '0'))
    .orderBy('notes.number')
    .limit(query.limit + 1)
    .execute();
  const creditNotes = rows.map((row) => ({ ...row, issuedAt: row.issuedAt.toISOString() }));
  return toPage(creditNotes, query.limit, ({ number }) => number);
}
