import { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import { cabsChanged } from '../drivers/drivers.ts';
import type { Feature } from '../platform/feature.ts';
import { tripsChanged } from '../trips/change-trip.ts';
import { acceptOffer, declineOffer } from './answer-offer.ts';
import { readNearbyCabs } from './nearby-cabs.ts';
import { describeOfferMessages, readOffer } from './offers.ts';
import { runDispatchRound, selectDispatchWork } from './round.ts';
import { migrations } from './tables.ts';

export const dispatch: Feature = {
  migrations,
  wire({ context, serve, sweep, live }) {
    serve(dispatchRoutes.offer, async ({ caller }) => ({
      offer: await readOffer(context, caller.id),
    }));
    serve(dispatchRoutes.accept, ({ caller, params }) => acceptOffer(context, caller, params.id));
    serve(dispatchRoutes.decline, ({ caller, params }) => declineOffer(context, caller, params.id));
    serve(dispatchRoutes.nearbyCabs, ({ caller, query }) => readNearbyCabs(context, caller, query));
    describeOfferMessages(context, live.inbox);
    sweep(runDispatchRound, { whenAny: selectDispatchWork, wakeOn: [tripsChanged, cabsChanged] });
  },
};
