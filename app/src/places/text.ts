import { catalogue } from '@resort-taxi/domain/language.ts';

export const placesText = catalogue({
  en: {
    placeholder: 'Hotel, lift, street or town',
    clear: 'Clear',
    pickupNote: 'Where to meet',
    results: 'Matching places',
    recentPlaces: 'Recent places',
    noMatch: 'No place by that name',
    noMatchHint: 'Check the spelling, or point to it on the map.',
    reach: {
      pickup: (km: number, town: string) => `We pick up within ${km} km of ${town}.`,
      dropoff: (km: number, town: string) => `We drive up to ${km} km from ${town}.`,
    },
    pinMap: 'Map. Move it to place the pin',
    pinTitle: { pickup: 'Pin your pick-up', dropoff: 'Pin your destination' },
    pinHint: 'Move the map to put the pin on the spot.',
    confirm: { pickup: 'Confirm pick-up', dropoff: 'Confirm destination' },
  },
  fr: {
    placeholder: 'Hôtel, remontée, rue ou ville',
    clear: 'Effacer',
    pickupNote: 'Point de rencontre',
    results: 'Lieux correspondants',
    recentPlaces: 'Lieux récents',
    noMatch: 'Aucun lieu de ce nom',
    noMatchHint: 'Vérifiez l’orthographe ou indiquez-le sur la carte.',
    reach: {
      pickup: (km, town) => `Nos départs se font à ${km} km ou moins de ${town}.`,
      dropoff: (km, town) => `Nous allons jusqu’à ${km} km de ${town}.`,
    },
    pinMap: 'Carte. Déplacez-la pour placer le repère',
    pinTitle: { pickup: 'Indiquez le départ', dropoff: 'Indiquez la destination' },
    pinHint: 'Déplacez la carte pour placer le repère au bon endroit.',
    confirm: { pickup: 'Confirmer le départ', dropoff: 'Confirmer la destination' },
  },
});
