import { savedPlaceRoutes, type SavedPlace } from '@resort-taxi/domain/contract/saved-places.ts';
import type { PlaceMatches } from '@resort-taxi/domain/places/place-search.ts';
import { isInServiceArea, type Stop } from '@resort-taxi/domain/service-area.ts';
import { usePlaceSearch } from '../../places/use-place-search.ts';
import { useRead } from '../../sync/use-read.ts';
import { prependSavedMatches } from './match-saved-places.ts';

/** The rider's saved places that lie in the service area of `stop`. */
export function useSavedPlaces(stop: Stop): SavedPlace[] {
  const savedPlaces = useRead(savedPlaceRoutes.list, {}).data?.items ?? [];
  return savedPlaces.filter(({ place }) => isInServiceArea(place, stop));
}

/** Like `usePlaceSearch`, and also finds saved places by the rider's own names. */
export function useRiderPlaceSearch(query: string, stop: Stop): PlaceMatches {
  return prependSavedMatches(usePlaceSearch(query, stop), useSavedPlaces(stop), query);
}
