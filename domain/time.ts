import { town } from './town.ts';

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function addSeconds(instant: Date, seconds: number): Date {
  return new Date(instant.getTime() + seconds * 1000);
}

export function secondsBetween(from: Date, to: Date): number {
  return (to.getTime() - from.getTime()) / 1000;
}

/** The town's calendar date at an instant, as YYYY-MM-DD. */
export function townDate(instant: Date): string {
  return addSeconds(instant, town.utcOffsetHours * HOUR)
    .toISOString()
    .slice(0, 10);
}

/** The town's clock time at an instant, as HH:mm. */
export function getTownTime(instant: Date): string {
  return addSeconds(instant, town.utcOffsetHours * HOUR)
    .toISOString()
    .slice(11, 16);
}

/** The instant at which the town's clocks show a YYYY-MM-DD date and an HH:mm time. */
export function townInstant(date: string, time = '00:00'): Date {
  return addSeconds(new Date(`${date}T${time}Z`), -town.utcOffsetHours * HOUR);
}
