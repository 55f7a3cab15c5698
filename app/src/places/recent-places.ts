import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { LatLng, Place } from '@resort-taxi/domain/geo.ts';
import { isInServiceArea, journeyProblem, type Stop } from '@resort-taxi/domain/service-area.ts';

const MAX_RECENT_PLACES = 3;

/**
 * Places from past trips that could be this stop, newest first. Past pick-ups count too, because
 * the likeliest next ride is the way back.
 */
export function listRecentPlaces(
  trips: readonly Pick<Trip, 'pickup' | 'dropoff'>[],
  stop: Stop,
  otherEnd: LatLng | null,
): Place[] {
  const recent: Place[] = [];
  for (const place of trips.flatMap(({ pickup, dropoff }) => [dropoff, pickup])) {
    if (recent.length === MAX_RECENT_PLACES) break;
    if (!place || !isInServiceArea(place, stop)) continue;
    if (otherEnd && journeyProblem(otherEnd, place) === 'too_close') continue;
    if (!recent.some(({ label }) => label === place.label)) recent.push(place);
  }
  return recent;
}
