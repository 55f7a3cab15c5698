import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { isInRetryGrace } from '@resort-taxi/domain/dispatch/waitlist.ts';
import { useNow } from '../../sync/use-now.ts';

/** True while a new search would inherit the queue position of the failed `trip`. */
export function useCanKeepPosition({ status, endedAt }: Trip): boolean {
  const now = new Date(useNow());
  return status === 'no_driver' && isInRetryGrace(endedAt, now);
}
