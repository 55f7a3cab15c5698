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
    expectedWait: 'Expected wait',
    estimating: 'Estimating…',
    estimate: (duration: string) => `About ${duration}`,
    noEstimate: 'No estimate',
    noEstimateHint: 'No cab on duty now is likely to take your ride within an hour.',
    failedHint: 'We can’t check right now, and will try again.',
  },
  fr: {
    keepPlace: 'Garder ma place',
    join: 'M’inscrire à la liste d’attente',
    leave: 'Quitter la liste',
    title: 'Sur la liste d’attente',
    hint: (time) =>
      `Vous pouvez verrouiller votre téléphone : nous vous aviserons dès qu’un taxi sera trouvé. Nous cherchons jusqu’à ${time}.`,
    endedHint: 'Votre heure sur la liste d’attente est écoulée. Rien ne vous a été facturé.',
    expectedWait: 'Attente prévue',
    estimating: 'Estimation…',
    estimate: (duration) => `Environ ${duration}`,
    noEstimate: 'Aucune estimation',
    noEstimateHint:
      'Aucun taxi en service ne devrait pouvoir prendre votre course d’ici une heure.',
    failedHint: 'Impossible de vérifier pour l’instant. Nous réessaierons.',
  },
});
