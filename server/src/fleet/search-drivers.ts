import { foldText } from '@resort-taxi/domain/fold-text.ts';
import type { Scope } from '../platform/context.ts';

/** Shorter digit strings occur in most phone and licence numbers. */
const MIN_NUMBER_MATCH_LENGTH = 4;

/** Removes case, accents, spaces and punctuation, so that "wt1-04a" matches "WT1 04A". */
function normalizeText(text: string | null): string {
  return foldText(text ?? '').replace(/[^\p{L}\p{N}]/gu, '');
}

/** Filters in memory: a fleet has at most hundreds of drivers, and this needs no SQL extension. */
export async function searchDriverIds({ db }: Scope, search: string): Promise<string[]> {
  const drivers = await db
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'drivers.userId')
    .select(['userId', 'cabNumber', 'name', 'email', 'plate', 'phone', 'licenceNo'])
    .execute();
  const term = normalizeText(search);

  const cabNumber = Number(/^(?:cab|taxi)?(\d+)$/.exec(term)?.[1]);
  const cabDrivers = drivers.filter((driver) => driver.cabNumber === cabNumber);
  if (cabDrivers.length > 0) return cabDrivers.map(({ userId }) => userId);

  return drivers
    .filter(({ name, email, plate, phone, licenceNo }) => {
      const numbers = term.length >= MIN_NUMBER_MATCH_LENGTH ? [phone, licenceNo] : [];
      return [name, email, plate, ...numbers].some((field) => normalizeText(field).includes(term));
    })
    .map(({ userId }) => userId);
}
