import { expect, it } from 'vitest';
import { readMeter } from './read-meter.ts';
import { addNoise, hairpinTrip, offsetFix } from './test/tracks.ts';

const fixes = addNoise(hairpinTrip, 3);
const listCheckpoints = (cache) => [...cache.values()].flat();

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

it('a new fix replaces only the last checkpoint', () => {
  const cache = new Map();
  readMeter(fixes.slice(0, -1), cache);
  const earlier = new Set(listCheckpoints(cache));
  readMeter(fixes, cache);
  const isReused = listCheckpoints(cache).map((checkpoint) => earlier.has(checkpoint));
  expect(isReused).toEqual([true, true, true, false]);
});

it('a cache keeps no checkpoints of earlier versions of a track', () => {
  const cache = new Map();
  for (let eastM = 0; eastM < 5; eastM++)
    readMeter(fixes.with(3, offsetFix(fixes[3], eastM, 0)), cache);
  expect(listCheckpoints(cache)).toHaveLength(4);
});
