import { catalogue } from '@resort-taxi/domain/language.ts';
import { town } from '@resort-taxi/domain/town.ts';

export const documentText = catalogue({
  en: {
    gstNumber: (number: string) => `GST number ${number}`,
    labelSeparator: ': ',
    date: 'Date',
    trip: 'Trip',
    passenger: 'Passenger',
    pickup: 'Pick-up',
    dropoff: 'Destination',
    cab: 'Cab',
    payment: 'Payment',
    unitsNote: `Amounts are in ${town.currency}. Times are ${town.name} time.`,
    placeholderNote: (placeholder: string) =>
      `${placeholder} stands for a character that this PDF can’t print. The app and the e-mail show the full text.`,
  },
  fr: {
    gstNumber: (number) => `Numéro de TPS ${number}`,
    labelSeparator: ' : ',
    date: 'Date',
    trip: 'Course',
    passenger: 'Client',
    pickup: 'Départ',
    dropoff: 'Destination',
    cab: 'Taxi',
    payment: 'Paiement',
    unitsNote: `Les montants sont en ${town.currency}. Les heures sont celles de ${town.name}.`,
    placeholderNote: (placeholder) =>
      `${placeholder} remplace un caractère que ce PDF ne peut pas imprimer. L’application et le courriel affichent le texte complet.`,
  },
});
