import { expect, test } from 'vitest';
import { wayLeft } from './way-left.ts';

const north = (step) => ({ lat: 50.1 + step / 1000, lng: -122.95 });
const route = [0, 1, 2, 3].map(north);

test('the line starts at the cab and never doubles back to a corner that it has passed', () => {
  expect(wayLeft(route, north(0.9))).toEqual([0.9, 1, 2, 3].map(north));
  expect(wayLeft(route, north(1.1))).toEqual([1.1, 2, 3].map(north));
});

test('without a route there is no line', () => {
  expect(wayLeft([], north(1))).toEqual([]);
});
