import { catalogue } from '@resort-taxi/domain/language.ts';

export const callText = catalogue({
  en: {
    call: 'Call',
    callParty: { driver: 'Call driver', rider: 'Call rider' },
    callDispatch: 'Call dispatch',
    noDispatchPhone: 'Dispatch has no phone line. Write to Support instead.',
    dialling: (phoneNumber: string) => `Calling through ${phoneNumber}`,
    privacy: 'Your own number stays private.',
    noDialer: (phoneNumber: string) => `This device can’t call. Dial ${phoneNumber} on your phone`,
  },
  fr: {
    call: 'Appeler',
    callParty: { driver: 'Appeler le chauffeur', rider: 'Appeler le passager' },
    callDispatch: 'Appeler la centrale',
    noDispatchPhone: 'La centrale n’a pas de ligne téléphonique. Écrivez plutôt au soutien.',
    dialling: (phoneNumber) => `Appel par le ${phoneNumber}`,
    privacy: 'Votre numéro reste confidentiel.',
    noDialer: (phoneNumber) =>
      `Cet appareil ne peut pas appeler. Composez le ${phoneNumber} sur votre téléphone`,
  },
});
