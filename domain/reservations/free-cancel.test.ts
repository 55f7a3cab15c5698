import { expect, test } from 'vitest';
import { isCancelFree } from './free-cancel.ts';

const pickup = { lat: 50.1, lng: -122.95 };
const trip = { pickup, pickupAt: null, acceptedAt: new Date(0), acceptedFrom: pickup };

test('cancelling is free before acceptance', () => {
  expect(isCancelFree({ ...trip, acceptedAt: null }, new Date(3_600_000))).toBe(true);
});

test('cancelling is free up to and including 180 s after acceptance', () => {
  expect(isCancelFree(trip, new Date(180_000))).toBe(true);
  expect(isCancelFree(trip, new Date(180_001))).toBe(false);
});

test('cancelling a reservation is free before its cab has to depart', () => {
  expect(isCancelFree({ ...trip, pickupAt: new Date(1_200_000) }, new Date(600_000))).toBe(true);
});
