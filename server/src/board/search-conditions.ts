import type { TripSearchField } from '@resort-taxi/domain/contract/agent-trips.ts';
import { sql, type RawBuilder } from 'kysely';
import { parsePhone } from '../accounts/contact.ts';

/** A shorter word must match a whole word of the name. */
const MIN_PREFIX_LENGTH = 3;

/** Matches a trip whose `column` refers to a row of `table` that satisfies `match`. */
export interface PersonCondition {
  column: 'trips.riderId' | 'trips.driverId' | 'trips.bookingId';
  table: 'users' | 'bookings';
  match: RawBuilder<unknown>;
}

/** The interpretations of a search text. A trip needs to match only one. */
export interface SearchConditions {
  personConditions: PersonCondition[];
  /** Each has an index of `trips` that yields its matches by number. */
  tripPredicates: RawBuilder<unknown>[];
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

function buildUserConditions(match: RawBuilder<unknown>): PersonCondition[] {
  return [
    { column: 'trips.riderId', table: 'users', match },
    { column: 'trips.driverId', table: 'users', match: sql`role = 'driver' and ${match}` },
  ];
}

function buildGuestCondition(match: RawBuilder<unknown>): PersonCondition {
  return { column: 'trips.bookingId', table: 'bookings', match };
}

function buildPersonConditions(text: string): PersonCondition[] {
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

function buildTripPredicates(text: string, field: TripSearchField): RawBuilder<unknown>[] {
  const predicates: Record<Exclude<TripSearchField, 'all'>, RawBuilder<unknown>[]> = {
    person: [],
    cab: [sql`normalize_plate(vehicle ->> 'plate') = normalize_plate(${text})`],
    trip: [],
    receipt: [],
  };
  if (/^#?\d{1,12}$/.test(text)) {
    const number = Number(text.replace('#', ''));
    predicates.cab.push(sql`vehicle ->> 'cabNumber' = ${String(number)}`);
    predicates.trip.push(sql`number = ${number}`);
    predicates.receipt.push(sql`id = (select trip_id from receipts where number = ${number})`);
  }
  return field === 'all' ? Object.values(predicates).flat() : predicates[field];
}

export function buildSearchConditions(text: string, field: TripSearchField): SearchConditions {
  return {
    personConditions: field === 'all' || field === 'person' ? buildPersonConditions(text) : [],
    tripPredicates: buildTripPredicates(text, field),
  };
}
