import { driveSeconds } from '../eta.ts';
import { metresBetween, type LatLng } from '../geo.ts';
import { cabFits, type CabEquipment, type Needs } from '../needs.ts';
import { HOUR, MINUTE } from '../time.ts';
import { town } from '../town.ts';
import { SEARCH_SECONDS } from '../trip.ts';

export const MAX_LEAD_SECONDS = 2 * HOUR;
/** One whole search, and five minutes for traffic. */
const BUFFER_SECONDS = SEARCH_SECONDS + 5 * MINUTE;
/** About the drive from the edge of the default match radius. */
const FALLBACK_DRIVE_SECONDS = 20 * MINUTE;

export interface CabSupply {
  idleCabs: readonly (CabEquipment & { driverId: string; position: LatLng })[];
  matchRadiusKm: number;
  /** Undispatched reservations that will soon compete for `idleCabs`. */
  imminentCount: number;
}

/**
 * How long before its pick-up time a reservation is dispatched. While spare cabs are near, dispatch
 * is late, so that no driver waits long unpaid. Without a spare, it is early enough to secure the
 * only cab that fits, or to warn the board in time.
 */
export function computeLeadSeconds(
  reservation: { pickup: LatLng; needs: Needs; promisedDriverId: string | null },
  { idleCabs, matchRadiusKm, imminentCount }: CabSupply,
): number {
  const { pickup, needs, promisedDriverId } = reservation;
  const promisedCab = idleCabs.find(({ driverId }) => driverId === promisedDriverId);
  const candidates = promisedCab
    ? [promisedCab]
    : idleCabs.filter(
        (cab) => cabFits(cab, needs) && metresBetween(cab.position, pickup) <= matchRadiusKm * 1000,
      );
  const driveTimes = candidates
    .map(({ position }) => driveSeconds(position, pickup))
    .sort((a, b) => a - b);

  const spareCabSeconds = driveTimes[Math.max(imminentCount, 1)];
  const worstCaseSeconds = Math.max(
    FALLBACK_DRIVE_SECONDS,
    driveTimes.at(-1) ?? driveSeconds(town.centre, pickup),
  );
  return Math.min((spareCabSeconds ?? worstCaseSeconds) + BUFFER_SECONDS, MAX_LEAD_SECONDS);
}
