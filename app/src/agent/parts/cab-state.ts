import type { BoardCab } from '@resort-taxi/domain/contract/board.ts';
import { SEEN_SECONDS } from '@resort-taxi/domain/fix.ts';

export type CabState = 'free' | 'pickup' | 'onTrip' | 'silent' | 'onBreak';

export function getSecondsSince(instant: string, nowMs: number): number {
  return Math.max(0, (nowMs - Date.parse(instant)) / 1000);
}

export function getCabState({ position, trip, isOnBreak }: BoardCab, nowMs: number): CabState {
  if (isOnBreak && !trip) return 'onBreak';
  if (!position || getSecondsSince(position.at, nowMs) > SEEN_SECONDS) return 'silent';
  if (!trip) return 'free';
  return trip.status === 'in_progress' ? 'onTrip' : 'pickup';
}
