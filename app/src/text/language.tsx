import { languageOf, type Catalogue, type Language } from '@resort-taxi/domain/language.ts';
import { useCalendars, useLocales } from 'expo-localization';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { createScreenFormat, FormatContext } from './format.ts';

const LanguageContext = createContext<Language>('en');

interface LanguageProviderProps {
  /** The account's choice. Without one, the device's language is used. */
  choice?: Language | null;
  children: ReactNode;
}

export function LanguageProvider({ choice, children }: LanguageProviderProps): ReactNode {
  const [locale] = useLocales();
  const language = choice ?? languageOf(locale.languageTag);
  const [{ uses24hourClock }] = useCalendars();
  const format = useMemo(
    () => createScreenFormat(language, uses24hourClock ?? false),
    [language, uses24hourClock],
  );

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
