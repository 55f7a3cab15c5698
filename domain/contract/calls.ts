import { z } from 'zod';
import { byId } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

export const maskedCallRoute = route({
  method: 'POST',
  path: '/v1/trips/:id/call',
  summary: 'Get the company number that connects the caller to the other party of an active trip',
  access: ['rider', 'driver'],
  params: byId,
  response: z.object({ number: z.string() }),
});

export const callRefusals = refusals({
  phone_required: {
    status: 409,
    en: 'Add your phone number to make this call',
    fr: 'Ajoutez votre numéro de téléphone pour faire cet appel',
  },
  callee_unreachable: {
    status: 409,
    en: 'We have no phone number for them. Dispatch can help',
    fr: 'Nous n’avons pas son numéro de téléphone. La centrale peut vous aider',
  },
  calls_not_offered: {
    status: 422,
    en: 'Direct calls are not offered. Dispatch can help',
    fr: 'Les appels directs ne sont pas offerts. La centrale peut vous aider',
  },
});
