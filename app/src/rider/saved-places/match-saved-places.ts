import type { SavedPlace } from '@resort-taxi/domain/contract/saved-places.ts';
import type { KnownPlace } from '@resort-taxi/domain/places/known-place.ts';
import { MAX_RESULT_COUNT, type PlaceMatches } from '@resort-taxi/domain/places/place-search.ts';
import { wordsOf } from '@resort-taxi/domain/places/search-words.ts';

/** Puts the saved places whose name matches `query` ahead of `matches`. */
export function prependSavedMatches(
  matches: PlaceMatches,
  savedPlaces: SavedPlace[],
  query: string,
): PlaceMatches {
  const queryWords = wordsOf(query);
  const savedMatches = savedPlaces
    .filter(({ name }) =>
      queryWords.every((prefix) => wordsOf(name).some((word) => word.startsWith(prefix))),
    )
    // A result row shows `area` as its second line.
    .map(({ name, place }): KnownPlace => ({ ...place, kind: 'other', area: name, aliases: [] }));
  if (queryWords.length === 0 || savedMatches.length === 0) return matches;

  const places = [...savedMatches, ...matches.places].filter(
    (place, index, all) =>
      index ===
      all.findIndex(
        ({ label, lat, lng }) => label === place.label && lat === place.lat && lng === place.lng,
      ),
  );
  return { places: places.slice(0, MAX_RESULT_COUNT), onlyOutsideArea: false };
}
