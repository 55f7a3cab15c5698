import { useEffect, useState } from 'react';
import { useSync } from './context.ts';

/** Server time in milliseconds since the epoch, renewed at an interval. */
export function useNow(everyMs = 1000): number {
  const { clock } = useSync();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);
  return now;
}
