import { z } from 'zod';
import { languages } from '../language.ts';
import { id, instant, nothing, text } from './fields.ts';
import { refusals } from './refusal.ts';
import { roles, route } from './route.ts';

export const CODE_DIGITS = 6;

/** An e-mail address or a phone number, as typed. */
export const contactField = text(254).min(1);
export const codeField = text(20).min(1);
export const nameField = text(80).min(1);

export const userSchema = z.object({
  id,
  role: z.enum(roles),
  isManager: z.boolean(),
  /** Empty until a new user gives one. */
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  /** Null follows the device. */
  language: z.enum(languages).nullable(),
  wantsBoardingCode: z.boolean(),
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const accountRoutes = {
  sendCode: route({
    method: 'POST',
    path: '/v1/auth/code',
    summary: 'Send a one-time sign-in code by e-mail or text',
    access: 'public',
    body: z.object({ contact: contactField }),
    response: nothing,
  }),
  signIn: route({
    method: 'POST',
    path: '/v1/auth/session',
    summary: 'Trade a code for a session; a new contact becomes a rider',
    access: 'public',
    body: z.object({ contact: contactField, code: codeField }),
    response: z.object({ token: z.string(), user: userSchema }),
  }),
  signOut: route({
    method: 'DELETE',
    path: '/v1/auth/session',
    summary: 'End this session and close its sockets',
    access: roles,
    response: nothing,
  }),
  me: route({
    method: 'GET',
    path: '/v1/me',
    summary: 'The signed-in user',
    access: roles,
    response: userSchema,
    topics: ['me'],
  }),
  updateMe: route({
    method: 'PATCH',
    path: '/v1/me',
    summary: 'Change name or preferences',
    access: roles,
    body: userSchema
      .pick({ language: true, wantsBoardingCode: true })
      .extend({ name: nameField })
      .partial(),
    response: userSchema,
  }),
  setPushToken: route({
    method: 'PUT',
    path: '/v1/me/push-token',
    summary: 'Register this phone for remote alerts until the session ends',
    access: roles,
    body: z.object({ token: text(200).min(1) }),
    response: nothing,
  }),
};

export const accountRefusals = refusals({
  invalid_contact: {
    status: 400,
    en: 'Enter an e-mail address or a phone number. Outside Canada and the US, start with + and the country code',
    fr: 'Entrez un courriel ou un numéro de téléphone. Hors du Canada et des États-Unis, commencez par + et l’indicatif du pays',
  },
  cannot_text: {
    status: 422,
    en: 'We can’t text that number. Use your e-mail instead',
    fr: 'Impossible d’envoyer un texto à ce numéro. Utilisez plutôt votre courriel',
  },
  cannot_mail: {
    status: 422,
    en: 'We can’t deliver to that address. Check it and try again',
    fr: 'Impossible d’écrire à cette adresse. Vérifiez-la, puis réessayez',
  },
  wrong_code: {
    status: 401,
    en: 'That code is wrong or has expired',
    fr: 'Ce code est erroné ou a expiré',
  },
  too_many_codes: {
    status: 429,
    en: 'Too many codes sent. Try again in ten minutes',
    fr: 'Trop de codes envoyés. Réessayez dans dix minutes',
  },
  too_many_wrong_codes: {
    status: 429,
    en: 'Too many wrong codes. Try again tomorrow',
    fr: 'Trop de codes erronés. Réessayez demain',
  },
  code_not_sent: {
    status: 503,
    en: "Can't sign in, try again",
    fr: 'Connexion impossible, réessayez',
  },
});
