import { catalogue } from '@resort-taxi/domain/language.ts';

export const tripChangesText = catalogue({
  en: {
    map: 'Map. Drag the pin to the new place',
    searchHint: 'Search, or drag the pin on the map.',
    quoteMissing: 'Choose a place and check its price first',
    trackingLink: 'Tracking link',
    waiveCode: 'Waive boarding code',
    waiveCodeMessage:
      'The driver can then start without a code. First make sure that the passenger is the rider who booked.',
  },
  fr: {
    map: 'Carte. Faites glisser le repère au nouvel endroit',
    searchHint: 'Cherchez un lieu ou faites glisser le repère sur la carte.',
    quoteMissing: 'Choisissez d’abord un lieu et vérifiez son prix',
    trackingLink: 'Lien de suivi',
    waiveCode: 'Lever le code d’embarquement',
    waiveCodeMessage:
      'Le chauffeur pourra démarrer sans code. Assurez-vous d’abord que le passager est bien la personne qui a commandé.',
  },
});
