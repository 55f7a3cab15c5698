import type { dispatchRoutes } from '@resort-taxi/domain/contract/dispatch.ts';
import type { RouteOutput } from '@resort-taxi/domain/contract/route.ts';
import { driveSeconds, waitMinutes } from '@resort-taxi/domain/eta.ts';
import { metresBetween, type LatLng } from '@resort-taxi/domain/geo.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import { readConfig } from '../config/read-config.ts';
import type { Caller, Context } from '../platform/context.ts';
import { keyedHash } from '../platform/keyed-hash.ts';
import { readIdleCabs } from './working-cabs.ts';

const MOST_SHOWN = 8;
/** A key lasts long enough for a car to glide, and too briefly to follow a driver through a day. */
const KEY_SECONDS = 10 * MINUTE;

/** To about 100 m. */
function blurred({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export async function readNearbyCabs(
  context: Context,
  rider: Caller,
  point: LatLng,
): Promise<RouteOutput<typeof dispatchRoutes.nearbyCabs>> {
  const [{ matchRadiusKm }, idle] = await Promise.all([readConfig(context), readIdleCabs(context)]);
  // Blurred before anything is measured, or asking from several points would give the exact spot away.
  const nearest = idle
    .map((cab) => ({ ...cab, position: blurred(cab.position) }))
    .map((cab) => ({ ...cab, metres: metresBetween(cab.position, point) }))
    .filter(({ metres }) => metres <= matchRadiusKm * 1000)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, MOST_SHOWN);

  const period = Math.floor(context.clock.now().getTime() / 1000 / KEY_SECONDS);
  return {
    items: nearest.map(({ driverId, position, heading }) => ({
      key: keyedHash(context, 'nearby cab', rider.id, driverId, period).slice(0, 12),
      ...position,
      heading,
    })),
    pickupMinutes: nearest[0] ? waitMinutes(driveSeconds(nearest[0].position, point)) : null,
  };
}
