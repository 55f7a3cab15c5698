import fc from 'fast-check';
import type { Fix } from '../../fix.ts';
import { mapPairs } from '../series.ts';

type Offset = [eastM: number, northM: number];

const start: Fix = { lat: 50.1, lng: -122.95, at: Date.parse('2027-01-15T12:00Z') };

/** 5.00 km due north in ten minutes. */
export const baseTrip: Fix[] = Array.from({ length: 121 }, (_, n) => ({
  ...start,
  lat: start.lat + 0.00037472 * n,
  at: start.at + 5000 * n,
}));

export function offsetFix(fix: Fix, eastM: number, northM: number): Fix {
  return { ...fix, lat: fix.lat + northM / 111_231, lng: fix.lng + eastM / 71_547 };
}

/** A steady drive from corner to corner. Each side must be a whole number of steps. */
export function createTrack(corners: Offset[], speedMps: number, intervalSeconds: number): Fix[] {
  const fixes = mapPairs(corners, ([east, north], [toEast, toNorth]) => {
    const stepCount = Math.hypot(toEast - east, toNorth - north) / speedMps / intervalSeconds;
    return Array.from({ length: stepCount }, (_, n) => (n + 1) / stepCount).map((fraction) =>
      offsetFix(start, east + (toEast - east) * fraction, north + (toNorth - north) * fraction),
    );
  });
  return [start, ...fixes.flat()].map((fix, n) => ({
    ...fix,
    at: start.at + n * intervalSeconds * 1000,
  }));
}

/** A length of road that turns evenly through `turnRadians`, positive to the left. */
type RoadSection = [metres: number, turnRadians: number];

/** A drive with a fix every 5 s and `stepMetres`. The sections must add up to a multiple of that. */
export function createCurvedTrack(sections: RoadSection[], stepMetres = 50): Fix[] {
  const turnsPerMetre = sections.flatMap(([metres, turnRadians]) =>
    Array.from({ length: metres }, () => turnRadians / metres),
  );
  const fixes = [start];
  let [eastM, northM, heading] = [0, 0, 0];
  turnsPerMetre.forEach((turnRadians, index) => {
    heading += turnRadians;
    eastM += Math.cos(heading);
    northM += Math.sin(heading);
    if ((index + 1) % stepMetres > 0) return;
    fixes.push({ ...offsetFix(start, eastM, northM), at: start.at + 5000 * fixes.length });
  });
  return fixes;
}

/** Two straights of 2,000 m, joined by a hairpin between fixes 40 and 41. */
export const hairpinTrip = createCurvedTrack([
  [2000, 0],
  [50, Math.PI],
  [2000, 0],
]);

/** Adds seeded uniform noise of up to `maxOffsetM` on each axis. */
export function addNoise(fixes: Fix[], maxOffsetM: number): Fix[] {
  const side = fc.noBias(fc.integer({ min: -maxOffsetM, max: maxOffsetM }));
  const offsets = fc.sample(fc.tuple(side, side), { seed: 4, numRuns: fixes.length });
  return fixes.map((fix, index) => offsetFix(fix, ...(offsets[index] ?? [0, 0])));
}

/** Stops a trip at one of its fixes, for 5 s at each offset. */
export function insertStop(
  trip: Fix[],
  stop: number,
  offsets: Offset[],
  reading: Partial<Fix>,
): Fix[] {
  return trip
    .flatMap((fix, n) =>
      n === stop
        ? [fix, ...offsets.map((offset) => ({ ...offsetFix(fix, ...offset), ...reading }))]
        : fix,
    )
    .map((fix, n) => ({ ...fix, at: start.at + 5000 * n }));
}

/** Replaces the fixes from index `first` to `last`. `change` returns `[]` to remove one. */
export function replaceFixes(
  first: number,
  last: number,
  change: (fix: Fix, index: number) => Fix | [],
  fixes = baseTrip,
): Fix[] {
  return fixes.flatMap((fix, index) =>
    index >= first && index <= last ? change(fix, index) : fix,
  );
}
