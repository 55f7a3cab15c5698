import { expect, it } from 'vitest';
import { readMeter } from './read-meter.ts';
import { addNoise, hairpinTrip, offsetFix } from './test/tracks.ts';

const fixes = addNoise(hairpinTrip, 3);

it('a cache does not change any reading of a growing track', () => {
  const cache = new Map();
  for (let count = 1; count <= fixes.length; count++) {
    const track = fixes.slice(0, count);
    expect(readMeter(track, cache)).toEqual(readMeter(track));
  }
});

it('a cache does not change the reading after an early fix is replaced', () => {
  const cache = new Map();
  readMeter(fixes, cache);
  const corrected = fixes.with(23, offsetFix(fixes[23], 0, 12));
  expect(readMeter(corrected, cache)).toEqual(readMeter(corrected));
});

it('a new fix reuses all cached work', () => {
  const cache = new Map();
  readMeter(fixes.slice(0, -1), cache);
  const entries = new Set(cache.values());
  readMeter(fixes, cache);
  expect([...cache.values()].map((entry) => entries.has(entry))).toEqual([true, true, true]);
});
