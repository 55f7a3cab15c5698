import { catalogue } from '@resort-taxi/domain/language.ts';

export const standInText = catalogue({
  en: {
    cardNumber: 'Card number',
    testCards:
      'Test numbers only. One ending 0002 is declined, 0119 fails when charged, and 3155 asks for 3-D Secure.',
    challengeTitle: '3-D Secure',
    challengeMessage: 'The test bank asks you to confirm this payment.',
    approve: 'Approve payment',
    refuse: 'Refuse payment',
    testCode: 'Test code',
    dismiss: 'Dismiss',
  },
  fr: {
    cardNumber: 'Numéro de carte',
    testCards:
      'Numéros d’essai seulement. Finissant par 0002 : refusée; par 0119 : échec au débit; par 3155 : 3-D Secure.',
    challengeTitle: '3-D Secure',
    challengeMessage: 'La banque d’essai vous demande de confirmer ce paiement.',
    approve: 'Approuver le paiement',
    refuse: 'Refuser le paiement',
    testCode: 'Code d’essai',
    dismiss: 'Masquer',
  },
});
