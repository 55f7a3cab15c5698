import { stopRoutes } from '@resort-taxi/domain/contract/stops.ts';
import type { Feature } from '../platform/feature.ts';
import { viewTrip } from '../trips/trip-view.ts';
import { changeStop, previewStopChange } from './change-stop.ts';
import { describeStopMessages } from './messages.ts';

export const stops: Feature = {
  wire({ context, serve, live }) {
    serve(stopRoutes.quote, ({ caller, params, body }) =>
      previewStopChange(context, caller, params.id, body),
    );
    serve(stopRoutes.change, async ({ caller, params, body }) => {
      await changeStop(context, caller, params.id, body);
      return viewTrip(context, caller, params.id);
    });
    describeStopMessages(context, live.inbox);
  },
};
