import type { CallerProfile } from '@resort-taxi/domain/contract/bookings.ts';
import type { Place } from '@resort-taxi/domain/geo.ts';
import { parsePhone } from '../accounts/contact.ts';
import type { Scope } from '../platform/context.ts';
import type { Viewer } from '../trips/trip-record.ts';
import { toBooking } from './booking-view.ts';
import { readReservations } from './reservation-record.ts';

const HISTORY_LIMIT = 50;
const USUAL_PLACE_LIMIT = 4;
/** A number that has booked under this many names is a desk, whose next guest is someone new. */
const DESK_NAME_COUNT = 3;

/** Most frequent first. Ties keep the input order. */
function rankPlaces(places: Place[]): Place[] {
  const entries = new Map<string, { place: Place; count: number }>();
  for (const place of places) {
    const entry = entries.get(place.label) ?? { place, count: 0 };
    entries.set(place.label, { ...entry, count: entry.count + 1 });
  }
  return [...entries.values()]
    .sort((a, b) => b.count - a.count)
    .slice(0, USUAL_PLACE_LIMIT)
    .map(({ place }) => place);
}

export async function lookUpCaller(
  scope: Scope,
  agent: Viewer,
  input: string,
): Promise<CallerProfile> {
  const phone = parsePhone(input);
  if (!phone)
    return { phone, name: null, usualPlaces: { pickup: [], dropoff: [] }, openBookings: [] };

  const [history, account, openReservations] = await Promise.all([
    scope.db
      .selectFrom('bookings')
      .select(['guestName', 'pickup', 'dropoff'])
      .where('guestPhone', '=', phone)
      .orderBy('createdAt', 'desc')
      .limit(HISTORY_LIMIT)
      .execute(),
    scope.db.selectFrom('users').select('name').where('phone', '=', phone).executeTakeFirst(),
    readReservations(
      scope,
      (row) => row('guestPhone', '=', phone).and('outcome', 'is', null),
      HISTORY_LIMIT,
    ),
  ]);
  const isDesk = new Set(history.map(({ guestName }) => guestName)).size >= DESK_NAME_COUNT;
  return {
    phone,
    name: isDesk ? null : (history[0]?.guestName ?? account?.name ?? null),
    usualPlaces: {
      pickup: rankPlaces(history.map(({ pickup }) => pickup)),
      dropoff: rankPlaces(history.flatMap(({ dropoff }) => dropoff ?? [])),
    },
    openBookings: openReservations.map((reservation) => toBooking(agent, reservation)),
  };
}
