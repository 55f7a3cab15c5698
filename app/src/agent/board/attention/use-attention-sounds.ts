import type { AttentionItem } from '@resort-taxi/domain/contract/board.ts';
import { useEffect, useRef } from 'react';
import { useDevice } from '../../../device/context.ts';

const ALARM_INTERVAL_MS = 2000;

export function isUntakenEmergency({ kind, takenBy }: AttentionItem): boolean {
  return kind === 'emergency' && takenBy === null;
}

/** Chimes once when an item is added, and repeatedly while any emergency is untaken. */
export function useAttentionSounds(items: AttentionItem[] | undefined): void {
  const { chime } = useDevice();
  const knownIds = useRef<Set<string>>(null);
  const isAlarmOn = items?.some(isUntakenEmergency) ?? false;

  useEffect(() => {
    if (!items) return;
    const previousIds = knownIds.current;
    knownIds.current = new Set(items.map(({ id }) => id));
    const hasNewItem = previousIds !== null && items.some(({ id }) => !previousIds.has(id));
    if (hasNewItem && !isAlarmOn) chime.ring();
  }, [chime, items, isAlarmOn]);

  useEffect(() => {
    if (!isAlarmOn) return;
    chime.ring();
    const timer = setInterval(() => chime.ring(), ALARM_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [chime, isAlarmOn]);
}
