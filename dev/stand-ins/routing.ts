import { metresBetween } from '@resort-taxi/domain/geo.ts';
import type { RoutingProvider } from '@resort-taxi/server/providers.ts';
import { roadPath } from '../roads/road-path.ts';

const DETOUR = 1.3;
const METRES_PER_SECOND = 40 / 3.6;

/** The straight line × 1.3, driven at 40 km/h. Only the drawn line follows the roads. */
export function createRoutingStandIn(): RoutingProvider {
  return {
    route(from, to) {
      const metres = metresBetween(from, to) * DETOUR;
      return Promise.resolve({
        metres,
        seconds: metres / METRES_PER_SECOND,
        path: roadPath(from, to),
        approximate: true,
      });
    },
  };
}
