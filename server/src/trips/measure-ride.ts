import { getExtraRoadMetres, type Gap } from '@resort-taxi/domain/meter/gaps.ts';
import { readMeter, type MeterReading } from '@resort-taxi/domain/meter/read-meter.ts';
import { sum } from '@resort-taxi/domain/meter/series.ts';
import type { Context } from '../platform/context.ts';
import { fixesBetween } from '../tracking/tracks.ts';

export interface Ride {
  driverId: string;
  startedAt: Date;
  endedAt: Date;
}

export interface GapBridging {
  /** What to add to the straight lines across a track's gaps, or null to ask the router. */
  extraRoadMetres: number | null;
}

export const BRIDGE_BY_ROAD: GapBridging = { extraRoadMetres: null };
export const BRIDGE_BY_STRAIGHT_LINE: GapBridging = { extraRoadMetres: 0 };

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

async function readRideMeter(context: Context, ride: Ride): Promise<MeterReading | null> {
  return readMeter(await fixesBetween(context, ride.driverId, ride.startedAt, ride.endedAt));
}

async function sumExtraRoadMetres(context: Context, gaps: Gap[]): Promise<number> {
  return sum(await Promise.all(gaps.map((gap) => measureExtraRoadMetres(context, gap))));
}

/** What the road adds to the straight lines across all the gaps of `ride`. */
export async function measureRideExtraRoadMetres(context: Context, ride: Ride): Promise<number> {
  const reading = await readRideMeter(context, ride);
  return sumExtraRoadMetres(context, reading?.gaps ?? []);
}

/** The distance to bill, or null where there is no usable track. */
export async function measureRide(
  context: Context,
  ride: Ride,
  { extraRoadMetres }: GapBridging,
): Promise<number | null> {
  const reading = await readRideMeter(context, ride);
  if (!reading) return null;
  return reading.metres + (extraRoadMetres ?? (await sumExtraRoadMetres(context, reading.gaps)));
}
