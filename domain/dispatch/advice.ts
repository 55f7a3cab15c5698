import type { Place } from '../geo.ts';
import { MINUTE } from '../time.ts';
import { getDistanceMetres, toEcef, type EcefPoint } from './ecef.ts';

const ARRIVAL_RADIUS_M = 150;
const DEPARTURE_GRACE_SECONDS = MINUTE;
/** A quarter of the typical speed. A cab that approaches more slowly is not driving to the stand. */
const MIN_APPROACH_METRES_PER_SECOND = 2;
const IGNORED_ADVICE_TTL_SECONDS = 15 * MINUTE;

/** A stand to drive to. The other fields let a later call measure the cab's progress. */
export interface Advice {
  stand: Place;
  /** Epoch milliseconds. */
  createdAt: number;
  initialDistanceMetres: number;
}

/** Returns null if `cab` is already at `stand`. */
export function createAdvice(stand: Place, cab: EcefPoint, now: number): Advice | null {
  const metres = getDistanceMetres(cab, toEcef(stand));
  if (metres <= ARRIVAL_RADIUS_M) return null;
  return { stand, createdAt: now, initialDistanceMetres: Math.round(metres) };
}

/** Advice expires when the cab arrives, or has ignored it for `IGNORED_ADVICE_TTL_SECONDS`. */
export function getAdviceState(
  advice: Advice,
  cab: EcefPoint,
  now: number,
): 'followed' | 'ignored' | 'expired' {
  const metres = getDistanceMetres(cab, toEcef(advice.stand));
  if (metres <= ARRIVAL_RADIUS_M) return 'expired';
  const ageSeconds = (now - advice.createdAt) / 1000;
  const minProgress = (ageSeconds - DEPARTURE_GRACE_SECONDS) * MIN_APPROACH_METRES_PER_SECOND;
  if (minProgress <= 0 || advice.initialDistanceMetres - metres >= minProgress) return 'followed';
  return ageSeconds < IGNORED_ADVICE_TTL_SECONDS ? 'ignored' : 'expired';
}
