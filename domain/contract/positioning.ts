import { z } from 'zod';
import { place } from './fields.ts';
import { route } from './route.ts';

const standAdviceSchema = z.object({
  /** Null means that the cab should stay where it is. */
  stand: place.nullable(),
});
export type StandAdvice = z.infer<typeof standAdviceSchema>;

export const standAdviceRoute = route({
  method: 'GET',
  path: '/v1/driver/stand-advice',
  summary: 'Where this driver should wait. Null unless the cab was idle at the last update',
  access: ['driver'],
  response: z.object({ advice: standAdviceSchema.nullable() }),
  topics: ['stand_advice'],
});
