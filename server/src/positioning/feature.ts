import { standAdviceRoute } from '@resort-taxi/domain/contract/positioning.ts';
import type { Feature } from '../platform/feature.ts';
import { readStandAdvice } from './advice-store.ts';
import { migrations } from './tables.ts';
import { updateStandAdvice } from './update-advice.ts';

const SCHEDULE_POLL_SECONDS = 2;

export const positioning: Feature = {
  migrations,
  wire({ context, serve, sweep }) {
    serve(standAdviceRoute, async ({ caller }) => ({
      advice: await readStandAdvice(context, caller.id),
    }));
    sweep(updateStandAdvice, { everySeconds: SCHEDULE_POLL_SECONDS });
  },
};
