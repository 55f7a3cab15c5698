import type { PositionMessage } from '@resort-taxi/domain/contract/live.ts';
import type { Position, Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { isActive, isOpen } from '@resort-taxi/domain/trip.ts';
import { callOf } from '../api.ts';
import { readKey, type ReadCache } from './read-cache.ts';

/** Keeps the newest copy of each trip, whichever of a read, an answer or a message brought it. */
export interface TripCache {
  /** Answers the newer of this copy and the cached one. */
  merge(trip: Trip): Trip;
  /** Takes in a change, and follows it through to the current trip and the lists. */
  absorb(trip: Trip): void;
  move(message: PositionMessage): void;
}

function movedTo(trip: Trip, position: Position | null | undefined): Trip {
  if (!position || !trip.driver || !isActive(trip.status)) return trip;
  const known = trip.driver.position;
  if (known && Date.parse(known.at) > Date.parse(position.at)) return trip;
  return { ...trip, driver: { ...trip.driver, position } };
}

export function createTripCache(cache: ReadCache): TripCache {
  const currentKey = readKey(callOf(tripRoutes.current, {}));
  const peek = (id: string): Trip | undefined => cache.peek(tripRoutes.get, { params: { id } });
  const put = (trip: Trip): void => cache.put(tripRoutes.get, { params: { id: trip.id } }, trip);
  const isCurrent = (id: string): boolean => cache.peek(tripRoutes.current, {})?.trip?.id === id;

  function merge(trip: Trip): Trip {
    const known = peek(trip.id);
    const [older, newer] = known && known.version > trip.version ? [trip, known] : [known, trip];
    const merged = movedTo(newer, older?.driver?.position);
    put(merged);
    return merged;
  }

  return {
    merge,
    absorb(copy) {
      const before = peek(copy.id)?.version;
      const trip = merge(copy);
      if (isOpen(trip.status)) cache.overrule(currentKey, { trip });
      else if (isCurrent(trip.id)) cache.overrule(currentKey, { trip: null });
      if (trip.version !== before)
        tripRoutes.list.topics.forEach((topic) => cache.rereadTopic(topic));
    },
    move({ tripId, etaSeconds, lat, lng, at, heading }) {
      const known = peek(tripId);
      const moved = known && movedTo(known, { lat, lng, at, heading });
      if (!moved || moved === known) return;
      const trip = { ...moved, etaSeconds };
      put(trip);
      if (isCurrent(tripId)) cache.put(tripRoutes.current, {}, { trip });
    },
  };
}
