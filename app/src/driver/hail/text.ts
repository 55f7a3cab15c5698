import { catalogue } from '@resort-taxi/domain/language.ts';

export const hailText = catalogue({
  en: {
    title: 'Street hail',
    subtitle: 'The passenger pays you',
    destination: 'Destination (optional)',
    clearDestination: 'Clear the destination',
    estimate: 'Estimate, with GST',
    maximum: (amount: string) => `At most ${amount} to this destination`,
    estimating: 'Working out an estimate…',
    noEstimate: 'No estimate right now. The meter sets the fare.',
    start: 'Start meter',
    voidHail: 'Void street hail',
    voidHint: 'For a meter started by mistake. No fare is charged, and dispatch keeps a record.',
    confirmVoid: 'Void with no fare',
    keepMeter: 'Keep the meter on',
    voidReason: 'Meter started by mistake',
    offlineFare:
      'From this phone’s meter. Once the signal is back, you can e-mail the receipt from here or from Trips.',
  },
  fr: {
    title: 'Course hélée',
    subtitle: 'Le client vous paie à bord',
    destination: 'Destination (facultative)',
    clearDestination: 'Effacer la destination',
    estimate: 'Estimation, TPS comprise',
    maximum: (amount) => `Au plus ${amount} pour cette destination`,
    estimating: 'Calcul de l’estimation…',
    noEstimate: 'Aucune estimation pour l’instant. Le compteur fixe le tarif.',
    start: 'Démarrer le compteur',
    voidHail: 'Annuler la course hélée',
    voidHint:
      'Pour un compteur démarré par erreur. Rien n’est facturé, et la centrale en garde une trace.',
    confirmVoid: 'Annuler sans frais',
    keepMeter: 'Garder le compteur',
    voidReason: 'Compteur démarré par erreur',
    offlineFare:
      'Selon le compteur de ce téléphone. Au retour du signal, vous pourrez envoyer le reçu d’ici ou depuis Courses.',
  },
});
