import { catalogue } from '@resort-taxi/domain/language.ts';

export const phoneText = catalogue({
  en: {
    add: 'Add your phone number',
    change: 'Change your phone number',
    purpose: 'For calls during a trip',
    privacy: 'We’ll text you a code. Riders and drivers never see each other’s number.',
    number: 'Mobile number',
    numberMissing: 'Enter your phone number',
    confirm: 'Confirm number',
    restart: 'Change the number or send a new code',
    saved: 'Phone number saved',
  },
  fr: {
    add: 'Ajoutez votre numéro de téléphone',
    change: 'Modifiez votre numéro de téléphone',
    purpose: 'Pour les appels pendant une course',
    privacy:
      'Nous vous enverrons un code par texto. Passagers et chauffeurs ne voient jamais le numéro de l’autre.',
    number: 'Numéro de cellulaire',
    numberMissing: 'Entrez votre numéro de téléphone',
    confirm: 'Confirmer le numéro',
    restart: 'Changer de numéro ou renvoyer un code',
    saved: 'Numéro de téléphone enregistré',
  },
});
