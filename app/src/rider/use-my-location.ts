import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/context.ts';
import { isGranted, type LocationPermission, type Reading } from '../device/location/location.ts';

/** A driver could not find someone from a fix that is rougher or older than this. */
const PICKUP_ACCURACY_M = 100;
const PICKUP_AGE_MS = 60_000;
/** Smaller moves are the GPS wandering, and each would ask for a new quote. */
const LEAST_MOVE_M = 25;
/** Long enough for the next screen to start from this fix, too short for it to go stale. */
const HAND_OVER_MS = 5000;

const queryKey = ['my-location'];

interface MyFix {
  at: LatLng;
  /** Good enough to send a cab to. */
  isPrecise: boolean;
}

export interface MyLocation {
  fix: MyFix | null;
  isDenied: boolean;
  askAgain: () => void;
}

function steadied(known: MyFix | undefined, { lat, lng, accuracyM, ageMs }: Reading): MyFix {
  const isPrecise = (accuracyM ?? 0) <= PICKUP_ACCURACY_M && ageMs <= PICKUP_AGE_MS;
  const at = { lat, lng };
  const isSame = known?.isPrecise === isPrecise && metresBetween(known.at, at) < LEAST_MOVE_M;
  return isSame ? known : { at, isPrecise };
}

/** Follows the rider while the screen is in front, asking for permission the first time. */
export function useMyLocation(): MyLocation {
  const { location } = useDevice();
  const client = useQueryClient();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<LocationPermission | null>(null);
  const { data } = useQuery<MyFix>({
    queryKey,
    queryFn: skipToken,
    gcTime: HAND_OVER_MS,
    subscribed: isFocused,
  });
  const isWatching = isFocused && permission !== null && isGranted(permission);
  const isDenied = permission !== null && !isGranted(permission);

  useEffect(() => {
    if (!isFocused) return;
    void location
      .permission()
      .then((current) => (current.access === 'unasked' ? location.request() : current))
      .then(setPermission);
    // The rider may be coming back from the system's settings.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void location.permission().then(setPermission);
    });
    return () => returns.remove();
  }, [location, isFocused]);

  useEffect(() => {
    if (!isWatching) return;
    return location.watch((reading) =>
      client.setQueryData<MyFix>(queryKey, (known) => steadied(known, reading)),
    );
  }, [location, client, isWatching]);

  return {
    fix: isDenied ? null : (data ?? null),
    isDenied,
    askAgain: () => void location.request().then(setPermission),
  };
}
