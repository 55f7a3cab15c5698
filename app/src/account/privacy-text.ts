import { catalogue } from '@resort-taxi/domain/language.ts';

export const privacyText = catalogue({
  en: {
    download: 'Download my data',
    downloadHint: 'A copy of your data, in one file',
    downloading: 'Preparing your file…',
    requestDeletion: 'Request data deletion',
    requestDeletionHint: 'Closes your account after 7 days',
    confirmTitle: 'Delete your account and data?',
    confirmHint: 'This happens in 7 days. You can change your mind until then, but not after.',
    consequences: {
      rider:
        'We erase your name, contacts, cards, places, routes and messages, and cancel any later reservations. Receipts are kept for tax, without your name or addresses.',
      driver:
        'We erase your name, contacts, photo, positions and messages. Your licence number and reviewed documents are kept for one more year. Fares stay in the books without your name.',
      agent:
        'We erase your name and contacts. Your replies to customers and your recorded changes stay with the company, without your name.',
    },
    confirm: 'Delete in 7 days',
    keepAccount: 'Keep my account',
    pendingTitle: (date: string) => `Your account will be deleted on ${date}`,
    pendingHint: 'To keep it, withdraw the request under “Your data”.',
    withdraw: 'Withdraw request',
    withdrawn: 'Your account will be kept',
  },
  fr: {
    download: 'Télécharger mes données',
    downloadHint: 'Une copie de vos données, en un fichier',
    downloading: 'Préparation du fichier…',
    requestDeletion: 'Demander la suppression des données',
    requestDeletionHint: 'Ferme votre compte après 7 jours',
    confirmTitle: 'Supprimer votre compte et vos données?',
    confirmHint: 'Ce sera fait dans 7 jours. Vous pouvez changer d’avis d’ici là, mais pas après.',
    consequences: {
      rider:
        'Nous effaçons vos nom, coordonnées, cartes, lieux, trajets et messages, et annulons les réservations ultérieures. Les reçus sont conservés pour l’impôt, sans nom ni adresses.',
      driver:
        'Nous effaçons vos nom, coordonnées, photo, positions et messages. Votre numéro de permis et vos documents examinés sont conservés un an de plus. Les courses restent aux livres, sans votre nom.',
      agent:
        'Nous effaçons votre nom et vos coordonnées. Vos réponses aux clients et vos modifications consignées restent à l’entreprise, sans votre nom.',
    },
    confirm: 'Supprimer dans 7 jours',
    keepAccount: 'Garder mon compte',
    pendingTitle: (date) => `Votre compte sera supprimé le ${date}`,
    pendingHint: 'Pour le garder, retirez la demande sous « Vos données ».',
    withdraw: 'Retirer la demande',
    withdrawn: 'Votre compte sera conservé',
  },
});
