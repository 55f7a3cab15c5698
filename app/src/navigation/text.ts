import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { supportRoutes } from '@resort-taxi/domain/contract/support.ts';
import { startHailRoute } from '@resort-taxi/domain/contract/hails.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { catalogue } from '@resort-taxi/domain/language.ts';

export const navigationText = catalogue({
  en: {
    tabBar: 'Main',
    ride: 'Ride',
    history: 'History',
    drive: 'Drive',
    trips: 'Trips',
    support: 'Support',
    account: 'Account',
    notFound: 'Page not found',
    notFoundHint: 'This link leads nowhere. It may be old or mistyped.',
    goHome: 'Go to the start',
    crashed: 'Something went wrong',
    crashedHint: 'Check your connection, then try again. A ride under way carries on.',
    dismiss: 'Dismiss',
    refusedOther: 'An update didn’t go through',
    refused: {
      [tripRoutes.arrive.path]: 'Your arrival wasn’t recorded',
      [tripRoutes.start.path]: 'The trip wasn’t started',
      [startHailRoute.path]: 'The street hail wasn’t recorded',
      [tripRoutes.end.path]: 'The trip wasn’t ended',
      [tripRoutes.cancel.path]: 'The ride wasn’t cancelled',
      [tripRoutes.rate.path]: 'Your rating wasn’t saved',
      [supportRoutes.create.path]: 'Your message to support wasn’t sent',
      [supportRoutes.sendMessage.path]: 'Your message wasn’t sent',
      [accountRoutes.updateMe.path]: 'Your account wasn’t changed',
    },
  },
  fr: {
    tabBar: 'Menu principal',
    ride: 'Course',
    history: 'Historique',
    drive: 'Conduire',
    trips: 'Courses',
    support: 'Soutien',
    account: 'Compte',
    notFound: 'Page introuvable',
    notFoundHint: 'Ce lien ne mène nulle part. Il est peut-être périmé ou mal saisi.',
    goHome: 'Aller à l’accueil',
    crashed: 'Un problème est survenu',
    crashedHint: 'Vérifiez votre connexion, puis réessayez. Une course en cours se poursuit.',
    dismiss: 'Fermer',
    refusedOther: 'Une mise à jour a été refusée',
    refused: {
      [tripRoutes.arrive.path]: 'Votre arrivée n’a pas été enregistrée',
      [tripRoutes.start.path]: 'La course n’a pas été démarrée',
      [startHailRoute.path]: 'La course hélée n’a pas été enregistrée',
      [tripRoutes.end.path]: 'La course n’a pas été terminée',
      [tripRoutes.cancel.path]: 'La course n’a pas été annulée',
      [tripRoutes.rate.path]: 'Votre évaluation n’a pas été enregistrée',
      [supportRoutes.create.path]: 'Votre message au soutien n’a pas été envoyé',
      [supportRoutes.sendMessage.path]: 'Votre message n’a pas été envoyé',
      [accountRoutes.updateMe.path]: 'Votre compte n’a pas été modifié',
    },
  },
});
