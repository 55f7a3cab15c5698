import { quoteRefusals, type Quote } from '@resort-taxi/domain/contract/quotes.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { estimateFare, fareCap, type Tariff } from '@resort-taxi/domain/fare.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { journeyProblem } from '@resort-taxi/domain/service-area.ts';
import type { Insertable } from 'kysely';
import type { Context } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';
import { thinLine } from './thin-line.ts';

export async function quoteJourney(
  { providers, log }: Context,
  tariff: Tariff,
  { pickup, dropoff }: { pickup: LatLng; dropoff: LatLng },
): Promise<Quote> {
  const problem = journeyProblem(pickup, dropoff);
  if (problem) throw new Refusal(quoteRefusals[problem]);

  const route = await providers.routing.route(pickup, dropoff).catch((error: unknown) => {
    log.error({ err: error }, 'The router gave no answer');
    throw new Refusal(quoteRefusals.routing_unavailable);
  });
  if (!route) throw new Refusal(quoteRefusals.no_route);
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
