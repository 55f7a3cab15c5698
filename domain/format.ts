import { waitMinutes } from './eta.ts';
import type { Language } from './language.ts';
import { town } from './town.ts';

type Instant = Date | string;

export interface Format {
  /** "$20.48" */
  money: (cents: number) => string;
  /** "$20" */
  wholeMoney: (cents: number) => string;
  /** "120 m" or "5.0 km" */
  distance: (metres: number) => string;
  /** "5.0 km", or "5.04 km" with the two decimals that a fare is worked out from. */
  km: (km: number, decimals?: 1 | 2) => string;
  /** "10 min" or "1 h 40 min" */
  duration: (seconds: number) => string;
  /** "10 min 24 s", as time is billed. */
  exactDuration: (seconds: number) => string;
  /** Like `duration`, but never under "1 min". */
  wait: (seconds: number) => string;
  /** "1:24" */
  stopwatch: (seconds: number) => string;
  /** "5%" for 0.05 */
  percent: (share: number) => string;
  /** "9:41 a.m." */
  time: (instant: Instant) => string;
  /** "Thu, Jan 7" */
  date: (instant: Instant) => string;
  /** "Jan 7" */
  shortDate: (instant: Instant) => string;
  /** "January 2027" */
  month: (instant: Instant) => string;
  /** "Jan 2027" */
  shortMonth: (instant: Instant) => string;
  /** "Jan 7, 2027" */
  fullDate: (instant: Instant) => string;
  /** "Thu, Jan 7 · 9:41 a.m." */
  dateTime: (instant: Instant) => string;
}

/**
 * Visitors come from everywhere, but fares are Canadian dollars and clocks are the town's, so the
 * region is always Canada: any other would write "CA$20.48".
 */
export function createFormat(language: Language, uses24HourClock: boolean): Format {
  const locale = `${language}-${town.country}`;
  // Each formatter is created on first use, because creating them all would delay the first screen.
  const numbers = (options: Intl.NumberFormatOptions): ((value: number) => string) => {
    let formatter: Intl.NumberFormat | undefined;
    return (value) => {
      formatter ??= new Intl.NumberFormat(locale, options);
      return formatter.format(value);
    };
  };
  const instants = (options: Intl.DateTimeFormatOptions): ((instant: Instant) => string) => {
    let formatter: Intl.DateTimeFormat | undefined;
    return (instant) => {
      formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: town.timeZone });
      return formatter.format(new Date(instant));
    };
  };

  const dollars = numbers({ style: 'currency', currency: town.currency });
  const formatWholeDollars = numbers({
    style: 'currency',
    currency: town.currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const withDecimals = {
    1: numbers({ minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    2: numbers({ minimumFractionDigits: 2, maximumFractionDigits: 2 }),
  };
  const km: Format['km'] = (value, decimals = 1) => `${withDecimals[decimals](value)} km`;
  const date = instants({ weekday: 'short', month: 'short', day: 'numeric' });
  const time = instants({
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock && { hourCycle: 'h23' }),
  });

  return {
    money: (cents) => dollars(cents / 100),
    wholeMoney: (cents) => formatWholeDollars(cents / 100),
    distance: (metres) => {
      const rounded = Math.round(metres / 10) * 10;
      return rounded < 1000 ? `${rounded} m` : km(metres / 1000);
    },
    km,
    duration,
    exactDuration,
    wait: (seconds) => duration(waitMinutes(seconds) * 60),
    stopwatch,
    percent: numbers({ style: 'percent', maximumFractionDigits: 2 }),
    time,
    date,
    shortDate: instants({ month: 'short', day: 'numeric' }),
    month: instants({ year: 'numeric', month: 'long' }),
    shortMonth: instants({ year: 'numeric', month: 'short' }),
    fullDate: instants({ year: 'numeric', month: 'short', day: 'numeric' }),
    dateTime: (instant) => `${date(instant)} · ${time(instant)}`,
  };
}

function duration(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

function exactDuration(seconds: number): string {
  const minutes = `${Math.floor(seconds / 60)} min`;
  return seconds % 60 === 0 ? minutes : `${minutes} ${seconds % 60} s`;
}

function stopwatch(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
