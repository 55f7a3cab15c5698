import { getEtaSeconds } from '@resort-taxi/domain/eta.ts';
import { coalesced } from '../platform/coalesced.ts';
import type { Wiring } from '../platform/feature.ts';
import { send } from '../platform/live/rooms.ts';
import { cabsMoved, type MovedCab } from '../tracking/position.ts';
import { createDriverTripCache } from './driver-trip-cache.ts';
import { viewTrip } from './trip-view.ts';

/** Sends a cab's position to those who watch its open trip. Their room's name is the trip's id. */
export function relayPositions(wiring: Wiring): void {
  const { context, live, signals } = wiring;
  const loadDriverTrips = createDriverTripCache(wiring);
  let pendingCabs = new Map<string, MovedCab>();

  const relayPendingCabs = coalesced(async () => {
    const cabs = pendingCabs;
    pendingCabs = new Map();
    const tripByDriverId = await loadDriverTrips([...cabs.keys()]);
    for (const cab of cabs.values()) {
      const trip = tripByDriverId.get(cab.driverId);
      if (!trip) continue;
      const { lat, lng, at, heading } = cab;
      live.rooms.send(trip.id, {
        type: 'position',
        tripId: trip.id,
        lat,
        lng,
        at,
        heading,
        etaSeconds: getEtaSeconds(trip, cab),
      });
    }
  });

  signals.on(cabsMoved, (cabs) => {
    for (const cab of cabs) pendingCabs.set(cab.driverId, cab);
    return relayPendingCabs();
  });

  live.on('watch', async (peer, { tripId }) => {
    const trip = await viewTrip(context, peer.caller, tripId);
    if (trip.endedAt) return;
    live.rooms.join(peer, tripId);
    const position = trip.driver?.position;
    if (position)
      send(peer, { type: 'position', tripId, ...position, etaSeconds: trip.etaSeconds });
  });
  live.on('unwatch', (peer, { tripId }) => live.rooms.leave(peer, tripId));
}
