import { sharingRoutes } from '@resort-taxi/domain/contract/sharing.ts';
import { HOUR } from '@resort-taxi/domain/time.ts';
import type { Feature } from '../platform/feature.ts';
import { createShareLink, findShareLink, pruneShareLinks, revokeShareLink } from './share-links.ts';
import { readSharedTrip } from './shared-trip.ts';
import { streamSharedTrips } from './stream-shared-trips.ts';
import { migrations } from './tables.ts';

export const sharing: Feature = {
  migrations,
  wire(wiring) {
    const { context, serve, sweep } = wiring;
    serve(sharingRoutes.getLink, async ({ caller, params }) => ({
      url: await findShareLink(context, caller, params.id),
    }));
    serve(sharingRoutes.createLink, async ({ caller, params }) => ({
      url: await createShareLink(context, caller, params.id),
    }));
    serve(sharingRoutes.revokeLink, ({ caller, params }) =>
      revokeShareLink(context, caller, params.id),
    );
    serve(sharingRoutes.getSharedTrip, ({ params }) => readSharedTrip(context, params.token));
    streamSharedTrips(wiring);
    sweep(pruneShareLinks, { everySeconds: HOUR });
  },
};
