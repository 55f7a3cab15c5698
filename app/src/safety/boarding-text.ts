import { catalogue } from '@resort-taxi/domain/language.ts';

export const boardingText = catalogue({
  en: {
    title: 'Boarding code',
    settingHint: 'From your next ride, the driver needs four digits from you to start.',
    riderHint: 'Tell your driver before you get in',
    spokenCode: (digits: string) => `Boarding code ${digits}`,
    locked: 'Too many wrong codes were entered',
    lockedHint: 'Check the plate. If it’s your cab, let the driver start without a code.',
    waive: 'Allow start without a code',
    driverHint: 'Ask the rider for the four digits in their app.',
    start: 'Check code and start',
    remainingAttempts: (count: number) => (count === 1 ? '1 try left' : `${count} tries left`),
    offline: 'The code can’t be checked without a signal',
    offlineHint:
      'Ask to see your plate in the rider’s app. The code is checked when the signal is back; if it’s wrong, you’ll be asked again.',
    startOffline: 'Start now, check later',
  },
  fr: {
    title: 'Code d’embarquement',
    settingHint:
      'Dès votre prochaine course, le chauffeur vous demandera quatre chiffres pour démarrer.',
    riderHint: 'Donnez-le au chauffeur avant de monter',
    spokenCode: (digits) => `Code d’embarquement ${digits}`,
    locked: 'Trop de codes erronés ont été entrés',
    lockedHint:
      'Vérifiez la plaque. Si c’est votre taxi, permettez au chauffeur de démarrer sans code.',
    waive: 'Permettre de démarrer sans code',
    driverHint: 'Demandez au passager les quatre chiffres affichés dans son appli.',
    start: 'Vérifier le code et démarrer',
    remainingAttempts: (count) => (count === 1 ? 'Il reste 1 essai' : `Il reste ${count} essais`),
    offline: 'Impossible de vérifier le code sans signal',
    offlineHint:
      'Demandez à voir votre plaque dans l’appli du passager. Le code sera vérifié au retour du signal; s’il est erroné, il vous sera redemandé.',
    startOffline: 'Démarrer et vérifier plus tard',
  },
});
