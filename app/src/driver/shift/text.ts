import { catalogue } from '@resort-taxi/domain/language.ts';

export const noticeText = catalogue({
  en: { title: 'You’re on shift', body: 'Dispatch and your rider can see where your cab is.' },
  fr: {
    title: 'Vous êtes en service',
    body: 'La centrale et votre client voient où se trouve votre taxi.',
  },
});
