import { instant, latLng, nothing } from '@resort-taxi/domain/contract/fields.ts';
import { route } from '@resort-taxi/domain/contract/route.ts';
import { DAY } from '@resort-taxi/domain/time.ts';
import { z } from 'zod';

const MAX_ADVANCE_SECONDS = 20 * 366 * DAY;

export const SIDE_BY_SIDE_PATH = '/side-by-side';

export const mapPaths = {
  worker: '/dev/map/worker.mjs',
  light: '/dev/map/light.json',
  dark: '/dev/map/dark.json',
};

/** Routes that exist only on the dev server. */
export const devRoutes = {
  messages: route({
    method: 'GET',
    path: '/dev/messages',
    summary: 'Messages sent through the mail and SMS stand-ins, oldest first',
    access: 'public',
    query: z.object({ to: z.string() }),
    response: z.object({
      items: z.array(
        z.object({
          channel: z.enum(['email', 'sms']),
          text: z.string(),
          subject: z.string().optional(),
        }),
      ),
    }),
  }),
  advanceClock: route({
    method: 'POST',
    path: '/dev/clock',
    summary: 'Move the running clock forward',
    access: 'public',
    body: z.object({ advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS) }),
    response: z.object({ now: instant }),
  }),
  answerChallenge: route({
    method: 'POST',
    path: '/dev/card-challenge',
    summary: 'Pass or fail the payment stand-in’s 3-D Secure challenge',
    access: 'public',
    body: z.object({ clientSecret: z.string(), passes: z.boolean() }),
    response: nothing,
  }),
  roadPath: route({
    method: 'POST',
    path: '/dev/road-path',
    summary: 'The path between two points along the sketch map’s roads',
    access: 'public',
    body: z.object({ from: latLng, to: latLng }),
    response: z.object({ path: z.array(latLng) }),
  }),
};
