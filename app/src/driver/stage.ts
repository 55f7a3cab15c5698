import type { Offer } from '@resort-taxi/domain/contract/dispatch.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { isActive } from '@resort-taxi/domain/trip.ts';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useSync } from '../sync/context.ts';
import { useOffer } from '../sync/use-trip.ts';
import { useShift } from './shift/context.ts';

export type Stage =
  | { kind: 'home' }
  /** A request can come while the last fare is still being collected. */
  | { kind: 'request'; offer: Offer; lastTrip: Trip | null }
  | { kind: 'trip' | 'outcome'; trip: Trip };

/** An offer lapses on the phone too, since the server's word may not get through. */
function useOpenOffer(): Offer | null {
  const { clock } = useSync();
  const offer = useOffer().data ?? null;
  const onEachSecond = useCallback(
    (check: () => void) => {
      const timer = offer ? setInterval(check, 1000) : undefined;
      return () => clearInterval(timer);
    },
    [offer],
  );
  return useSyncExternalStore(onEachSecond, () =>
    offer && clock.now() < Date.parse(offer.expiresAt) ? offer : null,
  );
}

/** What the driver has to attend to now. */
export function useStage(): Stage {
  const trip = useStore(useShift().job.state, (state) => state.trip);
  const offer = useOpenOffer();
  if (trip && isActive(trip.status)) return { kind: 'trip', trip };
  if (offer && offer.tripId !== trip?.id) return { kind: 'request', offer, lastTrip: trip };
  return trip ? { kind: 'outcome', trip } : { kind: 'home' };
}
