import { z } from 'zod';
import { instant, latLng } from './fields.ts';
import { route } from './route.ts';

export const MOST_POINTS_PER_UPLOAD = 1000;

export const pointSchema = latLng.extend({
  at: instant,
  accuracyM: z.number().nullish(),
  speedMps: z.number().nullish(),
});
export type Point = z.infer<typeof pointSchema>;

export const uploadSchema = z.object({
  // Each point is checked by itself, so that a bad one does not fail the rest.
  points: z
    .array(z.unknown().describe('{lat, lng, at, accuracyM?, speedMps?}'))
    .max(MOST_POINTS_PER_UPLOAD),
});

const uploadResultSchema = z.object({
  /** New fixes. One that the server already had counts neither here nor as rejected. */
  stored: z.int(),
  rejected: z.int(),
  /** When the server last received a current, plausible fix. Offers stop 30 s after it. */
  seenAt: instant.nullable(),
  now: instant,
});
export type UploadResult = z.infer<typeof uploadResultSchema>;

export const uploadPositionsRoute = route({
  method: 'POST',
  path: '/v1/driver/positions',
  summary: 'Upload GPS fixes; answers once they are durable',
  access: ['driver'],
  skipsWriteLimit: true,
  body: uploadSchema,
  response: uploadResultSchema,
});
