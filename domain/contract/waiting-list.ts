import { z } from 'zod';
import { byId } from './fields.ts';
import { route } from './route.ts';

export const expectedWaitRoute = route({
  method: 'GET',
  path: '/v1/trips/:id/expected-wait',
  summary: 'The estimated time until a cab reaches the pick-up of a ride that has no cab yet',
  access: ['rider', 'agent'],
  params: byId,
  response: z.object({
    /** Null if the ride is not queued, or if no working cab is likely to take it within an hour. */
    minutes: z.int().nullable(),
  }),
});
