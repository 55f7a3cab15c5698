import type { Scope } from '../platform/context.ts';
import { listTripPhones } from './trip-phones.ts';

/**
 * Returns the number of the other party on the active trip of `from`. Returns null, which routes
 * the call to dispatch, when `from` has no such trip or, like a hotel desk, has several.
 */
export async function findCallee(scope: Scope, from: string): Promise<string | null> {
  const [phones, ...otherTrips] = await listTripPhones(scope, { phone: from });
  if (!phones || otherTrips.length > 0) return null;
  return phones.passenger === from ? phones.driver : phones.passenger;
}
