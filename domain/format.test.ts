import { expect, test } from 'vitest';
import { createFormat } from './format.ts';

const english = createFormat('en', false);
const french = createFormat('fr', false);
const plain = (text) => text.replace(/\s/g, ' ');

test('money is Canadian dollars as each language writes them', () => {
  expect(english.money(2048)).toBe('$20.48');
  expect(english.money(-622)).toBe('-$6.22');
  expect(plain(french.money(2048))).toBe('20,48 $');
});

test('times are town time, which is UTC-7 in winter too', () => {
  expect(plain(english.time('2027-01-15T12:00:00Z'))).toBe('5:00 a.m.');
  expect(createFormat('en', true).time('2027-01-16T02:30:00Z')).toBe('19:30');
  expect(english.date('2027-02-01T06:30:00Z')).toBe('Sun, Jan 31');
});

test('distances and durations round into the next unit', () => {
  expect([124, 996, 5040].map(english.distance)).toEqual(['120 m', '1.0 km', '5.0 km']);
  expect([600, 3590, 6000].map(english.duration)).toEqual(['10 min', '1 h', '1 h 40 min']);
  expect([600, 624].map(english.exactDuration)).toEqual(['10 min', '10 min 24 s']);
  expect(french.km(5.04, 2)).toBe('5,04 km');
});

test('a wait is never zero, and a stopwatch never negative', () => {
  expect(english.wait(5)).toBe('1 min');
  expect([84.9, -3].map(english.stopwatch)).toEqual(['1:24', '0:00']);
});
