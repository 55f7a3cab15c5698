import { catalogue } from '@resort-taxi/domain/language.ts';

export const waitlistText = catalogue({
  en: {
    keepPlace: 'Keep my place',
    join: 'Join the waiting list',
    leave: 'Leave the list',
    title: 'On the waiting list',
    hint: (time: string) =>
      `You can lock your phone: we’ll alert you when a cab is found. We keep looking until ${time}`,
    endedHint: 'Your hour on the waiting list is over. You haven’t been charged.',
  },
  fr: {
    keepPlace: 'Garder ma place',
    join: 'M’inscrire à la liste d’attente',
    leave: 'Quitter la liste',
    title: 'Sur la liste d’attente',
    hint: (time) =>
      `Vous pouvez verrouiller votre téléphone : nous vous aviserons dès qu’un taxi sera trouvé. Nous cherchons jusqu’à ${time}.`,
    endedHint: 'Votre heure sur la liste d’attente est écoulée. Rien ne vous a été facturé.',
  },
});
