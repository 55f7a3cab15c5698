import { attentionSubjects } from '@resort-taxi/domain/contract/attention.ts';
import type { AttentionItem } from '@resort-taxi/domain/contract/board.ts';

/** Returns the page where an agent handles `item`, or null for an emergency outside a trip. */
export function getItemHref({ kind, subjectId, trip, person }: AttentionItem): string | null {
  const subjectType = attentionSubjects[kind];
  if (subjectType === 'thread') return `/agent/support/${subjectId}`;
  if (subjectType === 'document' && person?.id) return `/agent/drivers/${person.id}`;
  if (subjectType === 'booking' && kind !== 'payment_failed') return `/agent/bookings/${subjectId}`;
  return trip && `/agent/trips/${trip.id}`;
}
