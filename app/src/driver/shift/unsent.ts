import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { startHailRoute } from '@resort-taxi/domain/contract/hails.ts';
import { uploadPositionsRoute, type Point } from '@resort-taxi/domain/contract/tracking.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { isOpen } from '@resort-taxi/domain/trip.ts';
import { isWriteOf, type Write } from '../../sync/outbox/write-queue.ts';

function getTripChanges(write: Write<unknown>, tripId: string): Partial<Trip> {
  if (isWriteOf(tripRoutes.cancel, write) && write.input.params.id === tripId) {
    return { status: 'cancelled', cancelledBy: 'driver' };
  }
  if (isWriteOf(tripRoutes.arrive, write) && write.input.params.id === tripId) {
    return { status: 'arrived', arrivedAt: write.input.body.at };
  }
  if (isWriteOf(tripRoutes.start, write) && write.input.params.id === tripId) {
    const { at, boardingCode, offline } = write.input.body;
    const isAwaitingCodeCheck = boardingCode !== undefined && !offline;
    return isAwaitingCodeCheck ? {} : { status: 'in_progress', startedAt: at };
  }
  if (isWriteOf(tripRoutes.end, write) && write.input.params.id === tripId) {
    return { status: 'completed', endedAt: write.input.body.at };
  }
  return {};
}

/** The trip as it will be once the server has the steps that wait in the outbox. */
export function withUnsentSteps(trip: Trip, pending: Write[]): Trip {
  if (!isOpen(trip.status)) return trip;
  return pending.reduce((known, write) => ({ ...known, ...getTripChanges(write, trip.id) }), trip);
}

export function containsHail(writes: Write[], tripId: string): boolean {
  return writes.some((write) => isWriteOf(startHailRoute, write) && write.input.body.id === tripId);
}

/** The road distance that a pending End of `tripId` adds to the meter's straight lines. */
export function getPendingExtraRoadMetres(pending: Write[], tripId: string): number {
  const ends = pending.filter((write) => isWriteOf(tripRoutes.end, write));
  return ends.find(({ input }) => input.params.id === tripId)?.input.body.extraRoadMetres ?? 0;
}

export function isGoingOffline(pending: Write[]): boolean {
  return pending.some(
    (write) => isWriteOf(driverRoutes.setStatus, write) && !write.input.body.online,
  );
}

/** When the oldest fix that the server lacks was taken; infinite while it has them all. */
export function unsentSince(pending: Write[]): number {
  const upload = pending.find((write) => isWriteOf(uploadPositionsRoute, write));
  const [point] = (upload?.input.body.points ?? []) as Point[];
  return point ? Date.parse(point.at) : Infinity;
}
