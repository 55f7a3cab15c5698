import { SEEN_SECONDS } from '@resort-taxi/domain/fix.ts';
import type { Sync } from '../../sync/create-sync.ts';
import type { Shift } from './create-shift.ts';
import { unsentSince } from './unsent.ts';

export type UnseenReason = 'no_permission' | 'no_gps' | 'slow_upload' | 'weak_gps';

/** Why the server has had no current fix for 30 s though it can be reached, if that is so. */
export function whyUnseen(sync: Sync, shift: Shift, now: number): UnseenReason | null {
  const { trackedSince, permission } = shift.duty.state.getState();
  const { seenAt, readAt } = shift.fixes.state.getState();
  const isOld = (at: number): boolean => now - at > SEEN_SECONDS * 1000;

  if (trackedSince === null || !sync.live.state.getState().isOpen) return null;
  if (!isOld(Math.max(seenAt, trackedSince))) return null;
  if (permission && permission.access !== 'precise') return 'no_permission';
  if (isOld(readAt)) return 'no_gps';
  return isOld(unsentSince(sync.outbox.state.getState().pending)) ? 'slow_upload' : 'weak_gps';
}
