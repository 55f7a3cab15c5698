import { expect, test } from 'vitest';
import { townDate, townInstant } from './time.ts';
import { town } from './town.ts';

test.each(['2027-01-15', '2027-07-15'])(
  'on %s noon UTC is 05:00 in town, by zone and by offset',
  (date) => {
    const noon = new Date(`${date}T12:00Z`);
    expect(noon.toLocaleTimeString('en-GB', { timeZone: town.timeZone, timeStyle: 'short' })).toBe(
      '05:00',
    );
    expect(townInstant(date, '05:00')).toEqual(noon);
  },
);

test('a town day ends at the town’s midnight', () => {
  expect(townDate(new Date('2027-02-01T06:59:59Z'))).toBe('2027-01-31');
  expect(townDate(new Date('2027-02-01T07:00:00Z'))).toBe('2027-02-01');
});
