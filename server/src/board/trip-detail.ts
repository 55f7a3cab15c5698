import type { TimelineEntry, TripDetail } from '@resort-taxi/domain/contract/agent-trips.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { readMeter } from '@resort-taxi/domain/meter/read-meter.ts';
import type { Caller, Scope } from '../platform/context.ts';
import { fixesBetween } from '../tracking/tracks.ts';
import { thinLine } from '../trips/thin-line.ts';
import { findRefusedRide } from '../trips/refused-ride.ts';
import { viewTrip } from '../trips/trip-view.ts';
import { listTripSummaries } from './trip-summaries.ts';

async function readTimeline({ db }: Scope, trip: Trip): Promise<TimelineEntry[]> {
  const events = await db
    .selectFrom('tripEvents')
    .leftJoin('users', 'users.id', 'tripEvents.userId')
    .select(['at', 'kind', 'users.name as userName'])
    .where('tripId', '=', trip.id)
    .orderBy('tripEvents.id')
    .execute();
  const actions = await db
    .selectFrom('agentActions')
    .innerJoin('users', 'users.id', 'agentActions.agentId')
    .select(['at', 'action', 'reason', 'users.name as userName'])
    .where('subjectId', 'in', [trip.id, trip.bookingId])
    .orderBy('agentActions.id')
    .execute();
  return [
    ...events.map((event) => ({ ...event, type: 'event' as const })),
    ...actions.map((action) => ({ ...action, type: 'action' as const })),
  ]
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .map((entry) => ({ ...entry, at: entry.at.toISOString() }));
}

async function readUnbilledRide(scope: Scope, tripId: string): Promise<TripDetail['unbilledRide']> {
  const ride = await findRefusedRide(scope, tripId);
  if (!ride) return null;
  const fixes = await fixesBetween(scope, ride.driverId, ride.startedAt, ride.endedAt);
  return {
    startedAt: ride.startedAt.toISOString(),
    endedAt: ride.endedAt.toISOString(),
    path: thinLine(readMeter(fixes)?.path ?? []),
  };
}

export async function readTripDetail(
  scope: Scope,
  agent: Caller,
  tripId: string,
): Promise<TripDetail> {
  const trip = await viewTrip(scope, agent, tripId);
  const [bookingTrips, timeline] = await Promise.all([
    listTripSummaries(scope, (trips) => trips.where('bookingId', '=', trip.bookingId)),
    readTimeline(scope, trip),
  ]);
  const summary = bookingTrips.find(({ id }) => id === tripId);
  if (!summary) throw new Refusal(generalRefusals.not_found);
  const isBilled = bookingTrips.some(({ status }) => status === 'completed');
  return {
    trip,
    summary,
    timeline,
    relatedTrips: bookingTrips.filter(({ id }) => id !== tripId),
    unbilledRide: isBilled ? null : await readUnbilledRide(scope, tripId),
  };
}
