import { catalogue } from '@resort-taxi/domain/language.ts';

export const homeText = catalogue({
  en: {
    cab: (number: number) => `Cab ${number}`,
    online: 'Online',
    offline: 'Offline',
    waiting: 'Waiting for requests',
    startBreak: 'Break',
    endBreak: 'Resume',
    onBreak: 'On break',
    breakHint: (time: string) => `Paused since ${time}`,
    goOnlineHint: 'Go online to get requests',
    goingOnline: 'Going online…',
    blocked: 'You can’t go online yet',
    failed: 'You’re still offline',
    standing: {
      pending: 'Waiting for verification',
      suspended: 'Account suspended',
      expired: 'A document has expired',
    },
    locationNeeded: { denied: 'Location is off', approximate: 'Precise location is off' },
    locationNeededHint:
      'Requests go to the nearest cab. Allow precise location for this app, then go online.',
    openSettings: 'Open Settings',
    backgroundTitle: 'Stay online while you navigate',
    backgroundMessage:
      'Allow location all the time, so that requests and the meter carry on while the app is closed or behind your maps app. Your position is shared only while you are online or on a trip.',
    backgroundAllow: 'Continue',
    todaysFares: 'Today’s fares',
    trips: 'Trips',
    driven: 'Driven',
    timeOnline: 'Time online',
  },
  fr: {
    cab: (number) => `Taxi ${number}`,
    online: 'En ligne',
    offline: 'Hors ligne',
    waiting: 'En attente de demandes',
    startBreak: 'Pause',
    endBreak: 'Reprendre',
    onBreak: 'En pause',
    breakHint: (time) => `Depuis ${time}`,
    goOnlineHint: 'Passez en ligne pour recevoir des demandes',
    goingOnline: 'Mise en ligne…',
    blocked: 'Vous ne pouvez pas encore passer en ligne',
    failed: 'Vous êtes toujours hors ligne',
    standing: {
      pending: 'Vérification en attente',
      suspended: 'Compte suspendu',
      expired: 'Un document est expiré',
    },
    locationNeeded: {
      denied: 'La localisation est désactivée',
      approximate: 'La position exacte est désactivée',
    },
    locationNeededHint:
      'Les demandes vont au taxi le plus proche. Autorisez la position exacte, puis passez en ligne.',
    openSettings: 'Ouvrir les réglages',
    backgroundTitle: 'Restez en ligne en naviguant',
    backgroundMessage:
      'Autorisez la localisation en tout temps pour que les demandes et le compteur continuent quand l’appli est fermée ou derrière votre appli de navigation. Votre position n’est transmise que lorsque vous êtes en ligne ou en course.',
    backgroundAllow: 'Continuer',
    todaysFares: 'Recettes du jour',
    trips: 'Courses',
    driven: 'Parcourus',
    timeOnline: 'Temps en ligne',
  },
});
