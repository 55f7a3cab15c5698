import type { RouteInput } from '@resort-taxi/domain/contract/route.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import type { Fix } from '@resort-taxi/domain/fix.ts';
import type { Sync } from '../../sync/create-sync.ts';
import type { Timers } from '../../sync/timers.ts';
import { readTripMeter } from '../trip/phone-meter.ts';

/** How long End waits for a reply from the server before the phone shows its own fare. */
export const END_REPLY_TIMEOUT_MS = 2500;

type EndBody = RouteInput<typeof tripRoutes.end>['body'];
type EndedTrip = Trip & { endedAt: string };

async function fetchExtraRoadMetres({ outbox, api }: Sync, trip: EndedTrip): Promise<number> {
  await outbox.flush();
  const input = { params: { id: trip.id }, query: { at: trip.endedAt } };
  return (await api.call(tripRoutes.gapDistance, input)).extraRoadMetres;
}

/**
 * End's reply can be lost after the receipt is issued. So where the driver collects the fare, the
 * road across any gap is fetched first, and the phone's own fare then equals the receipt.
 */
export async function createEndBody(
  sync: Sync,
  timers: Timers,
  trip: EndedTrip,
  fixes: Fix[],
): Promise<EndBody> {
  const offline = !sync.live.state.getState().isOpen;
  const body = { at: trip.endedAt, offline, capCents: trip.capCents };
  if (offline || trip.paymentMethod !== 'driver') return body;
  if (!readTripMeter(trip, fixes)?.gaps.length) return body;

  const extraRoadMetres = await new Promise<number | undefined>((resolve) => {
    const cancelTimeout = timers.after(END_REPLY_TIMEOUT_MS, () => resolve(undefined));
    void fetchExtraRoadMetres(sync, trip)
      .then(resolve, () => resolve(undefined))
      .finally(cancelTimeout);
  });
  return { ...body, extraRoadMetres, offline: extraRoadMetres === undefined };
}
