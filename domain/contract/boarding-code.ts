import { z } from 'zod';
import { byId, reason } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';
import { tripSchema } from './trip.ts';

export const BOARDING_CODE_DIGITS = 4;

export const boardingCodeField = z.string().length(BOARDING_CODE_DIGITS).regex(/^\d+$/);

export const waiveBoardingCodeRoute = route({
  method: 'POST',
  path: '/v1/trips/:id/waive-boarding-code',
  summary: 'Let the driver start this trip without its boarding code',
  access: ['rider', 'agent'],
  params: byId,
  body: z.object({ reason: reason.optional() }),
  response: tripSchema,
});

export const boardingCodeRefusals = refusals({
  boarding_code_required: {
    status: 409,
    en: 'Ask the rider for their boarding code',
    fr: 'Demandez au passager son code d’embarquement',
  },
  /** Carries `remainingAttempts`. */
  wrong_boarding_code: {
    status: 409,
    en: 'That is not this rider’s boarding code',
    fr: 'Ce n’est pas le code d’embarquement de ce passager',
  },
  boarding_code_locked: {
    status: 409,
    en: 'Too many wrong codes. The rider or dispatch can let you start without one',
    fr: 'Trop de codes erronés. Le passager ou la centrale peut vous permettre de démarrer sans code',
  },
});
