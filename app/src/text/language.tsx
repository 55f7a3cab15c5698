import { languageOf, type Catalogue, type Language } from '@resort-taxi/domain/language.ts';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useHas24HourClock, useLanguageTag } from '../device/locale/device-locale';
import { createScreenFormat, FormatContext } from './format.ts';

/** Long enough for the first screen to be painted. */
const FORMAT_WARM_UP_DELAY_MS = 1500;

const LanguageContext = createContext<Language>('en');

interface LanguageProviderProps {
  /** The account's choice. Without one, the device's language is used. */
  choice?: Language | null;
  children: ReactNode;
}

export function LanguageProvider({ choice, children }: LanguageProviderProps): ReactNode {
  const languageTag = useLanguageTag();
  const language = choice ?? languageOf(languageTag);
  const has24HourClock = useHas24HourClock();
  const format = useMemo(
    () => createScreenFormat(language, has24HourClock),
    [language, has24HourClock],
  );

  // The first formatted number loads the locale's data, which would delay a keystroke or an update.
  useEffect(() => {
    const timer = setTimeout(() => format.money(0), FORMAT_WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [format]);

  useEffect(() => {
    // Screen readers pick their voice from the page's language.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <LanguageContext value={language}>
      <FormatContext value={format}>{children}</FormatContext>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useText<Messages>(messages: Catalogue<Messages>): Messages {
  return messages[useLanguage()];
}
