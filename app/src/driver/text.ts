import { catalogue } from '@resort-taxi/domain/language.ts';

export const driverText = catalogue({
  en: {
    map: 'Map of your cab',
    yourCab: 'Your cab',
    saved: (count: number) => `${count} ${count === 1 ? 'update' : 'updates'} saved on this phone`,
    noRequests: 'You won’t get requests',
    notTracked: 'Your cab isn’t being tracked',
    unseen: {
      no_permission: 'Precise location is off for this app. Turn it on in Settings.',
      no_gps: 'This phone has no GPS signal. Check that location is on, or move into the open.',
      weak_gps: 'The GPS signal is too weak to place your cab. Move into the open.',
      slow_upload: 'Your position isn’t reaching dispatch. Move to where the signal is better.',
    },
    payment: { card: 'Card', driver: 'Pays you' },
    trips: 'Your trips',
    noTrips: 'No trips yet',
    noTripsHint: 'Each trip that you complete is listed here with its fare.',
    startDriving: 'Start driving',
    trip: (number: number) => `Trip ${number}`,
  },
  fr: {
    map: 'Carte de votre taxi',
    yourCab: 'Votre taxi',
    saved: (count) =>
      `${count} ${count > 1 ? 'mises à jour gardées' : 'mise à jour gardée'} sur ce téléphone`,
    noRequests: 'Vous ne recevrez aucune demande',
    notTracked: 'Votre taxi n’est pas suivi',
    unseen: {
      no_permission: 'La position exacte est désactivée. Activez-la dans les réglages.',
      no_gps: 'Aucun signal GPS. Vérifiez que la localisation est activée ou sortez à découvert.',
      weak_gps: 'Le signal GPS est trop faible pour situer votre taxi. Sortez à découvert.',
      slow_upload: 'Votre position ne parvient pas à la centrale. Cherchez un meilleur signal.',
    },
    payment: { card: 'Carte', driver: 'Paie à bord' },
    trips: 'Vos courses',
    noTrips: 'Aucune course pour l’instant',
    noTripsHint: 'Chaque course terminée figure ici avec son tarif.',
    startDriving: 'Prendre la route',
    trip: (number) => `Course ${number}`,
  },
});
