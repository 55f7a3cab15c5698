import { useEffect, useRef } from 'react';
import { useDevice } from '../../device/context.ts';

/** Chimes when `count` increases. Its first defined value is the baseline. */
export function useChimeOnIncrease(count: number | undefined): void {
  const { chime } = useDevice();
  const previousCount = useRef(Infinity);
  useEffect(() => {
    if (count === undefined) return;
    if (count > previousCount.current) chime.ring();
    previousCount.current = count;
  }, [chime, count]);
}
