import type { HailRequest } from '@resort-taxi/domain/contract/hails.ts';
import type { Quote } from '@resort-taxi/domain/contract/quotes.ts';
import type { Tariff } from '@resort-taxi/domain/fare.ts';
import { estimateHail } from '@resort-taxi/domain/hail.ts';
import type { Context } from '../platform/context.ts';
import { isSameHash } from '../platform/keyed-hash.ts';
import { findRoute, signQuotedRoute } from '../trips/quote.ts';
import { thinLine } from '../trips/thin-line.ts';

/**
 * Prices the route that the phone was quoted, which the router may no longer return when a queued
 * hail arrives. Returns null unless `quotedRoute` has this server's signature for the hail's stops.
 */
export async function resolveQuote(
  context: Context,
  tariff: Tariff,
  { pickup, dropoff, quotedRoute }: HailRequest,
): Promise<Quote | null> {
  if (!dropoff || !quotedRoute) return null;
  const expectedSignature = signQuotedRoute(context, { pickup, dropoff }, quotedRoute);
  if (!isSameHash(quotedRoute.signature, expectedSignature)) return null;

  // The path is only drawn on maps, so a routing failure is not an error.
  const road = await findRoute(context, pickup, dropoff).catch(() => null);
  return { ...estimateHail(tariff, quotedRoute), path: thinLine(road?.path ?? []) };
}
