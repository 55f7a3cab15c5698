import { z } from 'zod';
import { contactField } from './accounts.ts';
import { documentSchema } from './documents.ts';
import { verifications } from './driver.ts';
import { byId, id, instant, nothing, page, pageQuery, reason, text } from './fields.ts';
import { refusals } from './refusal.ts';
import { roles, route } from './route.ts';

export const driverProfileSchema = z.object({
  licenceNo: text(40),
  cabNumber: z.int().min(1).max(9999),
  vehicleMake: text(60).min(1),
  vehicleColour: text(30).min(1),
  plate: text(12).min(1).toUpperCase(),
  seats: z.int().min(1).max(24),
  hasSkiRack: z.boolean(),
  hasRamp: z.boolean(),
});
export type DriverProfile = z.infer<typeof driverProfileSchema>;

const fleetDriverSchema = driverProfileSchema.extend({
  userId: id,
  /** Empty until the driver first signs in. */
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  photoUrl: z.string().nullable(),
  verification: z.enum(verifications),
  verifiedAt: instant.nullable(),
  duty: z.enum(['offline', 'online', 'on_break', 'on_trip']),
  documents: z.array(documentSchema),
});
export type FleetDriver = z.infer<typeof fleetDriverSchema>;
export type DutyStatus = FleetDriver['duty'];

const driverDetailSchema = fleetDriverSchema.extend({
  /** Agents' changes to this driver, newest first. */
  history: z.array(
    z.object({
      id: z.int(),
      at: instant,
      agentName: z.string(),
      action: z.string(),
      reason: z.string().nullable(),
    }),
  ),
});
export type DriverDetail = z.infer<typeof driverDetailSchema>;

/** `documents_due`: a document awaits review, has expired or expires within 30 days. */
export const driverFilters = ['all', ...verifications, 'documents_due'] as const;
export type DriverFilter = (typeof driverFilters)[number];

const byUser = z.object({ userId: id });
const why = z.object({ reason: reason.optional() });

export const fleetRoutes = {
  list: route({
    method: 'GET',
    path: '/v1/drivers',
    summary: 'Drivers by cab number; `search` matches name, contact, cab, plate or licence number',
    access: ['agent'],
    query: pageQuery.extend({
      search: text(100).optional(),
      filter: z.enum(driverFilters).default('all'),
    }),
    response: page(fleetDriverSchema),
    topics: ['fleet', 'board'],
  }),
  get: route({
    method: 'GET',
    path: '/v1/drivers/:userId',
    summary: 'One driver, with documents and history',
    access: ['agent'],
    params: byUser,
    response: driverDetailSchema,
    topics: ['fleet', 'board'],
  }),
  photo: route({
    method: 'GET',
    path: '/v1/driver-photos/:id',
    summary: 'A driver’s accepted photo, for the driver, their riders and agents',
    access: roles,
    params: byId,
  }),
  add: route({
    method: 'POST',
    path: '/v1/drivers',
    summary: 'Grant the Driver role; the driver starts unverified',
    access: ['agent'],
    body: driverProfileSchema.extend({ contact: contactField, ...why.shape }),
    response: byUser,
    topics: ['fleet'],
  }),
  update: route({
    method: 'PUT',
    path: '/v1/drivers/:userId',
    summary: 'Edit a driver’s vehicle and licence number',
    access: ['agent'],
    params: byUser,
    body: driverProfileSchema.extend(why.shape),
    response: driverDetailSchema,
    topics: ['fleet'],
  }),
  verify: route({
    method: 'POST',
    path: '/v1/drivers/:userId/verify',
    summary: 'Let a driver go online',
    access: ['agent'],
    params: byUser,
    body: why,
    response: nothing,
    topics: ['fleet'],
  }),
  suspend: route({
    method: 'POST',
    path: '/v1/drivers/:userId/suspend',
    summary: 'Take a driver off the road at once',
    access: ['agent'],
    params: byUser,
    body: why,
    response: nothing,
    topics: ['fleet'],
  }),
};

export const fleetRefusals = refusals({
  not_a_rider: {
    status: 409,
    en: 'That person is already a driver or an agent',
    fr: 'Cette personne est déjà chauffeur ou agent',
  },
  rider_on_trip: {
    status: 409,
    en: 'That person has a ride under way. Try again once it ends',
    fr: 'Cette personne a une course en cours. Réessayez quand elle sera terminée',
  },
});
