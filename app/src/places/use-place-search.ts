import type { KnownPlace } from '@resort-taxi/domain/places/known-place.ts';
import {
  createPlaceSearch,
  type PlaceMatches,
  type PlaceSearch,
} from '@resort-taxi/domain/places/place-search.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import { useEffect, useMemo } from 'react';
import { usePlaces } from './use-places.ts';

const INDEXING_DELAY_MS = 50;
const NO_MATCHES: PlaceMatches = { places: [], onlyOutsideArea: false };

/** Shared by all screens, so that each version of the list is indexed once. */
const searchesByList = new WeakMap<readonly KnownPlace[], PlaceSearch>();

function getPlaceSearch(places: readonly KnownPlace[]): PlaceSearch {
  const search = searchesByList.get(places) ?? createPlaceSearch(places);
  searchesByList.set(places, search);
  return search;
}

export function usePlaceSearch(query: string, stop: Stop): PlaceMatches {
  const places = usePlaces();
  // Indexes after the screen has rendered, in the time that the user takes to start typing.
  useEffect(() => {
    const timer = setTimeout(() => getPlaceSearch(places), INDEXING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [places]);
  return useMemo(
    () => (query ? getPlaceSearch(places)(query, stop) : NO_MATCHES),
    [places, query, stop],
  );
}
