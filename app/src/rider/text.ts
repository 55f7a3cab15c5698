import { catalogue } from '@resort-taxi/domain/language.ts';

export const riderText = catalogue({
  en: {
    whereTo: 'Where to?',
    homeMap: 'Map of cabs near you',
    youAreHere: 'Your location',
    cabIn: (wait: string) => `Cab in ${wait}`,
    locationOff: 'Location is off, so you’ll type your pick-up.',
    backToRide: 'Back to your ride',
    history: 'Ride history',
    noRides: 'No rides yet',
    noRidesHint: 'Your rides and their receipts will be kept here.',
    bookRide: 'Book a ride',
  },
  fr: {
    whereTo: 'Où allez-vous?',
    homeMap: 'Carte des taxis près de vous',
    youAreHere: 'Votre position',
    cabIn: (wait) => `Taxi dans ${wait}`,
    locationOff: 'La localisation est désactivée : vous devrez saisir votre départ.',
    backToRide: 'Revenir à votre course',
    history: 'Historique des courses',
    noRides: 'Aucune course pour l’instant',
    noRidesHint: 'Vos courses et leurs reçus seront conservés ici.',
    bookRide: 'Commander un taxi',
  },
});
