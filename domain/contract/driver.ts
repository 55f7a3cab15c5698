import { z } from 'zod';
import { documentKinds, documentNames, type DocumentKind } from '../driver-documents.ts';
import type { Language } from '../language.ts';
import { cents, instant } from './fields.ts';
import { refusals, type RefusalKind } from './refusal.ts';
import { route } from './route.ts';
import { vehicleSchema } from './trip.ts';

export const verifications = ['pending', 'verified', 'suspended'] as const;
export type Verification = (typeof verifications)[number];

const driverStatusSchema = z.object({
  online: z.boolean(),
  onlineSince: instant.nullable(),
  /** Set while the driver is online but takes no offers. */
  breakStartedAt: instant.nullable(),
  verification: z.enum(verifications),
  /** Any entry prevents going online. */
  expiredDocuments: z.array(z.enum(documentKinds)),
  vehicle: vehicleSchema,
});
export type DriverStatus = z.infer<typeof driverStatusSchema>;

export const driverRoutes = {
  status: route({
    method: 'GET',
    path: '/v1/driver/status',
    summary: 'The driver’s standing and cab',
    access: ['driver'],
    response: driverStatusSchema,
    topics: ['driver'],
  }),
  setStatus: route({
    method: 'PUT',
    path: '/v1/driver/status',
    summary: 'Go online or offline, or start or end a break within the shift',
    access: ['driver'],
    body: z.object({ online: z.boolean(), onBreak: z.boolean().default(false) }),
    response: driverStatusSchema,
  }),
  today: route({
    method: 'GET',
    path: '/v1/driver/today',
    summary: 'Totals since midnight, town time',
    access: ['driver'],
    response: z.object({
      trips: z.int(),
      faresCents: cents,
      distanceKm: z.number(),
      onlineSeconds: z.int(),
    }),
    topics: ['driver', 'trips'],
  }),
};

export const driverRefusals = refusals({
  not_verified: {
    status: 403,
    en: 'You can go online once dispatch has verified your documents',
    fr: 'Vous pourrez passer en ligne quand la centrale aura vérifié vos documents',
  },
  suspended: {
    status: 403,
    en: 'Your account is suspended. Contact dispatch',
    fr: 'Votre compte est suspendu. Communiquez avec la centrale',
  },
  documents_expired: {
    status: 403,
    en: 'You can go online once dispatch accepts a renewal',
    fr: 'Vous pourrez passer en ligne quand la centrale aura accepté un renouvellement',
  },
});

/** `documents_expired`, with the names of `kinds` in its message. */
export function createExpiredDocumentsRefusal(kinds: DocumentKind[]): RefusalKind {
  const { en, fr, ...refusal } = driverRefusals.documents_expired;
  const joinNames = (language: Language): string =>
    kinds.map((kind) => documentNames[language][kind]).join(', ');
  return {
    ...refusal,
    en: `Expired: ${joinNames('en')}. ${en}`,
    fr: `Expiré : ${joinNames('fr')}. ${fr}`,
  };
}
