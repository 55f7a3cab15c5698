import fc from 'fast-check';
import { expect, test } from 'vitest';
import { statusAfter } from './trip-machine.ts';
import { isOpen, tripStatuses } from './trip.ts';

const ride = ['accept', 'set_off', 'arrive', 'start', 'end'];

test('a ride completes only by taking every step in order', () => {
  const walk = (steps) =>
    steps.reduce((status, step) => status && statusAfter(status, step), 'requested');
  expect(walk(ride)).toBe('completed');
  for (const skipped of ride)
    expect(walk(ride.filter((step) => step !== skipped))).not.toBe('completed');
});

test('a trip can be cancelled until it starts', () => {
  expect(tripStatuses.filter((status) => statusAfter(status, 'cancel'))).toEqual([
    'requested',
    'accepted',
    'arriving',
    'arrived',
  ]);
});

test('no run of steps takes a trip backwards or reopens it', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...ride, ...ride, 'cancel', 'give_up'), { minLength: 30 }),
      (steps) => {
        let status = 'requested';
        for (const step of steps) {
          const next = statusAfter(status, step);
          if (!next) continue;
          expect(isOpen(status)).toBe(true);
          expect(tripStatuses.indexOf(next)).toBeGreaterThan(tripStatuses.indexOf(status));
          status = next;
        }
      },
    ),
    { seed: 1 },
  );
});
