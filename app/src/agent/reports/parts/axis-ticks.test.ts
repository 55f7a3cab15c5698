import { expect, test } from 'vitest';
import { calculateAxisTicks } from './axis-ticks.ts';

test.each([
  { values: [2048, 18_300], unit: 100, expected: [0, 5000, 10_000, 15_000, 20_000] },
  { values: [-1950, 3900], unit: 100, expected: [-2000, 0, 2000, 4000] },
  { values: [1, 2], unit: 1, expected: [0, 1, 2] },
  { values: [0], unit: 60, expected: [0, 60] },
])('covers $values with round multiples of $unit', ({ values, unit, expected }) => {
  expect(calculateAxisTicks(values, unit)).toEqual(expected);
});
