import { driveSeconds } from '../eta.ts';
import { FREE_CANCEL_SECONDS } from '../fare.ts';
import type { LatLng } from '../geo.ts';
import { addSeconds } from '../time.ts';

interface AcceptedTrip {
  pickup: LatLng;
  pickupAt: Date | null;
  acceptedAt: Date | null;
  acceptedFrom: LatLng | null;
}

/**
 * The last instant at which cancelling costs the rider nothing, or null before acceptance. A
 * reservation's cab is secured early for the company's sake, so its free period runs from the time
 * at which that cab has to depart.
 */
export function getFreeCancelDeadline(trip: AcceptedTrip): Date | null {
  const { pickup, pickupAt, acceptedAt, acceptedFrom } = trip;
  if (!acceptedAt) return null;
  const departAt = pickupAt && addSeconds(pickupAt, -driveSeconds(acceptedFrom ?? pickup, pickup));
  return addSeconds(departAt && departAt > acceptedAt ? departAt : acceptedAt, FREE_CANCEL_SECONDS);
}

export function isCancelFree(trip: AcceptedTrip, now: Date): boolean {
  const deadline = getFreeCancelDeadline(trip);
  return deadline === null || now <= deadline;
}
