import { startHailRoute } from '@resort-taxi/domain/contract/hails.ts';
import type { Feature } from '../platform/feature.ts';
import { viewTrip } from '../trips/trip-view.ts';
import { startHail } from './start-hail.ts';

export const hails: Feature = {
  wire({ context, serve }) {
    serve(startHailRoute, async ({ caller, body }) => {
      await startHail(context, caller.id, body);
      return viewTrip(context, caller, body.id);
    });
  },
};
