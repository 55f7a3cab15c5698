import { expect, test } from 'vitest';
import { glideMs, moveCars } from './moving-cars.ts';

const start = { lat: 50.1, lng: -122.9 };
const after = (...fixes) =>
  fixes.reduce((cars, fix) => moveCars(cars, [{ id: 'cab', at: start, ...fix }]), [])[0];

test('a car turns the short way across north', () => {
  const turn = (from, to) =>
    after({ heading: from }, { heading: to }).rotation - after({ heading: from }).rotation;
  expect([turn(350, 10), turn(10, 350), turn(170, 190)]).toEqual([20, -20, 20]);
});

test('without a heading it points the way it moved, but a drifting fix does not spin it', () => {
  const eastward = { lat: 50.1, lng: -122.899 };
  const drifted = { ...eastward, lat: 50.10002 };
  expect(after({}, { at: eastward }).rotation).toBeCloseTo(90, 1);
  expect(after({}, { at: eastward }, { at: drifted }).rotation).toBeCloseTo(90, 1);
});

test('it glides to a near fix and jumps to a far one', () => {
  expect(after({}, { at: { ...start, lat: 50.101 } })).toMatchObject({ glides: true, from: start });
  expect(after({}, { at: { ...start, lat: 50.2 } }).glides).toBe(false);
});

test('a glide keeps pace with the fixes, and ends before the next is due', () => {
  expect(glideMs(1000)).toBe(1000);
  expect(glideMs(60_000)).toBeLessThan(5000);
});

test('only a changed car becomes a new object', () => {
  const buildCars = (tone) => [
    { id: 'unchanged', at: { ...start } },
    { id: 'changed', at: { ...start }, tone },
  ];
  const previous = moveCars([], buildCars('ok'));
  const [unchanged, changed] = moveCars(previous, buildCars('danger'));
  expect(unchanged).toBe(previous[0]);
  expect(changed.tone).toBe('danger');
});
