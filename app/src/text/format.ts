import { createFormat, type Format } from '@resort-taxi/domain/format.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import { createContext, use } from 'react';

/**
 * Keeps a time such as "12 h 38" on one line. The server does not, because a no-break space is
 * outside the GSM alphabet and would make an SMS cost more.
 */
export function createScreenFormat(language: Language, uses24HourClock: boolean): Format {
  const format = createFormat(language, uses24HourClock);
  const time: Format['time'] = (instant) => format.time(instant).replaceAll(' ', '\u00A0');
  return { ...format, time, dateTime: (instant) => `${format.date(instant)} · ${time(instant)}` };
}

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('useFormat needs a LanguageProvider above it');
  return format;
}
