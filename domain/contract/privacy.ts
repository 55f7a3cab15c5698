import { z } from 'zod';
import { userSchema } from './accounts.ts';
import { instant, page, pageQuery, text } from './fields.ts';
import { refusals } from './refusal.ts';
import { roles, route } from './route.ts';

const pendingDeletionSchema = userSchema
  .pick({ id: true, role: true, name: true, email: true, phone: true })
  .extend({
    requestedAt: instant,
    dueAt: instant,
    /** An open trip delays the deletion past `dueAt`, until this time at the latest. */
    deadline: instant,
    hasOpenTrip: z.boolean(),
  });
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;

export const guestErasureSchema = z.object({
  phone: text(40).min(1),
  /** Selects one guest among those who share the number. Empty selects all of them. */
  name: text(80).default(''),
});
export type GuestErasure = z.infer<typeof guestErasureSchema>;

export const privacyRoutes = {
  requestDeletion: route({
    method: 'POST',
    path: '/v1/me/deletion',
    summary: 'Request the deletion of this account in seven days',
    access: roles,
    response: userSchema,
    topics: ['me'],
  }),
  withdrawDeletion: route({
    method: 'DELETE',
    path: '/v1/me/deletion',
    summary: 'Withdraw the deletion request',
    access: roles,
    response: userSchema,
    topics: ['me'],
  }),
  exportData: route({
    method: 'GET',
    path: '/v1/me/data.json',
    summary: 'Download the personal data of this account',
    access: roles,
  }),
  listDeletions: route({
    method: 'GET',
    path: '/v1/deletions',
    summary: 'Pending deletions, soonest first',
    access: ['agent'],
    query: pageQuery,
    response: page(pendingDeletionSchema),
    topics: ['deletions'],
  }),
  eraseGuest: route({
    method: 'POST',
    path: '/v1/guests/erase',
    summary: 'Erase the personal data of the bookings made by phone under a number',
    access: ['agent'],
    body: guestErasureSchema,
    response: z.object({ bookingCount: z.int() }),
  }),
};

export const privacyRefusals = refusals({
  guest_not_found: {
    status: 404,
    en: 'No phone booking matches. Check the number and the name',
    fr: 'Aucune réservation par téléphone ne correspond. Vérifiez le numéro et le nom',
  },
  guest_has_open_booking: {
    status: 409,
    en: 'This guest has an open booking. Cancel it or wait until the ride is over',
    fr: 'Ce client a une réservation en cours. Annulez-la ou attendez la fin de la course',
  },
  too_many_exports: {
    status: 429,
    en: 'Too many downloads. Try again in an hour',
    fr: 'Trop de téléchargements. Réessayez dans une heure',
  },
});
