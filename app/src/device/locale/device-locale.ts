import { getLocales, useCalendars, useLocales } from 'expo-localization';

export function getLanguageTag(): string {
  return getLocales()[0].languageTag;
}

export function useLanguageTag(): string {
  return useLocales()[0].languageTag;
}

export function useHas24HourClock(): boolean {
  return useCalendars()[0].uses24hourClock ?? false;
}
