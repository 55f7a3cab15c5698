import { quoteRefusals, type Quote } from '@resort-taxi/domain/contract/quotes.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { estimateFare, fareCap, type Tariff } from '@resort-taxi/domain/fare.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { journeyProblem } from '@resort-taxi/domain/service-area.ts';
import type { Insertable } from 'kysely';
import type { Context } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';
import type { RoadRoute } from '../providers.ts';
import { thinLine } from './thin-line.ts';

/** Calls the router, and converts an outage or a missing road into a refusal. */
export async function findRoute(
  { providers, log }: Context,
  from: LatLng,
  to: LatLng,
): Promise<RoadRoute> {
  const route = await providers.routing.route(from, to).catch((error: unknown) => {
    log.error({ err: error }, 'The router gave no answer');
    throw new Refusal(quoteRefusals.routing_unavailable);
  });
  if (!route) throw new Refusal(quoteRefusals.no_route);
  return route;
}

export async function quoteJourney(
  context: Context,
  tariff: Tariff,
  { pickup, dropoff }: { pickup: LatLng; dropoff: LatLng },
): Promise<Quote> {
  const problem = journeyProblem(pickup, dropoff);
  if (problem) throw new Refusal(quoteRefusals[problem]);

  const route = await findRoute(context, pickup, dropoff);
  return {
    ...estimateFare(tariff, route),
    approximate: route.approximate,
    path: thinLine(route.path),
  };
}

/** The columns that freeze a price on a booking. */
export function priceColumns(
  tariff: Tariff,
  { path, ...estimate }: Quote,
): Pick<Insertable<Tables['bookings']>, 'tariff' | 'estimate' | 'quotedPath' | 'capCents'> {
  return {
    tariff: JSON.stringify(tariff),
    estimate: JSON.stringify(estimate),
    quotedPath: JSON.stringify(path),
    capCents: fareCap(estimate.fareCents),
  };
}
