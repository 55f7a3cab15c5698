import { spokenLanguage } from '../accounts/users.ts';
import type { Person, Scope } from '../platform/context.ts';

export interface TripRider extends Person {
  email: string | null;
}

/** Undefined for a guest's trip or a street hail, which have no rider account. */
export function findTripRider({ db }: Scope, tripId: string): Promise<TripRider | undefined> {
  return db
    .selectFrom('trips')
    .innerJoin('users', 'users.id', 'trips.riderId')
    .select(['users.id', 'users.role', 'users.email', spokenLanguage])
    .where('trips.id', '=', tripId)
    .executeTakeFirst();
}
