import type { TripSearchField } from '@resort-taxi/domain/contract/agent-trips.ts';
import { sql, type RawBuilder } from 'kysely';
import { parsePhone } from '../accounts/contact.ts';

/** A shorter word must match a whole word of the name. */
const MIN_PREFIX_LENGTH = 3;

/** One interpretation of the search text, as a predicate on `trips`. */
export interface SearchCondition {
  predicate: RawBuilder<boolean>;
  /**
   * Sorts all matches instead of scanning trips by number. PostgreSQL would otherwise scan every
   * trip for a rare name, or for a hotel that no longer books.
   */
  sortsMatches?: boolean;
}

/** Returns null when `text` is not a name. Mirrors `to_name_vector`. */
function buildNameQuery(text: string): RawBuilder<unknown> | null {
  if (!/\p{L}/u.test(text)) return null;
  const terms = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((word) => word !== '')
    .map((word) => (word.length < MIN_PREFIX_LENGTH ? word : `${word}:*`));
  return sql`to_tsquery('simple', ${terms.join(' & ')})`;
}

/** An array rather than a join, so that one scan of the column's index finds all of `ids`. */
function matchIds(column: string, ids: RawBuilder<unknown>): SearchCondition {
  return { predicate: sql`${sql.ref(column)} = any(array(${ids}))`, sortsMatches: true };
}

function buildUserConditions(match: RawBuilder<unknown>): SearchCondition[] {
  return [
    matchIds('riderId', sql`select id from users where ${match}`),
    matchIds('driverId', sql`select id from users where role = 'driver' and ${match}`),
  ];
}

function buildGuestCondition(match: RawBuilder<unknown>): SearchCondition {
  return matchIds('bookingId', sql`select id from bookings where ${match}`);
}

function buildPersonConditions(text: string): SearchCondition[] {
  if (text.includes('@')) return buildUserConditions(sql`email = ${text.toLowerCase()}`);

  const phone = parsePhone(text);
  if (phone) {
    return [
      ...buildUserConditions(sql`phone = ${phone}`),
      buildGuestCondition(sql`guest_phone = ${phone}`),
    ];
  }

  const nameQuery = buildNameQuery(text);
  if (!nameQuery) return [];
  return [
    ...buildUserConditions(sql`to_name_vector(name) @@ ${nameQuery}`),
    buildGuestCondition(sql`guest_name is not null and to_name_vector(guest_name) @@ ${nameQuery}`),
  ];
}

/** Returns every interpretation of `text` within `field`. A trip needs to match only one. */
export function buildSearchConditions(text: string, field: TripSearchField): SearchCondition[] {
  const conditions: Record<Exclude<TripSearchField, 'all'>, SearchCondition[]> = {
    person: buildPersonConditions(text),
    cab: [{ predicate: sql`normalize_plate(vehicle ->> 'plate') = normalize_plate(${text})` }],
    trip: [],
    receipt: [],
  };
  if (/^#?\d{1,12}$/.test(text)) {
    const number = Number(text.replace('#', ''));
    conditions.cab.push({ predicate: sql`vehicle ->> 'cabNumber' = ${String(number)}` });
    conditions.trip.push({ predicate: sql`number = ${number}` });
    conditions.receipt.push({
      predicate: sql`id = (select trip_id from receipts where number = ${number})`,
    });
  }
  return field === 'all' ? Object.values(conditions).flat() : conditions[field];
}
