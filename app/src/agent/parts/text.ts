import { catalogue } from '@resort-taxi/domain/language.ts';

export const partsText = catalogue({
  en: {
    reason: 'Reason',
    optionalReason: 'Reason (optional)',
    reasonHint: 'Kept on record with your name and the time.',
    reasonMissing: 'Give a reason',
    goBack: 'Go back',
    showMore: 'Show more',
    actionOn: (action: string, name: string) => `${action}: ${name}`,
    cabName: (cabNumber: number) => `Cab ${cabNumber}`,
    seatCount: (count: number) => `${count} ${count === 1 ? 'seat' : 'seats'}`,
    toPlace: (place: string) => `to ${place}`,
    roles: { rider: 'Rider', driver: 'Driver', agent: 'Agent' },
    managersOnly: 'This page is for managers',
    managersOnlyHint: 'A manager can give you access from the Team page.',
  },
  fr: {
    reason: 'Motif',
    optionalReason: 'Motif (facultatif)',
    reasonHint: 'Consigné avec votre nom et l’heure.',
    reasonMissing: 'Indiquez un motif',
    goBack: 'Retour',
    showMore: 'Afficher la suite',
    actionOn: (action, name) => `${action}\u00a0: ${name}`,
    cabName: (cabNumber) => `Taxi ${cabNumber}`,
    seatCount: (count) => `${count} ${count > 1 ? 'places' : 'place'}`,
    toPlace: (place) => `vers ${place}`,
    roles: { rider: 'Client', driver: 'Chauffeur', agent: 'Agent' },
    managersOnly: 'Cette page est réservée aux gestionnaires',
    managersOnlyHint: 'Un gestionnaire peut vous y donner accès depuis la page Équipe.',
  },
});
