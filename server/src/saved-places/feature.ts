import { savedPlaceRoutes } from '@resort-taxi/domain/contract/saved-places.ts';
import type { Feature } from '../platform/feature.ts';
import { listSavedPlaces, removeSavedPlace, savePlace } from './saved-places.ts';
import { migrations } from './tables.ts';

export const savedPlaces: Feature = {
  migrations,
  wire({ context, serve }) {
    serve(savedPlaceRoutes.list, async ({ caller }) => ({
      items: await listSavedPlaces(context, caller.id),
    }));
    serve(savedPlaceRoutes.save, ({ caller, params, body }) =>
      savePlace(context, caller.id, { id: params.id, ...body }),
    );
    serve(savedPlaceRoutes.remove, ({ caller, params }) =>
      removeSavedPlace(context, caller.id, params.id),
    );
  },
};
