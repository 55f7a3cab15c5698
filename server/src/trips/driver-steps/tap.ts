import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { raiseAttention } from '../../attention/attention.ts';
import type { Tx } from '../../platform/transaction.ts';
import { recordEvent } from '../change-trip.ts';
import type { TripRecord, Viewer } from '../trip-record.ts';

export interface Tap {
  /** When the driver tapped. Omitted, the step counts from its arrival at the server. */
  at?: string;
}

export function requireOwnTrip(driver: Viewer, trip: TripRecord | undefined): TripRecord {
  if (trip?.driverId !== driver.id) throw new Refusal(generalRefusals.not_found);
  return trip;
}

/** The time from which a driver's tap counts: `tappedAt`, but between `earliest` and `now`. */
export function clampTapTime(tappedAt: string | undefined, earliest: Date, now: Date): Date {
  const tapMs = tappedAt ? Math.min(Date.parse(tappedAt), now.getTime()) : now.getTime();
  return new Date(Math.max(tapMs, earliest.getTime()));
}

type StepTimes = Pick<
  TripRecord,
  'status' | 'requestedAt' | 'acceptedAt' | 'arrivedAt' | 'startedAt' | 'endedAt'
>;

/** The time of the latest of Accept, Arrived, Start and End. */
export function getLastStepTime(trip: StepTimes): Date {
  const completedAt = trip.status === 'completed' ? trip.endedAt : null;
  return completedAt ?? trip.startedAt ?? trip.arrivedAt ?? trip.acceptedAt ?? trip.requestedAt;
}

/** A step counts from its tap, but from no earlier than the step before it and no later than now. */
export function getStepTime(trip: StepTimes, tap: Tap, now: Date): Date {
  return clampTapTime(tap.at, getLastStepTime(trip), now);
}

/** The ride may have happened anyway, so agents get its times and can bill it from the track. */
export async function reportRefusedTap(
  tx: Tx,
  trip: TripRecord,
  kind: 'start_refused' | 'end_refused',
  tap: Tap,
): Promise<void> {
  if (!tap.at) return;
  const at = getStepTime(trip, tap, tx.clock.now());
  const existingEvent = await tx.db
    .selectFrom('tripEvents')
    .select('id')
    .where('tripId', '=', trip.id)
    .where('kind', '=', kind)
    .executeTakeFirst();
  if (existingEvent) return;
  await recordEvent(tx, trip.id, kind, { userId: trip.driverId, at });
  await raiseAttention(tx, 'unbilled_ride', trip.id);
}
