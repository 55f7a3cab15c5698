import type { Scope } from '../platform/context.ts';

/** Whom to ring for a call to the company's number: the other party of the caller's open trip. */
export async function findCallee({ db }: Scope, from: string): Promise<string | null> {
  const phones = await db
    .selectFrom('trips')
    .innerJoin('users as rider', 'rider.id', 'trips.riderId')
    .innerJoin('users as driver', 'driver.id', 'trips.driverId')
    .select(['rider.phone as rider', 'driver.phone as driver'])
    .where('endedAt', 'is', null)
    .where((trip) => trip('rider.phone', '=', from).or('driver.phone', '=', from))
    .executeTakeFirst();
  if (!phones) return null;
  return phones.rider === from ? phones.driver : phones.rider;
}
