import { expect, test } from 'vitest';
import { formatDollars, parseDollars } from './money.ts';

test.each([
  ['12', 1200],
  ['12.5', 1250],
  ['12,50', 1250],
  [' $12.05 ', 1205],
  ['12,50 $', 1250],
  ['.75', 75],
  ['19.99', 1999],
])('parses %j as %i cents', (input, expectedCents) => {
  expect(parseDollars(input)).toBe(expectedCents);
});

test.each(['', '$', '.', '1,250', '-5', '1e3', '1.2.3', 'five'])('rejects %j', (input) => {
  expect(parseDollars(input)).toBeNull();
});

test('formats cents with a sign and two decimals', () => {
  expect([2048, -5, 0].map(formatDollars)).toEqual(['20.48', '-0.05', '0.00']);
});
