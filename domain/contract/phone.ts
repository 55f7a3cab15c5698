import { z } from 'zod';
import { codeField, userSchema } from './accounts.ts';
import { nothing, text } from './fields.ts';
import { refusals } from './refusal.ts';
import { roles, route } from './route.ts';

/** A phone number as typed. */
const phoneField = text(40).min(1);

export const phoneRoutes = {
  sendCode: route({
    method: 'POST',
    path: '/v1/me/phone/code',
    summary: 'Text a one-time code to a new phone number',
    access: roles,
    body: z.object({ phone: phoneField }),
    response: nothing,
  }),
  confirm: route({
    method: 'PUT',
    path: '/v1/me/phone',
    summary: 'Replace the caller’s phone number with one confirmed by its code',
    access: roles,
    body: z.object({ phone: phoneField, code: codeField }),
    response: userSchema,
    topics: ['me'],
  }),
};

export const phoneRefusals = refusals({
  invalid_phone: {
    status: 400,
    en: 'Enter a phone number. Outside Canada and the US, start with + and the country code',
    fr: 'Entrez un numéro de téléphone. Hors du Canada et des États-Unis, commencez par + et l’indicatif du pays',
  },
  phone_not_textable: {
    status: 422,
    en: 'We can’t text that number. Check it or try another',
    fr: 'Impossible d’envoyer un texto à ce numéro. Vérifiez-le ou essayez-en un autre',
  },
  phone_code_not_sent: {
    status: 503,
    en: 'We can’t send the code right now. Try again',
    fr: 'Impossible d’envoyer le code pour l’instant. Réessayez',
  },
  phone_taken: {
    status: 409,
    en: 'That number belongs to another account. Sign in with it, or use another number',
    fr: 'Ce numéro appartient à un autre compte. Connectez-vous avec celui-ci ou utilisez un autre numéro',
  },
});
