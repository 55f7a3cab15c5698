import { catalogue } from '@resort-taxi/domain/language.ts';
import { town } from '@resort-taxi/domain/town.ts';

export const notificationText = catalogue({
  en: {
    passenger: {
      booked: 'Your cab is booked',
      reminder: 'Your reserved ride is coming up',
      changed: 'Dispatch changed your reservation',
      moved: 'Your pick-up has moved for road conditions',
      cancelled: 'Your booking was cancelled at no charge',
      replacing_cab: 'Your cab can’t make it, so we’re finding another',
      no_driver: 'We’re still looking for your cab',
      card_declined: 'Card declined. Choose another way to pay',
      rider_busy: 'Your reservation waits for this ride to end',
      missed: 'Sorry, we couldn’t send your cab. Please call dispatch',
    },
    driver: {
      promised: 'A reservation is promised to you',
      reminder: 'Be online for your promised ride',
      changed: 'Your promised ride has changed',
      withdrawn: 'A reservation is no longer promised to you',
    },
    pickupNow: (place: string) => `Pick-up at ${place}`,
    pickupLater: (place: string, date: string, time: string) =>
      `Pick-up at ${place}, ${date} at ${time} ${town.name} time`,
    expectedWait: (minutes: number) => `Expected wait: about ${minutes} min`,
    passengerName: (name: string) => `Passenger: ${name}`,
    dispatchPhone: (phone: string) => `Dispatch: ${phone}`,
    trackingLink: (url: string) => `Track it: ${url}`,
  },
  fr: {
    passenger: {
      booked: 'Votre taxi est réservé',
      reminder: 'Votre course réservée approche',
      changed: 'La centrale a modifié votre réservation',
      moved: 'Départ déplacé selon l’état des routes',
      cancelled: 'Votre réservation a été annulée sans frais',
      replacing_cab: 'Votre taxi ne peut pas venir, nous en cherchons un autre',
      no_driver: 'Nous cherchons toujours votre taxi',
      card_declined: 'Carte refusée. Choisissez un autre mode de paiement',
      rider_busy: 'Votre course réservée attend la fin de votre course actuelle',
      missed: 'Désolés, nous n’avons pas pu envoyer votre taxi. Appelez la centrale',
    },
    driver: {
      promised: 'Une réservation vous est promise',
      reminder: 'Soyez en ligne pour votre course promise',
      changed: 'Votre course promise a changé',
      withdrawn: 'Une réservation ne vous est plus promise',
    },
    pickupNow: (place) => `Départ : ${place}`,
    pickupLater: (place, date, time) =>
      `Départ : ${place}, ${date} à ${time}, heure de ${town.name}`,
    expectedWait: (minutes) => `Attente prévue : environ ${minutes} min`,
    passengerName: (name) => `Passager : ${name}`,
    dispatchPhone: (phone) => `Centrale : ${phone}`,
    trackingLink: (url) => `Suivi : ${url}`,
  },
});

export type PassengerEvent = keyof typeof notificationText.en.passenger;
export type DriverEvent = keyof typeof notificationText.en.driver;
