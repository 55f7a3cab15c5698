import type { DateRange, SeriesQuery } from './contract/reports.ts';
import { addSeconds, DAY, secondsBetween, townDate, townInstant } from './time.ts';

// All dates here are town dates as YYYY-MM-DD.

export function addDays(date: string, dayCount: number): string {
  return townDate(addSeconds(townInstant(date), dayCount * DAY));
}

export function countDays({ from, to }: DateRange): number {
  return secondsBetween(townInstant(from), townInstant(to)) / DAY + 1;
}

function getMonthStart(date: string, monthOffset: number): string {
  const utcDate = new Date(date);
  utcDate.setUTCMonth(utcDate.getUTCMonth() + monthOffset, 1);
  return utcDate.toISOString().slice(0, 10);
}

/** The calendar month that is `monthOffset` months after the one containing `date`. */
export function getMonthRange(date: string, monthOffset = 0): DateRange {
  return {
    from: getMonthStart(date, monthOffset),
    to: addDays(getMonthStart(date, monthOffset + 1), -1),
  };
}

function getMonthIndex(date: string): number {
  const utcDate = new Date(date);
  return utcDate.getUTCFullYear() * 12 + utcDate.getUTCMonth();
}

/** The first date of every day or month that overlaps the range. */
export function listPeriodDates({ from, to, period }: SeriesQuery): string[] {
  if (period === 'day')
    return Array.from({ length: countDays({ from, to }) }, (_, index) => addDays(from, index));
  const monthCount = getMonthIndex(to) - getMonthIndex(from) + 1;
  return Array.from({ length: monthCount }, (_, index) => getMonthStart(from, index));
}
