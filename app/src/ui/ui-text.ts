import { catalogue } from '@resort-taxi/domain/language.ts';

export const uiText = catalogue({
  en: {
    back: 'Back',
    close: 'Close',
    loading: 'Loading…',
    failed: 'That didn’t load',
    failedHint: 'Check your connection, then try again.',
    tryAgain: 'Try again',
    lowerSheet: 'Show more of the map',
    raiseSheet: 'Show details',
    pickup: 'Pick-up',
    dropoff: 'Destination',
  },
  fr: {
    back: 'Retour',
    close: 'Fermer',
    loading: 'Chargement…',
    failed: 'Le chargement a échoué',
    failedHint: 'Vérifiez votre connexion, puis réessayez.',
    tryAgain: 'Réessayer',
    lowerSheet: 'Agrandir la carte',
    raiseSheet: 'Afficher les détails',
    pickup: 'Départ',
    dropoff: 'Destination',
  },
});
