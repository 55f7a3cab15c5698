import { quoteRefusals } from '@resort-taxi/domain/contract/quotes.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import {
  MAX_SAVED_PLACE_COUNT,
  savedPlaceRefusals,
  type SavedPlace,
} from '@resort-taxi/domain/contract/saved-places.ts';
import type { Place } from '@resort-taxi/domain/geo.ts';
import { getLabelKey } from '@resort-taxi/domain/places/place-text.ts';
import { isInServiceArea } from '@resort-taxi/domain/service-area.ts';
import { sql } from 'kysely';
import type { Context, Scope } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import { inTransaction, takeTurn, type Tx } from '../platform/transaction.ts';

export function listSavedPlaces({ db }: Scope, userId: string): Promise<SavedPlace[]> {
  const place = sql<Place>`coalesce(pin, jsonb_build_object('label', label, 'lat', lat, 'lng', lng))`;
  return db
    .selectFrom('savedPlaces')
    .leftJoin('places', 'places.id', 'savedPlaces.placeId')
    .select(['savedPlaces.id', 'name', place.as('place')])
    .where('userId', '=', userId)
    .orderBy('sequence')
    .execute();
}

async function findListedPlaceId({ db }: Scope, place: Place): Promise<string | null> {
  const listed = await db
    .selectFrom('places')
    .select('id')
    .where('labelKey', '=', getLabelKey(place.label))
    .where('lat', '=', place.lat)
    .where('lng', '=', place.lng)
    .executeTakeFirst();
  return listed?.id ?? null;
}

/** Creates or replaces the row. Returns false where `id` belongs to another user. */
async function upsertSavedPlace(
  tx: Tx,
  userId: string,
  { id, name, place }: SavedPlace,
): Promise<boolean> {
  const placeId = await findListedPlaceId(tx, place);
  const columns = { name, placeId, pin: placeId ? null : JSON.stringify(place) };
  const written = await tx.db
    .insertInto('savedPlaces')
    .values({ id, userId, ...columns })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(columns).where('savedPlaces.userId', '=', userId),
    )
    .returning('id')
    .executeTakeFirst();
  return written !== undefined;
}

export async function savePlace(
  context: Context,
  userId: string,
  savedPlace: SavedPlace,
): Promise<SavedPlace> {
  if (!isInServiceArea(savedPlace.place, 'dropoff')) {
    throw new Refusal(quoteRefusals.outside_service_area);
  }
  return inTransaction(context, async (tx) => {
    await takeTurn(tx, `saved places ${userId}`);
    const others = (await listSavedPlaces(tx, userId)).filter(({ id }) => id !== savedPlace.id);
    if (others.length >= MAX_SAVED_PLACE_COUNT) {
      throw new Refusal(savedPlaceRefusals.too_many_saved_places);
    }
    const isWritten = await upsertSavedPlace(tx, userId, savedPlace);
    if (!isWritten) throw new Refusal(generalRefusals.not_found);
    announce(tx, 'saved-places', { userId });
    return savedPlace;
  });
}

/** Idempotent: an id that the user does not have is ignored. */
export function removeSavedPlace(context: Context, userId: string, id: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    await tx.db
      .deleteFrom('savedPlaces')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .execute();
    announce(tx, 'saved-places', { userId });
  });
}
