export const languages = ['en', 'fr'] as const;
export type Language = (typeof languages)[number];

export type Catalogue<Messages> = Record<Language, Messages>;

/**
 * Messages are strings, or functions where they take values. English sets the shape, so a missing
 * French message or a wrong argument fails the type check.
 */
export function catalogue<Messages>(messages: {
  en: Messages;
  fr: NoInfer<Messages>;
}): Catalogue<Messages> {
  return messages;
}

/** The language for a locale tag such as "fr-CA". */
export function languageOf(locale: string | null | undefined): Language {
  return locale?.toLowerCase().startsWith('fr') ? 'fr' : 'en';
}
