import type { StoredPlace } from '@resort-taxi/domain/contract/places.ts';
import { wordsOf } from '@resort-taxi/domain/places/search-words.ts';
import { useMemo } from 'react';

/** Every place whose names or area contain all the words of `query`. */
export function useFilteredPlaces(places: StoredPlace[] | undefined, query: string): StoredPlace[] {
  const entries = useMemo(
    () =>
      (places ?? []).map((place) => ({
        place,
        searchText: wordsOf([place.label, place.area, ...place.aliases].join(' ')).join(' '),
      })),
    [places],
  );
  return useMemo(() => {
    const words = wordsOf(query);
    return entries
      .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
      .map(({ place }) => place);
  }, [entries, query]);
}
