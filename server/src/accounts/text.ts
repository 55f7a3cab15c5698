import { catalogue } from '@resort-taxi/domain/language.ts';

export const codeText = catalogue({
  en: {
    subject: (company: string) => `Your ${company} code`,
    body: (company: string, code: string) =>
      `${code} is your ${company} code. It works once, for ten minutes.`,
  },
  fr: {
    subject: (company) => `Votre code ${company}`,
    body: (company, code) =>
      `${code} est votre code ${company}. Il sert une seule fois, pendant dix minutes.`,
  },
});
