import { catalogue } from '@resort-taxi/domain/language.ts';

export const receiptActionsText = catalogue({
  en: {
    download: 'Download PDF',
    email: 'E-mail receipt',
    address: 'E-mail address',
    addressHint: 'Used only to send this receipt.',
    send: 'Send receipt',
    sent: (address: string) => `Receipt sent to ${address}`,
  },
  fr: {
    download: 'Télécharger le PDF',
    email: 'Envoyer par courriel',
    address: 'Adresse courriel',
    addressHint: 'Sert seulement à envoyer ce reçu.',
    send: 'Envoyer le reçu',
    sent: (address) => `Reçu envoyé à ${address}`,
  },
});
