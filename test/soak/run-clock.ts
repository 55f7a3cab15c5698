import { setTimeout } from 'node:timers/promises';
import { reportPositions } from './users.ts';

const TICK_SECONDS = 5;
const TICKS_PER_POSITION = 3;
const POLL_MS = 5;
/** Real time for a dispatch round, which no request waits for. */
const DISPATCH_MS = 50;

/** A request may be waiting for a stalled payment call, which only the clock can end. */
async function waitForRequests({ network, payments }) {
  do await setTimeout(POLL_MS);
  while (network.pendingCount > payments.stalledCount);
}

function listSearches({ db }) {
  return db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .leftJoin('offers', (join) => join.onRef('tripId', '=', 'trips.id').on('outcome', 'is', null))
    .select(['pickup', 'offers.id', 'offers.tripId', 'offers.driverId'])
    .where('endedAt', 'is', null)
    .where('status', '=', 'requested')
    .execute();
}

/** Advances simulated time as fast as the servers answer, until `signal` aborts. */
export async function runClock(soak, signal) {
  const { clock, network, offersByPickup } = soak;
  let searches = [];
  for (let tick = 0; !signal.aborted; tick++) {
    if (tick % TICKS_PER_POSITION === 0) reportPositions(soak);
    if (searches.length > 0 || network.pendingCount > 0) await setTimeout(DISPATCH_MS);
    await waitForRequests(soak);

    searches = await listSearches(soak);
    offersByPickup.clear();
    for (const { pickup, ...offer } of searches)
      if (offer.id) offersByPickup.set(pickup.label, offer);
    clock.advance(TICK_SECONDS);
  }
}
