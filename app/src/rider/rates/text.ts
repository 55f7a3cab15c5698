import { catalogue } from '@resort-taxi/domain/language.ts';

export const ratesText = catalogue({
  en: {
    title: 'Rates',
    capTitle: 'You know the most you’ll pay',
    cap: 'Your fare is never more than 25% above the estimate, unless you change the destination. Skis, bikes and extra passengers ride free.',
    cancellation: (duration: string) =>
      `GST is added to these amounts. Cancelling is free until ${duration} after a driver accepts.`,
    examples: 'Typical fares',
    examplesHint: 'GST included. You see an estimate for your own ride before you book.',
  },
  fr: {
    title: 'Tarifs',
    capTitle: 'Vous connaissez le prix maximal',
    cap: 'Le prix ne dépasse jamais l’estimation de plus de 25 %, sauf si vous changez de destination. Skis, vélos et passagers additionnels sont sans frais.',
    cancellation: (duration) =>
      `La TPS s’ajoute à ces montants. L’annulation est gratuite jusqu’à ${duration} après l’acceptation par un chauffeur.`,
    examples: 'Prix typiques',
    examplesHint: 'TPS incluse. Vous voyez l’estimation de votre course avant de réserver.',
  },
});
