import { z } from 'zod';
import { contactField } from './accounts.ts';
import { id, nothing, reason, text } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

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

const byUser = z.object({ userId: id });
const why = z.object({ reason: reason.optional() });

export const fleetRoutes = {
  add: route({
    method: 'POST',
    path: '/v1/drivers',
    summary: 'Grant the Driver role; the driver starts unverified',
    access: ['agent'],
    body: driverProfileSchema.extend({ contact: contactField, ...why.shape }),
    response: byUser,
  }),
  verify: route({
    method: 'POST',
    path: '/v1/drivers/:userId/verify',
    summary: 'Let a driver go online',
    access: ['agent'],
    params: byUser,
    body: why,
    response: nothing,
  }),
  suspend: route({
    method: 'POST',
    path: '/v1/drivers/:userId/suspend',
    summary: 'Take a driver off the road at once',
    access: ['agent'],
    params: byUser,
    body: why,
    response: nothing,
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
