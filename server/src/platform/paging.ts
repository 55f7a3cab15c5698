import { id, type Page } from '@resort-taxi/domain/contract/fields.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';

/** Makes a page of rows that were read with a limit of one more, to see whether any follow. */
export function toPage<Item>(
  rows: Item[],
  limit: number,
  cursorOf: (item: Item) => string | number,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), next: last ? String(cursorOf(last)) : null };
}

export function numberInCursor(cursor: string): number {
  if (!/^\d{1,15}$/.test(cursor)) throw new Refusal(generalRefusals.invalid_request);
  return Number(cursor);
}

/** The cursor of a list that is sorted by a number, with the id as the tiebreaker. */
export function formatKeysetCursor(sortKey: number, rowId: string): string {
  return `${sortKey}.${rowId}`;
}

export function parseKeysetCursor(cursor: string): { sortKey: number; rowId: string } {
  const [sortKey = '', rowId = ''] = cursor.split('.');
  if (!id.safeParse(rowId).success) throw new Refusal(generalRefusals.invalid_request);
  return { sortKey: numberInCursor(sortKey), rowId };
}
