import type { QuotedRoute } from '@resort-taxi/domain/contract/quotes.ts';
import { needsSchema, type Trip } from '@resort-taxi/domain/contract/trip.ts';
import { fareCap, type Tariff } from '@resort-taxi/domain/fare.ts';
import { estimateHail } from '@resort-taxi/domain/hail.ts';

export interface Hail extends Pick<Trip, 'id' | 'pickup' | 'dropoff'> {
  /** The quote for `dropoff` that the driver saw, if any. */
  quote: QuotedRoute | null;
}

/** The trip that the phone meters until the server has received the hail. */
export function createHailDraft({ quote, ...hail }: Hail, tariff: Tariff, startedAt: string): Trip {
  const estimate = quote && estimateHail(tariff, quote);
  return {
    ...hail,
    number: 0,
    version: 0,
    bookingId: hail.id,
    kind: 'hail',
    status: 'in_progress',
    tariff,
    estimate,
    capCents: estimate && fareCap(estimate.fareCents),
    needs: needsSchema.parse({}),
    paymentMethod: 'driver',
    paymentStatus: 'none',
    owingCents: 0,
    creditedCents: 0,
    requestedAt: startedAt,
    searchEndsAt: startedAt,
    acceptedAt: startedAt,
    arrivedAt: startedAt,
    startedAt,
    endedAt: null,
    nextTripId: null,
    boarding: null,
    card: null,
    totalCents: null,
    pickupAt: null,
    freeCancelUntil: null,
    waitlistEndsAt: null,
    cancelledBy: null,
    cancelReason: null,
    rating: null,
    ratingComment: null,
    rider: null,
    driver: null,
    etaSeconds: null,
  };
}
