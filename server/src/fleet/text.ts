import { catalogue } from '@resort-taxi/domain/language.ts';

export const fleetAlertText = catalogue({
  en: {
    verified: { title: 'You’re verified', body: 'Go online to start getting requests.' },
    documentTitle: {
      valid: 'Document accepted',
      rejected: 'Document not accepted',
      expiring: 'A document expires soon',
      expired: 'A document has expired',
    },
    documentHint: {
      valid: 'There’s nothing more to do.',
      rejected: 'See why, then send it again.',
      expiring: 'Upload the new one to keep driving.',
      expired: 'You can go online once dispatch accepts the new one.',
    },
  },
  fr: {
    verified: {
      title: 'Votre compte est vérifié',
      body: 'Passez en ligne pour recevoir des demandes.',
    },
    documentTitle: {
      valid: 'Document accepté',
      rejected: 'Document refusé',
      expiring: 'Un document expire bientôt',
      expired: 'Un document est expiré',
    },
    documentHint: {
      valid: 'Vous n’avez rien d’autre à faire.',
      rejected: 'Voyez pourquoi, puis renvoyez le document.',
      expiring: 'Téléversez le nouveau document pour continuer à conduire.',
      expired: 'Vous pourrez passer en ligne quand la centrale aura accepté le nouveau document.',
    },
  },
});
