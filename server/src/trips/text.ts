import type { Vehicle } from '@resort-taxi/domain/contract/trip.ts';
import { catalogue } from '@resort-taxi/domain/language.ts';

export const alertText = catalogue({
  en: {
    accepted: 'Your driver is on the way',
    near: 'Your cab is 2 min away',
    arrived: 'Your driver has arrived',
    cancelled: 'Trip cancelled',
    no_driver: 'No drivers available',
    waitlistEnded: 'We couldn’t find you a cab',
    waitlistEndedHint: 'Your hour on the waiting list is over. You have not been charged.',
    cab: ({ vehicleColour, vehicleMake, plate }: Vehicle) =>
      `${vehicleColour} ${vehicleMake}, plate ${plate}`,
    noCharge: 'You have not been charged.',
    noPickup: 'This pick-up is no longer needed.',
  },
  fr: {
    accepted: 'Votre chauffeur est en route',
    near: 'Votre taxi est à 2 min',
    arrived: 'Votre chauffeur est arrivé',
    cancelled: 'Course annulée',
    no_driver: 'Aucun chauffeur disponible',
    waitlistEnded: 'Nous n’avons pas trouvé de taxi',
    waitlistEndedHint:
      'Votre heure sur la liste d’attente est écoulée. Rien ne vous a été facturé.',
    cab: ({ vehicleColour, vehicleMake, plate }) =>
      `${vehicleMake} (${vehicleColour}), plaque ${plate}`,
    noCharge: 'Rien ne vous a été facturé.',
    noPickup: 'Cette prise en charge n’est plus nécessaire.',
  },
});
