import { catalogue } from '@resort-taxi/domain/language.ts';

export const partsText = catalogue({
  en: {
    reason: 'Reason',
    optionalReason: 'Reason (optional)',
    reasonHint: 'Kept on record with your name and the time.',
    reasonMissing: 'Give a reason',
    goBack: 'Go back',
    managersOnly: 'This page is for managers',
    managersOnlyHint: 'A manager can give you access from the Team page.',
  },
  fr: {
    reason: 'Motif',
    optionalReason: 'Motif (facultatif)',
    reasonHint: 'Consigné avec votre nom et l’heure.',
    reasonMissing: 'Indiquez un motif',
    goBack: 'Retour',
    managersOnly: 'Cette page est réservée aux gestionnaires',
    managersOnlyHint: 'Un gestionnaire peut vous y donner accès depuis la page Équipe.',
  },
});
