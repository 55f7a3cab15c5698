import { describe, expect, it } from 'vitest';
import { readMeter } from './read-meter.ts';
import { baseTrip, hairpinTrip, offsetFix, replaceFixes } from './test/tracks.ts';

describe('gaps', () => {
  it('850 m round a hairpin make one, although its ends are 32 m apart', () => {
    const { gaps } = readMeter(replaceFixes(33, 48, () => [], hairpinTrip));
    expect(gaps).toMatchObject([{ seconds: 85, metres: expect.closeTo(32, 0) }]);
  });

  it('a traffic jam without fixes on a straight road makes none', () => {
    const delayed = replaceFixes(60, 120, (fix) => ({ ...fix, at: fix.at + 300_000 }));
    expect(readMeter(replaceFixes(55, 59, () => [], delayed)).gaps).toEqual([]);
  });

  it.each(
    Object.entries({
      missing: () => [],
      coarse: (fix) => ({ ...fix, accuracyM: 1500 }),
      frozen: (fix) => ({ ...baseTrip[36], at: fix.at }),
      'far off': (fix) => offsetFix(fix, 30_000, 0),
    }),
  )('four minutes of fixes that are %s make one', (_, change) => {
    const { gaps, metres, path } = readMeter(replaceFixes(37, 83, change));
    const [from, to] = [36, 84].map((n) => ({ lat: baseTrip[n].lat, lng: baseTrip[n].lng }));
    expect(gaps).toEqual([{ from, to, seconds: 240, metres: expect.closeTo(2000, -1) }]);
    expect(path[path.indexOf(gaps[0].from) + 1]).toBe(gaps[0].to);
    expect(metres).toBeCloseTo(5000, -1);
  });

  it.each([
    [30, 900, 0],
    [31, 510, 1],
    [300, 490, 0],
  ])('%i s and %i m make %i', (seconds, metres, count) => {
    const later = { ...offsetFix(baseTrip[0], 0, metres), at: baseTrip[0].at + seconds * 1000 };
    expect(readMeter([baseTrip[0], later]).gaps).toHaveLength(count);
  });
});
