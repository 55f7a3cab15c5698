import { catalogue } from '@resort-taxi/domain/language.ts';

export const offerText = catalogue({
  en: {
    title: 'New request',
    body: (pickup: string, minutes: number) => `${pickup}, ${minutes} min away`,
  },
  fr: {
    title: 'Nouvelle demande',
    body: (pickup, minutes) => `${pickup}, à ${minutes} min`,
  },
});
