import {
  quoteRefusals,
  type Quote,
  type QuotedRoute,
} from '@resort-taxi/domain/contract/quotes.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { estimateFare, fareCap, type Tariff } from '@resort-taxi/domain/fare.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { journeyProblem, type Stop } from '@resort-taxi/domain/service-area.ts';
import type { Insertable } from 'kysely';
import { readConfig } from '../config/read-config.ts';
import type { Context } from '../platform/context.ts';
import { keyedHash } from '../platform/keyed-hash.ts';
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
  { pickup, dropoff }: Record<Stop, LatLng>,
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

/** Lets a client prove later that this server quoted `route` for these stops. */
export function signQuotedRoute(
  context: Context,
  { pickup, dropoff }: Record<Stop, LatLng>,
  route: Omit<QuotedRoute, 'signature'>,
): string {
  const coordinates = [pickup.lat, pickup.lng, dropoff.lat, dropoff.lng];
  const { distanceKm, minutes, approximate } = route;
  return keyedHash(
    context,
    'quoted route',
    ...coordinates,
    distanceKm,
    minutes,
    String(approximate),
  );
}

export async function createSignedQuote(
  context: Context,
  stops: Record<Stop, LatLng>,
): Promise<Quote & QuotedRoute> {
  const { fareConfig } = await readConfig(context);
  const quote = await quoteJourney(context, fareConfig, stops);
  return { ...quote, signature: signQuotedRoute(context, stops, quote) };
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
