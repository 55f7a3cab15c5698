import { catalogue } from '@resort-taxi/domain/language.ts';
import { receiptWording } from '@resort-taxi/domain/receipt-wording.ts';

export const tripText = catalogue({
  en: {
    ...receiptWording.en,
    status: {
      requested: 'Requested',
      accepted: 'Accepted',
      arriving: 'Arriving',
      arrived: 'Arrived',
      in_progress: 'In progress',
      completed: 'Completed',
      cancelled: 'Cancelled',
      no_driver: 'No driver',
    },
    payDriver: 'Pay the driver',
    noCharge: 'No charge',
    noDestination: 'No destination',
    routeMap: 'Map of the route',
    plate: (plate: string) => `Plate ${plate}`,
    reconnecting: 'Reconnecting…',
  },
  fr: {
    ...receiptWording.fr,
    status: {
      requested: 'Demandée',
      accepted: 'Acceptée',
      arriving: 'En route',
      arrived: 'Sur place',
      in_progress: 'En cours',
      completed: 'Terminée',
      cancelled: 'Annulée',
      no_driver: 'Aucun chauffeur',
    },
    payDriver: 'Payer le chauffeur',
    noCharge: 'Sans frais',
    noDestination: 'Aucune destination',
    routeMap: 'Carte du trajet',
    plate: (plate) => `Plaque ${plate}`,
    reconnecting: 'Reconnexion…',
  },
});
