import { catalogue } from '@resort-taxi/domain/language.ts';

export const emergencyText = catalogue({
  en: {
    buttonLabel: 'Emergency (SOS)',
    title: 'Emergency',
    readOut: 'Read this to the operator',
    source: {
      device: 'Your location',
      cab: 'The cab’s last known location',
      pickup: 'Your pick-up point',
    },
    noLocation: 'Location unknown. Describe what you see around you.',
    fromPlace: (distance: string, direction: string, place: string) =>
      `${distance} ${direction} of ${place}`,
    directions: ['north', 'east', 'south', 'west'],
    call: 'Call 911',
    callHint: 'Calling also alerts our dispatch. Nobody else in the cab is notified.',
    noDialer: 'This device can’t call. Dial 911 on any phone',
    alertDispatch: 'Alert dispatch without calling',
    status: {
      sending: 'Alerting dispatch…',
      queued: 'Dispatch has not been alerted yet',
      failed: 'Dispatch could not be alerted',
      raised: 'Dispatch has been alerted',
      taken: 'A dispatcher is responding',
      cleared: 'Dispatch has closed this alert',
    },
    queuedHint: 'The alert goes out when you have a connection. A 911 call may work without one.',
    reportedAt: (time: string, location: string) => `Caller’s location at ${time}: ${location}`,
  },
  fr: {
    buttonLabel: 'Urgence (SOS)',
    title: 'Urgence',
    readOut: 'Lisez ceci au préposé',
    source: {
      device: 'Votre position',
      cab: 'Dernière position connue du taxi',
      pickup: 'Votre point de départ',
    },
    noLocation: 'Position inconnue. Décrivez ce que vous voyez autour de vous.',
    fromPlace: (distance, direction, place) => `À ${distance} ${direction} de ${place}`,
    directions: ['au nord', 'à l’est', 'au sud', 'à l’ouest'],
    call: 'Appeler le 911',
    callHint: 'L’appel alerte aussi notre centrale. Personne d’autre dans le taxi n’est avisé.',
    noDialer: 'Cet appareil ne peut pas appeler. Composez le 911 sur un téléphone',
    alertDispatch: 'Alerter la centrale sans appeler',
    status: {
      sending: 'Envoi de l’alerte…',
      queued: 'La centrale n’a pas encore été alertée',
      failed: 'Impossible d’alerter la centrale',
      raised: 'La centrale a été alertée',
      taken: 'Un répartiteur intervient',
      cleared: 'La centrale a fermé cette alerte',
    },
    queuedHint:
      'L’alerte partira au retour de la connexion. Un appel au 911 peut fonctionner sans connexion.',
    reportedAt: (time, location) => `Position de l’appelant à ${time} : ${location}`,
  },
});
