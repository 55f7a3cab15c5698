import { catalogue } from '@resort-taxi/domain/language.ts';

export const receiptText = catalogue({
  en: {
    arrived: 'You’ve arrived',
    receipt: 'Receipt',
    cancelled: 'Ride cancelled',
    noDriver: 'No driver was found',
    cancelledBy: {
      rider: 'You cancelled this ride',
      driver: 'Your driver cancelled this ride',
      agent: 'Dispatch cancelled this ride',
    },
    done: 'Done',
    howWasIt: (driver: string) => `How was your ride with ${driver}?`,
    thanks: 'Thanks for your rating',
    rating: 'Rating',
    stars: (count: number) => (count === 1 ? '1 star' : `${count} stars`),
    addComment: 'Add a comment',
    editComment: 'Edit your comment',
    comment: 'Comment',
    saveComment: 'Save comment',
  },
  fr: {
    arrived: 'Vous êtes à destination',
    receipt: 'Reçu',
    cancelled: 'Course annulée',
    noDriver: 'Aucun chauffeur trouvé',
    cancelledBy: {
      rider: 'Vous avez annulé cette course',
      driver: 'Votre chauffeur a annulé cette course',
      agent: 'La centrale a annulé cette course',
    },
    done: 'Terminé',
    howWasIt: (driver) => `Comment s’est passée votre course avec ${driver}?`,
    thanks: 'Merci de votre évaluation',
    rating: 'Évaluation',
    stars: (count) => (count === 1 ? '1 étoile' : `${count} étoiles`),
    addComment: 'Ajouter un commentaire',
    editComment: 'Modifier votre commentaire',
    comment: 'Commentaire',
    saveComment: 'Enregistrer le commentaire',
  },
});
