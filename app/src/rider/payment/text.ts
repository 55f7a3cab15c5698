import { catalogue } from '@resort-taxi/domain/language.ts';

export const paymentText = catalogue({
  en: {
    payment: 'Payment',
    change: 'Change',
    addCard: 'Add a card',
    cardHint: 'Charged after the ride',
    driverHint: 'In the cab, after the ride',
  },
  fr: {
    payment: 'Paiement',
    change: 'Modifier',
    addCard: 'Ajouter une carte',
    cardHint: 'Débitée après la course',
    driverHint: 'Dans le taxi, après la course',
  },
});
