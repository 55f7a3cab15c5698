import { catalogue } from '@resort-taxi/domain/language.ts';
import { town } from '@resort-taxi/domain/town.ts';

export const needsText = catalogue({
  en: {
    passengers: 'Passengers',
    fewerPassengers: 'Fewer passengers',
    morePassengers: 'More passengers',
    riders: (count: number) => (count === 1 ? '1 rider' : `${count} riders`),
    skis: 'Skis or bikes',
    wheelchair: 'Wheelchair',
    serviceAnimal: 'Service animal',
    note: 'Note for the driver',
    noteExample: 'Optional, such as “lobby door”',
  },
  fr: {
    passengers: 'Passagers',
    fewerPassengers: 'Moins de passagers',
    morePassengers: 'Plus de passagers',
    riders: (count) => (count > 1 ? `${count} passagers` : '1 passager'),
    skis: 'Skis ou vélos',
    wheelchair: 'Fauteuil roulant',
    serviceAnimal: 'Animal d’assistance',
    note: 'Note pour le chauffeur',
    noteExample: 'Facultatif, p. ex. « porte du hall »',
  },
});

export const scheduleText = catalogue({
  en: {
    when: 'When',
    modes: { now: 'Now', pickupAt: 'Pick up at', arriveBy: 'Be there by' },
    date: 'Date',
    time: `${town.name} time`,
    incomplete: 'Choose a date and a time',
    pickupAt: (dateTime: string) => `Pick-up ${dateTime}`,
    reservedFor: (time: string) => `Reserved for ${time}`,
    arriveBy: (time: string) => `Be there by ${time}`,
    allowance: (drive: string, margin: string) =>
      `Allows ${drive} to drive and ${margin} to spare.`,
    flightHint: 'For a flight, enter your check-in time.',
    statuses: {
      scheduled: 'Reserved',
      dispatched: 'Dispatched',
      completed: 'Completed',
      cancelled: 'Cancelled',
      missed: 'No cab sent',
      no_driver: 'No cab yet',
      card_declined: 'Card declined',
      rider_busy: 'Waiting',
    },
  },
  fr: {
    when: 'Quand',
    modes: { now: 'Maintenant', pickupAt: 'Partir à', arriveBy: 'Arriver pour' },
    date: 'Date',
    time: `Heure de ${town.name}`,
    incomplete: 'Choisissez une date et une heure',
    pickupAt: (dateTime) => `Départ ${dateTime}`,
    reservedFor: (time) => `Réservée pour ${time}`,
    arriveBy: (time) => `Arriver pour ${time}`,
    allowance: (drive, margin) => `Prévoit ${drive} de route et ${margin} de marge.`,
    flightHint: 'Pour un vol, indiquez votre heure d’enregistrement.',
    statuses: {
      scheduled: 'Réservée',
      dispatched: 'Lancée',
      completed: 'Terminée',
      cancelled: 'Annulée',
      missed: 'Non servie',
      no_driver: 'Sans taxi',
      card_declined: 'Carte refusée',
      rider_busy: 'En attente',
    },
  },
});
