import { catalogue } from '@resort-taxi/domain/language.ts';

export const standAdviceText = catalogue({
  en: {
    title: 'Where to wait',
    waitHere: 'Wait here',
    stay: 'Stay where you are',
    distance: (distance: string) => `${distance} away`,
  },
  fr: {
    title: 'Où attendre',
    waitHere: 'Attendez ici',
    stay: 'Restez où vous êtes',
    distance: (distance) => `À ${distance}`,
  },
});
