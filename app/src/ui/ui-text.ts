import { catalogue } from '@resort-taxi/domain/language.ts';

export const uiText = catalogue({
  en: {
    back: 'Back',
    close: 'Close',
    discardQuestion: 'Discard what you entered?',
    discard: 'Discard',
    keepEditing: 'Keep editing',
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
    discardQuestion: 'Abandonner votre saisie?',
    discard: 'Abandonner',
    keepEditing: 'Continuer la saisie',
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
