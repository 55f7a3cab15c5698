import { placeRoutes } from '@resort-taxi/domain/contract/places.ts';
import type { RouteOutput } from '@resort-taxi/domain/contract/route.ts';
import type { LatLng, Place } from '@resort-taxi/domain/geo.ts';
import { bundledPlaces } from '@resort-taxi/domain/places/bundled-places.ts';
import type { KnownPlace } from '@resort-taxi/domain/places/known-place.ts';
import { namePoint, pointText } from '@resort-taxi/domain/places/name-point.ts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSync } from '../sync/context.ts';
import { useText } from '../text/language.tsx';

/** The server's list. A refetch downloads it only if its version has changed. */
export function usePlaceList(): UseQueryResult<RouteOutput<typeof placeRoutes.list>> {
  const { api, reads } = useSync();
  return useQuery({
    ...reads.options(placeRoutes.list, {}),
    async queryFn() {
      const cached = reads.peek(placeRoutes.list, {});
      const { version } = await api.call(placeRoutes.getVersion, {});
      return cached?.version === version ? cached : api.call(placeRoutes.list, {});
    },
    // The version replaces the deep comparison of thousands of places.
    structuralSharing: false,
  });
}

/** The server's list, else the copy on the device, else the bundled list. */
export function usePlaces(): readonly KnownPlace[] {
  return usePlaceList().data?.items ?? bundledPlaces;
}

/** A GPS fix or a pin, named after the nearest known place so that a driver can read it. */
export function useNamedPoint(point: LatLng | null): Place | null {
  const text = useText(pointText);
  const places = usePlaces();
  return useMemo(() => point && namePoint(places, point, text), [places, point, text]);
}
