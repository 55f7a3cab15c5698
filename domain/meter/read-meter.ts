import type { Fix } from '../fix.ts';
import { metresBetween, type LatLng } from '../geo.ts';

/** A stretch with no fixes, counted in the reading as a straight line. */
export interface Gap {
  from: LatLng;
  to: LatLng;
  metres: number;
  seconds: number;
}

export interface MeterReading {
  metres: number;
  /** The line that was measured. */
  path: LatLng[];
  gaps: Gap[];
}

/** Measures the fixes taken from Start to End, in any order. Null where they make no usable track. */
export function readMeter(fixes: readonly Fix[]): MeterReading | null {
  const path = [...fixes].sort((a, b) => a.at - b.at);
  const hops = path.flatMap((to, index) => {
    const from = path[index - 1];
    return from
      ? [{ from, to, metres: metresBetween(from, to), seconds: (to.at - from.at) / 1000 }]
      : [];
  });
  if (hops.length === 0) return null;
  return {
    metres: hops.reduce((sum, hop) => sum + hop.metres, 0),
    path,
    gaps: hops.filter((hop) => hop.seconds > 30 && hop.metres > 500),
  };
}
