import { getExtraRoadMetres, type Gap } from '@resort-taxi/domain/meter/gaps.ts';
import { readMeter } from '@resort-taxi/domain/meter/read-meter.ts';
import type { Context } from '../platform/context.ts';
import { fixesBetween } from '../tracking/tracks.ts';

export interface Ride {
  driverId: string;
  startedAt: Date;
  endedAt: Date;
}

/** How much longer the road across a gap is than the straight line that the meter counted. */
export async function measureExtraRoadMetres(
  { providers, log }: Context,
  gap: Gap,
): Promise<number> {
  try {
    const road = await providers.routing.route(gap.from, gap.to);
    return road && !road.approximate ? getExtraRoadMetres(gap, road.metres) : 0;
  } catch (error) {
    log.warn({ err: error }, 'Cannot route across a gap in a track');
    return 0;
  }
}

/** The distance to bill, or null where there is no usable track. */
export async function measureRide(
  context: Context,
  ride: Ride,
  { bridgeByRoad }: { bridgeByRoad: boolean },
): Promise<number | null> {
  const reading = readMeter(
    await fixesBetween(context, ride.driverId, ride.startedAt, ride.endedAt),
  );
  if (!reading) return null;
  const extras = bridgeByRoad
    ? await Promise.all(reading.gaps.map((gap) => measureExtraRoadMetres(context, gap)))
    : [];
  return extras.reduce((sum, extra) => sum + extra, reading.metres);
}
