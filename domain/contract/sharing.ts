import { z } from 'zod';
import { tripStatuses } from '../trip.ts';
import { byId, instant, nothing, place } from './fields.ts';
import { route } from './route.ts';
import { positionSchema, vehicleSchema } from './trip.ts';

export const SHARE_TOKEN_BYTES = 16;
export const shareToken = z.hex().length(SHARE_TOKEN_BYTES * 2);

export const sharedTripSchema = z.object({
  /** Null until the booking is dispatched. */
  status: z.enum(tripStatuses).nullable(),
  /** The server's time, which `etaSeconds` counts from. */
  now: instant,
  /** `stops`, `cab` and `etaSeconds` are null unless the trip is open. */
  stops: z.object({ pickup: place, dropoff: place.nullable() }).nullable(),
  cab: vehicleSchema
    .pick({ cabNumber: true, vehicleMake: true, vehicleColour: true, plate: true })
    .extend({ position: positionSchema.nullable() })
    .nullable(),
  etaSeconds: z.int().nullable(),
});
export type SharedTrip = z.infer<typeof sharedTripSchema>;

export const sharingRoutes = {
  getLink: route({
    method: 'GET',
    path: '/v1/trips/:id/share-link',
    summary: 'The share link of the trip’s booking, if it has one',
    access: ['rider', 'agent'],
    params: byId,
    response: z.object({ url: z.string().nullable() }),
    topics: ['share_link'],
  }),
  createLink: route({
    method: 'PUT',
    path: '/v1/trips/:id/share-link',
    summary: 'Create the share link of an open trip’s booking, or return the existing one',
    access: ['rider', 'agent'],
    params: byId,
    response: z.object({ url: z.string() }),
  }),
  revokeLink: route({
    method: 'DELETE',
    path: '/v1/trips/:id/share-link',
    summary: 'Revoke the share link',
    access: ['rider', 'agent'],
    params: byId,
    response: nothing,
    topics: ['share_link'],
  }),
  getSharedTrip: route({
    method: 'GET',
    path: '/v1/shared-trips/:token',
    summary: 'What a share link shows: status, cab, position and ETA',
    access: 'public',
    params: z.object({ token: shareToken }),
    response: sharedTripSchema,
  }),
};
