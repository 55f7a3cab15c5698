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
