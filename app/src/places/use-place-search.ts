import { placeSearch, type PlaceMatches } from '@resort-taxi/domain/places/place-search.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { useMemo } from 'react';
import { usePlaces } from './use-places.ts';

export function usePlaceSearch(query: string, stop: Stop): PlaceMatches {
  const places = usePlaces();
  const search = useMemo(() => placeSearch(places), [places]);
  return useMemo(() => search(query, stop), [search, query, stop]);
}
