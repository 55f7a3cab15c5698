import { isInRetryWindow } from '../reservations/schedule.ts';
import { HOUR, MINUTE, secondsBetween } from '../time.ts';

/** How long after a rider joins the waiting list their failed searches are renewed. */
export const WAITLIST_SECONDS = HOUR;
/** A rider who searches again within this period keeps their card hold and queue position. */
export const RETRY_GRACE_SECONDS = 2 * MINUTE;

export function isInRetryGrace(endedAt: Date | string | null, now: Date): boolean {
  return endedAt !== null && secondsBetween(new Date(endedAt), now) <= RETRY_GRACE_SECONDS;
}

/** Whether a search that fails at `now` is renewed: on the waiting list, reserved or booked by phone. */
export function isSearchRenewable(
  { waitlistEndsAt, pickupAt }: { waitlistEndsAt: Date | null; pickupAt: Date | null },
  now: Date,
): boolean {
  return (waitlistEndsAt !== null && now < waitlistEndsAt) || isInRetryWindow(pickupAt, now);
}
