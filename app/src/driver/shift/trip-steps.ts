import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { SEEN_SECONDS } from '@resort-taxi/domain/fix.ts';
import { isApproaching, isAtPickup } from '@resort-taxi/domain/trip.ts';
import type { Sync } from '../../sync/create-sync.ts';
import { isWriteOf } from '../../sync/outbox/write-queue.ts';
import type { Timers } from '../../sync/timers.ts';
import type { FixSender } from './fix-sender.ts';
import { addGapDistance } from './gap-distance.ts';
import type { Job } from './job.ts';

/** How long End waits for the server's receipt before the phone shows its own fare. */
const RECEIPT_TIMEOUT_MS = 2500;

export type Arrival = 'arrived' | 'too_far' | 'no_position';

/** Each goes into the outbox behind the fixes before it, and counts from the tap. */
export interface TripSteps {
  arrive: () => Promise<Arrival>;
  start: () => Promise<void>;
  /** Waits for the server to check the code, unless `offline` queues it like any other step. */
  startWithCode: (entry: { boardingCode: string; offline: boolean }) => Promise<void>;
  end: () => Promise<void>;
  cancel: (reason: string) => Promise<void>;
}

/** Marks each pending End as `offline`, so that the server bills the phone's fare. */
export function stopWaitingForReceipt({ outbox }: Sync): void {
  for (const write of outbox.state.getState().pending) {
    if (!isWriteOf(tripRoutes.end, write)) continue;
    void outbox.amend(write.id, { body: { ...write.input.body, offline: true } });
  }
}

export function createTripSteps(sync: Sync, timers: Timers, job: Job, fixes: FixSender): TripSteps {
  const { outbox, live } = sync;

  return {
    async arrive() {
      const at = await fixes.markTap();
      const { trip } = job.state.getState();
      const { fix } = fixes.state.getState().marker;
      if (!trip || !isApproaching(trip.status)) return 'arrived';
      if (!fix || at.getTime() - fix.at > SEEN_SECONDS * 1000) return 'no_position';
      if (!isAtPickup(fix, trip.pickup)) return 'too_far';
      await outbox.add(tripRoutes.arrive, {
        params: { id: trip.id },
        body: { at: at.toISOString() },
      });
      return 'arrived';
    },
    async start() {
      const at = (await fixes.markTap()).toISOString();
      const { trip } = job.state.getState();
      if (trip?.status !== 'arrived') return;
      await outbox.add(tripRoutes.start, { params: { id: trip.id }, body: { at } });
    },
    async startWithCode(entry) {
      const at = (await fixes.markTap()).toISOString();
      const { trip } = job.state.getState();
      if (trip?.status !== 'arrived') return;
      const input = { params: { id: trip.id }, body: { at, ...entry } };
      if (entry.offline) await outbox.add(tripRoutes.start, input);
      else await outbox.attempt(tripRoutes.start, input);
      // The notice about an earlier, mistyped code no longer applies.
      for (const write of outbox.state.getState().refused)
        if (isWriteOf(tripRoutes.start, write)) outbox.dismiss(write.id);
    },
    async end() {
      const at = (await fixes.markTap()).toISOString();
      const { trip, fixes: track } = job.state.getState();
      if (trip?.status !== 'in_progress') return;
      const body = { at, offline: !live.state.getState().isOpen, capCents: trip.capCents };
      const { result } = await outbox.add(
        tripRoutes.end,
        { params: { id: trip.id }, body },
        (writeId) => addGapDistance(sync, writeId, trip, track),
      );
      const cancelTimeout = timers.after(RECEIPT_TIMEOUT_MS, () => stopWaitingForReceipt(sync));
      result.then(cancelTimeout, cancelTimeout);
    },
    async cancel(reason) {
      const { trip } = job.state.getState();
      if (!trip) return;
      await outbox.add(tripRoutes.cancel, { params: { id: trip.id }, body: { reason } });
      job.dismiss();
    },
  };
}
