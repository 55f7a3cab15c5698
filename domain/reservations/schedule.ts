import { addSeconds, DAY, MINUTE, secondsBetween, townDate } from '../time.ts';

const MIN_ADVANCE_SECONDS = 30 * MINUTE;
export const MAX_ADVANCE_SECONDS = 90 * DAY;
export const DEFAULT_MARGIN_MINUTES = 15;
export const MAX_MARGIN_MINUTES = 240;

/** Covers the request's latency, so that the earliest time that the form offers is accepted. */
const RIDER_TOLERANCE_SECONDS = 30;
const AGENT_TOLERANCE_SECONDS = 15 * MINUTE;
const RETRY_WINDOW_SECONDS = 30 * MINUTE;

/** A raised margin for arrivals up to and including the town date `lastDate`. */
export interface SnowMargin {
  minutes: number;
  lastDate: string;
}

export function getMarginMinutes(arriveBy: Date, snowMargin: SnowMargin | null): number {
  return snowMargin && townDate(arriveBy) <= snowMargin.lastDate
    ? snowMargin.minutes
    : DEFAULT_MARGIN_MINUTES;
}

export function computePickupTime(
  arriveBy: Date,
  driveMinutes: number,
  snowMargin: SnowMargin | null,
): Date {
  return addSeconds(arriveBy, -(driveMinutes + getMarginMinutes(arriveBy, snowMargin)) * MINUTE);
}

export type PickupTimeError = 'pickup_too_soon' | 'pickup_in_past' | 'pickup_too_far';

export function findPickupTimeError(
  pickupAt: Date,
  now: Date,
  { isAgent }: { isAgent: boolean },
): PickupTimeError | null {
  const advanceSeconds = secondsBetween(now, pickupAt);
  if (advanceSeconds > MAX_ADVANCE_SECONDS) return 'pickup_too_far';
  if (isAgent) return advanceSeconds < -AGENT_TOLERANCE_SECONDS ? 'pickup_in_past' : null;
  return advanceSeconds < MIN_ADVANCE_SECONDS - RIDER_TOLERANCE_SECONDS ? 'pickup_too_soon' : null;
}

/** Whether a search that fails at `now` is repeated automatically. */
export function isInRetryWindow(pickupAt: Date | string | null, now: Date): boolean {
  return pickupAt !== null && secondsBetween(new Date(pickupAt), now) < RETRY_WINDOW_SECONDS;
}
