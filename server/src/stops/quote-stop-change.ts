import { quoteRefusals, type Quote } from '@resort-taxi/domain/contract/quotes.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { StopChange } from '@resort-taxi/domain/contract/stops.ts';
import { estimateFare } from '@resort-taxi/domain/fare.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { readMeter } from '@resort-taxi/domain/meter/read-meter.ts';
import { isInServiceArea } from '@resort-taxi/domain/service-area.ts';
import { secondsBetween } from '@resort-taxi/domain/time.ts';
import type { Context } from '../platform/context.ts';
import { fixesBetween } from '../tracking/tracks.ts';
import { createStepRefusal } from '../trips/change-trip.ts';
import { findRoute, quoteJourney } from '../trips/quote.ts';
import { thinLine } from '../trips/thin-line.ts';
import type { TripRecord } from '../trips/trip-record.ts';

/** Prices the metered part of a started trip plus the route from the end of it to `dropoff`. */
async function quoteStartedTrip(
  context: Context,
  trip: TripRecord & { driverId: string; startedAt: Date },
  dropoff: LatLng,
): Promise<Quote> {
  if (!isInServiceArea(dropoff, 'dropoff')) throw new Refusal(quoteRefusals.outside_service_area);
  const now = context.clock.now();
  const fixes = await fixesBetween(context, trip.driverId, trip.startedAt, now);
  const driven = readMeter(fixes) ?? { metres: 0, path: [] };
  const remaining = await findRoute(context, driven.path.at(-1) ?? trip.pickup, dropoff);
  return {
    ...estimateFare(trip.tariff, {
      metres: driven.metres + remaining.metres,
      seconds: secondsBetween(trip.startedAt, now) + remaining.seconds,
    }),
    approximate: remaining.approximate,
    path: thinLine([...driven.path, ...remaining.path]),
  };
}

/** Prices the whole trip with one stop changed, at the tariff frozen on its booking. */
export function quoteStopChange(
  context: Context,
  trip: TripRecord,
  { stop, place }: StopChange,
): Promise<Quote> {
  const pickup = stop === 'pickup' ? place : trip.pickup;
  const dropoff = stop === 'dropoff' ? place : trip.dropoff;
  if (!dropoff) throw createStepRefusal(trip);
  const { driverId, startedAt } = trip;
  return driverId && startedAt
    ? quoteStartedTrip(context, { ...trip, driverId, startedAt }, dropoff)
    : quoteJourney(context, trip.tariff, { pickup, dropoff });
}
