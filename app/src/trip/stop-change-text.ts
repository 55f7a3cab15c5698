import { catalogue } from '@resort-taxi/domain/language.ts';

export const stopChangeText = catalogue({
  en: {
    menuTitle: 'Change pick-up or destination',
    title: { pickup: 'Move pick-up', dropoff: 'Change destination' },
    search: { pickup: 'New pick-up', dropoff: 'New destination' },
    confirm: { pickup: 'Confirm new pick-up', dropoff: 'Confirm new destination' },
    current: (place: string) => `Now: ${place}`,
    pinOnMap: 'Pin on map',
    newEstimate: 'new estimate',
    approximate: 'approximate',
    wholeTrip: (distance: string, duration: string) => `Whole trip: ${distance} · ${duration}`,
    previousTotal: (total: string) => `Was ${total}`,
    capLifted: 'The fare cap no longer applies. The fare follows the distance and time driven.',
    cap: (total: string) => `The fare will be ${total} at most.`,
    extraHold: (amount: string) => `A further ${amount} will be held on the card.`,
    unchanged: 'The trip has not been changed.',
  },
  fr: {
    menuTitle: 'Modifier le départ ou la destination',
    title: { pickup: 'Déplacer le départ', dropoff: 'Modifier la destination' },
    search: { pickup: 'Nouveau départ', dropoff: 'Nouvelle destination' },
    confirm: {
      pickup: 'Confirmer le nouveau départ',
      dropoff: 'Confirmer la nouvelle destination',
    },
    current: (place) => `Actuellement : ${place}`,
    pinOnMap: 'Indiquer sur la carte',
    newEstimate: 'nouvelle estimation',
    approximate: 'approximatif',
    wholeTrip: (distance, duration) => `Course entière : ${distance} · ${duration}`,
    previousTotal: (total) => `Avant : ${total}`,
    capLifted: 'Le plafond ne s’applique plus. Le tarif suit la distance et la durée du trajet.',
    cap: (total) => `Le tarif sera d’au plus ${total}.`,
    extraHold: (amount) => `Un montant additionnel de ${amount} sera retenu sur la carte.`,
    unchanged: 'La course n’a pas été modifiée.',
  },
});
