import { expect, test } from 'vitest';
import { getMonthRange, listPeriodDates } from './calendar.ts';

test.each([
  ['2027-01-15', 0, '2027-01-01', '2027-01-31'],
  ['2027-01-15', -1, '2026-12-01', '2026-12-31'],
  ['2028-03-31', -1, '2028-02-01', '2028-02-29'],
])('%s offset by %i months lies in %s to %s', (date, monthOffset, from, to) => {
  expect(getMonthRange(date, monthOffset)).toEqual({ from, to });
});

test('lists days with both ends included', () => {
  expect(listPeriodDates({ from: '2027-01-31', to: '2027-02-01', period: 'day' })).toEqual([
    '2027-01-31',
    '2027-02-01',
  ]);
});

test('lists every month that a range overlaps', () => {
  expect(listPeriodDates({ from: '2026-12-31', to: '2027-02-01', period: 'month' })).toEqual([
    '2026-12-01',
    '2027-01-01',
    '2027-02-01',
  ]);
});
