import { catalogue } from '@resort-taxi/domain/language.ts';

export const cardsText = catalogue({
  en: {
    title: 'Cards',
    empty: 'No cards yet',
    emptyHint: 'Add one, and your rides are paid as you step out.',
    cardsOff: 'Card payments are not offered at the moment',
    defaultCard: (brand: string) => `${brand} · Default`,
    defaultHint: 'New rides and reservations are charged to this card.',
    makeDefault: 'Make default',
    remove: 'Remove card',
  },
  fr: {
    title: 'Cartes',
    empty: 'Aucune carte',
    emptyHint: 'Ajoutez-en une, et vos courses se paient dès votre descente.',
    cardsOff: 'Le paiement par carte n’est pas offert pour le moment',
    defaultCard: (brand) => `${brand} · Par défaut`,
    defaultHint: 'Les nouvelles courses et les réservations sont portées à cette carte.',
    makeDefault: 'Utiliser par défaut',
    remove: 'Retirer la carte',
  },
});
