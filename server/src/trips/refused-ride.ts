import type { Scope } from '../platform/context.ts';
import type { Ride } from './measure-ride.ts';

/** Returns the ride between the driver's refused Start and End, or null unless both arrived. */
export async function findRefusedRide({ db }: Scope, tripId: string): Promise<Ride | null> {
  const events = await db
    .selectFrom('tripEvents')
    .select(['kind', 'at', 'userId'])
    .where('tripId', '=', tripId)
    .execute();
  const start = events.find(({ kind }) => kind === 'start_refused');
  const end = events.find(({ kind }) => kind === 'end_refused');
  if (!start?.userId || !end || end.at < start.at) return null;
  return { driverId: start.userId, startedAt: start.at, endedAt: end.at };
}
