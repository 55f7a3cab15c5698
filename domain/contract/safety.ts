import { z } from 'zod';
import { byId, id, instant, latLng } from './fields.ts';
import { roles, route } from './route.ts';

const reportedPositionSchema = latLng.extend({ accuracyM: z.number().nullish() });
export type ReportedPosition = z.infer<typeof reportedPositionSchema>;

const emergencySchema = z.object({
  id,
  tripId: id.nullable(),
  /** Where the caller's phone was. Null when it had no fix. */
  position: reportedPositionSchema.nullable(),
  raisedAt: instant,
  status: z.enum(['raised', 'taken', 'cleared']),
});
export type Emergency = z.infer<typeof emergencySchema>;

export const safetyRoutes = {
  raiseEmergency: route({
    method: 'POST',
    path: '/v1/emergencies',
    summary: 'Sound an emergency on every agent’s board',
    access: ['rider', 'driver'],
    body: z.object({
      id,
      tripId: id.nullish(),
      position: reportedPositionSchema.nullish(),
      /** When the button was pressed, if that was before the request could be sent. */
      at: instant.optional(),
    }),
    response: emergencySchema,
  }),
  getEmergency: route({
    method: 'GET',
    path: '/v1/emergencies/:id',
    summary: 'One emergency, for whoever raised it or an agent',
    access: roles,
    params: byId,
    response: emergencySchema,
    topics: ['attention'],
  }),
};
