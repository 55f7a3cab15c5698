import type { Booking } from '@resort-taxi/domain/contract/bookings.ts';
import { metresBetween } from '@resort-taxi/domain/geo.ts';
import { town } from '@resort-taxi/domain/town.ts';

export function canPromise({ status, tripStatus }: Booking): boolean {
  return status === 'scheduled' || tripStatus === 'requested';
}

/** True if no cab in the town centre would be offered the ride unless an agent promises it. */
export function needsPromise(booking: Booking, matchRadiusKm: number): boolean {
  const isRemote = metresBetween(town.centre, booking.pickup) > matchRadiusKm * 1000;
  return isRemote && canPromise(booking) && !booking.promisedDriver;
}
