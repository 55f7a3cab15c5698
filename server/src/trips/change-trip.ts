import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { tripRefusals } from '@resort-taxi/domain/contract/trips.ts';
import { statusAfter, type TripStep } from '@resort-taxi/domain/trip-machine.ts';
import { isOpen, nextStop, type TripEventKind, type TripStatus } from '@resort-taxi/domain/trip.ts';
import type { Updateable } from 'kysely';
import type { Context } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import { announce, queueMessage } from '../platform/live/messages.ts';
import type { Tables } from '../platform/tables.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { driverTripChanged } from './driver-trip-cache.ts';
import { hasStatusAlert, tripChangedMessage, tripStatusMessage } from './messages.ts';
import { lockTrip, type TripRecord } from './trip-record.ts';

export type TripChanges = Updateable<Tables['trips']>;

export const tripsChanged: Kind<object> = { name: 'trips_changed' };
/** A guest has no inbox, so a new status reaches them through a job. */
export const guestTripStatusJob: Kind<{ tripId: string; status: TripStatus }> = {
  name: 'guest_trip_status',
};

export function listPartyIds(trip: Pick<TripRecord, 'riderId' | 'driverId'>): string[] {
  return [trip.riderId, trip.driverId].filter((userId) => userId !== null);
}

export async function recordEvent(
  tx: Tx,
  tripId: string,
  kind: TripEventKind,
  { userId, at = tx.clock.now() }: { userId?: string | null; at?: Date },
): Promise<void> {
  await tx.db.insertInto('tripEvents').values({ tripId, kind, userId, at }).execute();
}

async function saveTrip(tx: Tx, trip: TripRecord, changes: TripChanges): Promise<TripRecord> {
  const saved = await tx.db
    .updateTable('trips')
    .set((row) => ({ ...changes, version: row('version', '+', 1) }))
    .where('id', '=', trip.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  announce(tx, 'board', { role: 'agent' });
  tx.signal(tripsChanged, {});
  if (saved.driverId) tx.signal(driverTripChanged, { driverId: saved.driverId });
  return { ...trip, ...saved };
}

/** Saves a change that leaves the status as it is, and sends both parties the trip again. */
export async function amendTrip(
  tx: Tx,
  trip: TripRecord,
  changes: TripChanges = {},
): Promise<TripRecord> {
  const saved = await saveTrip(tx, trip, changes);
  for (const userId of listPartyIds(saved)) {
    await queueMessage(tx, userId, tripChangedMessage, { tripId: trip.id });
    announce(tx, 'trips', { userId });
  }
  return saved;
}

/** For a change that shows on a trip but was made outside its row, such as a payment. */
export function resendTrip(context: Context, { tripId }: { tripId: string }): Promise<void> {
  return inTransaction(context, async (tx) => {
    const trip = await lockTrip(tx, tripId);
    if (trip) await amendTrip(tx, trip);
  });
}

interface StepOptions {
  /** Who took the step. Omitted if a deadline caused it. */
  userId?: string | null;
  at?: Date;
  changes?: TripChanges;
}

/** Saves a trip that has a new status, puts that on its timeline and tells both parties. */
export async function enterStatus(
  tx: Tx,
  trip: TripRecord,
  { changes = {}, ...options }: StepOptions,
): Promise<TripRecord> {
  const saved = await saveTrip(tx, trip, changes);
  const { id: tripId, status } = saved;
  await recordEvent(tx, tripId, status, options);
  if (saved.guestPhone) await enqueue(tx, guestTripStatusJob, { tripId, status });
  for (const userId of listPartyIds(saved)) {
    const alerts = hasStatusAlert(userId === saved.driverId ? 'driver' : 'rider', saved);
    await queueMessage(tx, userId, tripStatusMessage, { tripId, status }, { alerts });
    announce(tx, 'trips', { userId });
    if (status === 'completed') announce(tx, 'trip_lines', { userId });
  }
  return saved;
}

/** The changes that discard the route to the previous stop and, if `hasStop`, request a new one. */
export function resetRouteAhead(tx: Tx, hasStop: boolean): TripChanges {
  return { aheadPath: null, aheadPace: null, aheadDueAt: hasStop ? tx.clock.now() : null };
}

/** Applies `step` to a locked trip. Throws if the state machine does not allow it. */
export function takeStep(
  tx: Tx,
  trip: TripRecord,
  step: TripStep,
  options: StepOptions = {},
): Promise<TripRecord> {
  const status = statusAfter(trip.status, step);
  if (!status) throw createStepRefusal(trip);
  const { at = tx.clock.now() } = options;
  const stop = nextStop({ ...trip, status });
  const changes = {
    ...options.changes,
    ...(stop !== nextStop(trip) && resetRouteAhead(tx, stop !== null)),
    status,
    endedAt: isOpen(status) ? null : at,
  };
  return enterStatus(tx, trip, { ...options, at, changes });
}

/** Takes the `arrive` step, through `arriving` if the trip is still `accepted`. */
export async function recordArrival(
  tx: Tx,
  trip: TripRecord,
  { userId, at }: { userId: string; at: Date },
): Promise<TripRecord> {
  const arrivingTrip =
    trip.status === 'accepted' ? await takeStep(tx, trip, 'set_off', { at }) : trip;
  return takeStep(tx, arrivingTrip, 'arrive', { userId, at, changes: { arrivedAt: at } });
}

export function createStepRefusal({ status }: TripRecord): Refusal {
  return new Refusal(
    status === 'cancelled' ? tripRefusals.trip_cancelled : tripRefusals.step_not_allowed,
  );
}
