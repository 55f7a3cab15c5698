import { stopRoutes } from '@resort-taxi/domain/contract/stops.ts';
import type { Feature } from '../platform/feature.ts';
import { createActionHandler } from '../platform/http/action-handler.ts';
import { viewTrip } from '../trips/trip-view.ts';
import { changeStop, previewStopChange } from './change-stop.ts';
import { describeStopMessages } from './messages.ts';

export const stops: Feature = {
  wire({ context, serve, live }) {
    serve(stopRoutes.quote, ({ caller, params, body }) =>
      previewStopChange(context, caller, params.id, body),
    );
    serve(stopRoutes.change, createActionHandler(context, changeStop, viewTrip));
    describeStopMessages(context, live.inbox);
  },
};
