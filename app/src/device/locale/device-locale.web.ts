// expo-localization would load the browser's number and date formats before the first paint.
import { useSyncExternalStore } from 'react';

function subscribeToLanguage(onChange: () => void): () => void {
  window.addEventListener('languagechange', onChange);
  return () => window.removeEventListener('languagechange', onChange);
}

export function getLanguageTag(): string {
  return navigator.language;
}

export function useLanguageTag(): string {
  return useSyncExternalStore(subscribeToLanguage, getLanguageTag);
}

/** Always false, because a browser does not expose the system's clock setting. */
export function useHas24HourClock(): boolean {
  return false;
}
