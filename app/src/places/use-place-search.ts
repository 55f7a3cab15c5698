import type { KnownPlace } from '@resort-taxi/domain/places/known-place.ts';
import {
  createPlaceSearch,
  type PlaceMatches,
  type PlaceSearch,
} from '@resort-taxi/domain/places/place-search.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { useMemo } from 'react';
import { usePlaces } from './use-places.ts';

/** Shared by all screens, so that each version of the list is indexed once. */
const searchesByList = new WeakMap<readonly KnownPlace[], PlaceSearch>();

function getPlaceSearch(places: readonly KnownPlace[]): PlaceSearch {
  const search = searchesByList.get(places) ?? createPlaceSearch(places);
  searchesByList.set(places, search);
  return search;
}

export function usePlaceSearch(query: string, stop: Stop): PlaceMatches {
  const places = usePlaces();
  return useMemo(() => getPlaceSearch(places)(query, stop), [places, query, stop]);
}
