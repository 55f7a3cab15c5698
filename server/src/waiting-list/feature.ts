import { expectedWaitRoute } from '@resort-taxi/domain/contract/waiting-list.ts';
import type { Feature } from '../platform/feature.ts';
import { findTripFor } from '../trips/trip-record.ts';
import { readExpectedWaitMinutes } from './expected-wait.ts';

export const waitingList: Feature = {
  wire({ context, serve }) {
    serve(expectedWaitRoute, async ({ caller, params }) => {
      const trip = await findTripFor(context, caller, params.id);
      return { minutes: await readExpectedWaitMinutes(context, trip) };
    });
  },
};
