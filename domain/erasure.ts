import type { Place } from './geo.ts';
import { addSeconds, DAY } from './time.ts';
import { town } from './town.ts';

/** The time after a deletion request during which the user can withdraw it. */
export const DELETION_GRACE_SECONDS = 7 * DAY;
/** The time after a deletion request by which it is fulfilled, even with an open trip. */
export const DELETION_DEADLINE_SECONDS = 30 * DAY;

/** Replaces an erased name or address. It needs no translation on screens, in PDFs or in reports. */
export const ERASED_TEXT = '—';
/** Replaces an erased stop, so that an erased trip keeps the shape of any other. */
export const erasedPlace: Place = { label: ERASED_TEXT, ...town.centre };

export function isErasedPlace({ label, lat, lng }: Place): boolean {
  return label === erasedPlace.label && lat === erasedPlace.lat && lng === erasedPlace.lng;
}

export function getDeletionDueAt(requestedAt: Date): Date {
  return addSeconds(requestedAt, DELETION_GRACE_SECONDS);
}

export function getDeletionDeadline(requestedAt: Date): Date {
  return addSeconds(requestedAt, DELETION_DEADLINE_SECONDS);
}
