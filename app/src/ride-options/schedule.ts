import {
  bookingRefusals,
  bookingRoutes,
  type Booking,
  type BookingDetails,
} from '@resort-taxi/domain/contract/bookings.ts';
import {
  computePickupTime,
  findPickupTimeError,
  getMarginMinutes,
} from '@resort-taxi/domain/reservations/schedule.ts';
import { getTownTime, townDate, townInstant } from '@resort-taxi/domain/time.ts';
import { useNow } from '../sync/use-now.ts';
import { useRead } from '../sync/use-read.ts';
import { useMe } from '../sync/use-session.ts';
import { useLanguage } from '../text/language.tsx';
import { scheduleText } from './text.ts';

export const scheduleModes = ['now', 'pickupAt', 'arriveBy'] as const;

/** When a ride is wanted, as a form holds it: a town date and a town time. */
export interface Schedule {
  mode: (typeof scheduleModes)[number];
  date: string;
  time: string;
}

export const immediateSchedule: Schedule = { mode: 'now', date: '', time: '' };

export function createSchedule(mode: Schedule['mode'], instant: Date): Schedule {
  return { mode, date: townDate(instant), time: getTownTime(instant) };
}

export function getBookingSchedule({ pickupAt, arriveBy }: Booking): Schedule {
  return createSchedule(arriveBy ? 'arriveBy' : 'pickupAt', new Date(arriveBy ?? pickupAt));
}

function parseSchedule({ mode, date, time }: Schedule): Date | null {
  const instant = townInstant(date, time);
  return mode === 'now' || Number.isNaN(instant.getTime()) ? null : instant;
}

export function toBookingTimes(schedule: Schedule): Pick<BookingDetails, 'pickupAt' | 'arriveBy'> {
  const instant = parseSchedule(schedule);
  return instant ? { [schedule.mode]: instant.toISOString() } : {};
}

export interface PickupPlan {
  /** Null for a ride now, and while the time cannot be computed. */
  pickupAt: Date | null;
  /** How a "be there by" pick-up time was computed. */
  allowance?: { driveMinutes: number; marginMinutes: number };
  error: string | null;
}

/** Applies the server's scheduling rules to a form. `existing` is the booking that is being changed. */
export function usePickupPlan(
  schedule: Schedule,
  driveMinutes: number | undefined,
  existing?: Booking,
): PickupPlan {
  const language = useLanguage();
  const isAgent = useMe().role === 'agent';
  const now = new Date(useNow(10_000));
  const margin = useRead(bookingRoutes.getSnowMargin, schedule.mode === 'arriveBy' ? {} : null);
  const snowMargin = margin.data?.snowMargin ?? null;

  function validatePickupTime(pickupAt: Date): PickupPlan {
    const isUnchanged = pickupAt.toISOString() === existing?.pickupAt;
    const code = isUnchanged ? null : findPickupTimeError(pickupAt, now, { isAgent });
    return { pickupAt, error: code && bookingRefusals[code][language] };
  }

  if (schedule.mode === 'now') return { pickupAt: null, error: null };
  const instant = parseSchedule(schedule);
  if (!instant) return { pickupAt: null, error: scheduleText[language].incomplete };
  if (schedule.mode === 'pickupAt') return validatePickupTime(instant);
  if (driveMinutes === undefined) return { pickupAt: null, error: null };
  return {
    ...validatePickupTime(computePickupTime(instant, driveMinutes, snowMargin)),
    allowance: { driveMinutes, marginMinutes: getMarginMinutes(instant, snowMargin) },
  };
}
