import { catalogue } from '@resort-taxi/domain/language.ts';

export const requestText = catalogue({
  en: {
    newRequest: 'New request',
    estimated: 'Estimated, with GST',
    approximate: 'Approximate, with GST',
    metered: 'On the meter',
    timeLeft: 'Time left to answer',
    seconds: 'sec',
    away: (distance: string) => `${distance} away`,
    accept: 'Accept',
    decline: 'Decline',
  },
  fr: {
    newRequest: 'Nouvelle demande',
    estimated: 'Estimation, TPS comprise',
    approximate: 'Approximatif, TPS comprise',
    metered: 'Au compteur',
    timeLeft: 'Temps restant pour répondre',
    seconds: 's',
    away: (distance) => `à ${distance}`,
    accept: 'Accepter',
    decline: 'Refuser',
  },
});
