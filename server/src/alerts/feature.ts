import type { Feature } from '../platform/feature.ts';
import { escalateJob } from '../platform/live/messages.ts';
import { checkTicket, checkTicketJob, escalate } from './escalate.ts';

export const alerts: Feature = {
  wire({ handleJob, live }) {
    handleJob(escalateJob, (context, message) => escalate(context, live.inbox, message), {
      mostAttempts: 5,
    });
    handleJob(checkTicketJob, checkTicket);
  },
};
