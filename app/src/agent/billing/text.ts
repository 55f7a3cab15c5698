import { catalogue } from '@resort-taxi/domain/language.ts';

export const agentBillingText = catalogue({
  en: {
    title: 'Payments and refunds',
    receiptTotal: 'Receipt total',
    cardPayment: 'Card payment',
    refundDue: 'To pay back by hand',
    refundDueHint: 'No card can take this refund.',
    managersOnly: 'A manager can refund or waive this.',
    refund: 'Refund',
    waive: 'Waive',
    amount: 'Amount with GST ($)',
    amountHint: (max: string) => `Up to ${max}`,
    amountRange: (min: string, max: string) => `Enter an amount from ${min} to ${max}`,
    creditNoteMessage: 'This issues a numbered credit note and can’t be undone.',
    waivedPart: (amount: string) => `${amount} will no longer be owing.`,
    cardPart: (amount: string) => `${amount} goes back to the rider’s card.`,
    manualPart: (amount: string) =>
      `The rider didn’t pay by card, so pay ${amount} back by hand, then mark it as paid back.`,
    creditNoteIssued: 'Credit note issued',
    refundTip: 'Refund tip',
    refundTipMessage: (amount: string) =>
      `The whole ${amount} goes back to the rider’s card and comes off the driver’s statement. This can’t be undone.`,
    markPaid: 'Mark as paid',
    markPaidMessage: (amount: string) =>
      `Confirm that the company received ${amount} outside the app, and say how: cash at the office or e-Transfer, for example. This can’t be undone.`,
    markPaidBack: 'Mark as paid back',
    markPaidBackMessage: (amount: string) =>
      `Confirm that the company gave ${amount} back to the rider, such as in cash or by e-Transfer.`,
  },
  fr: {
    title: 'Paiements et remboursements',
    receiptTotal: 'Total du reçu',
    cardPayment: 'Paiement par carte',
    refundDue: 'À rembourser manuellement',
    refundDueHint: 'Aucune carte ne peut recevoir ce remboursement.',
    managersOnly: 'Un gestionnaire peut rembourser ou annuler ce montant.',
    refund: 'Rembourser',
    waive: 'Créditer',
    amount: 'Montant avec TPS ($)',
    amountHint: (max) => `Jusqu’à ${max}`,
    amountRange: (min, max) => `Entrez un montant de ${min} à ${max}`,
    creditNoteMessage: 'Une note de crédit numérotée sera émise. Cette action est définitive.',
    waivedPart: (amount) => `Le client n’aura plus à payer ${amount}.`,
    cardPart: (amount) => `La carte du client sera remboursée de ${amount}.`,
    manualPart: (amount) =>
      `Le client n’a pas payé par carte : remettez-lui ${amount}, puis marquez le montant comme remboursé.`,
    creditNoteIssued: 'Note de crédit émise',
    refundTip: 'Rembourser le pourboire',
    refundTipMessage: (amount) =>
      `Le pourboire de ${amount} est remboursé sur la carte du client et retiré du relevé du chauffeur. Cette action est définitive.`,
    markPaid: 'Marquer comme payé',
    markPaidMessage: (amount) =>
      `Confirmez que l’entreprise a reçu ${amount} hors de l’appli et précisez comment : en argent au bureau ou par virement, par exemple. Cette action est définitive.`,
    markPaidBack: 'Marquer comme remboursé',
    markPaidBackMessage: (amount) =>
      `Confirmez que l’entreprise a remis ${amount} au client, par exemple en argent ou par virement.`,
  },
});
