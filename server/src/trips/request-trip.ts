import { cardRefusals } from '@resort-taxi/domain/contract/cards.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRefusals, type TripRequest } from '@resort-taxi/domain/contract/trips.ts';
import type { Insertable } from 'kysely';
import { readConfig } from '../config/read-config.ts';
import { fleetCouldCarry } from '../drivers/drivers.ts';
import type { Context } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';
import { inTransaction } from '../platform/transaction.ts';
import { claimRiderSlot, openTrip } from './open-trip.ts';
import { priceColumns, quoteJourney } from './quote.ts';
import { secureCard } from './secure-card.ts';
import { findTrip, type TripRecord, type Viewer } from './trip-record.ts';
import { viewTrip } from './trip-view.ts';

/** Checks and prices what is asked for, and answers it as a booking's columns. */
export async function draftBooking(
  context: Context,
  { pickup, dropoff, needs, paymentMethod }: Omit<TripRequest, 'id'>,
): Promise<Omit<Insertable<Tables['bookings']>, 'kind'>> {
  const { fareConfig, paymentMethods } = await readConfig(context);
  if (!paymentMethods.includes(paymentMethod)) throw new Refusal(cardRefusals.payment_method_off);
  if (!(await fleetCouldCarry(context, needs))) throw new Refusal(tripRefusals.no_cab_fits);
  return {
    ...priceColumns(fareConfig, await quoteJourney(context, fareConfig, { pickup, dropoff })),
    pickup: JSON.stringify(pickup),
    dropoff: JSON.stringify(dropoff),
    needs: JSON.stringify(needs),
    paymentMethod,
    createdAt: context.clock.now(),
  };
}

async function book(context: Context, riderId: string, request: TripRequest): Promise<TripRecord> {
  const draft = await draftBooking(context, request);
  return inTransaction(context, async (tx) => {
    const repeated = await claimRiderSlot(tx, riderId, request.id);
    if (repeated) return repeated;
    const booking = await tx.db
      .insertInto('bookings')
      .values({ ...draft, kind: 'immediate', riderId })
      .returning('id')
      .executeTakeFirstOrThrow();
    return openTrip(tx, { id: request.id, bookingId: booking.id, riderId, riderPresent: true });
  });
}

export async function requestTrip(
  context: Context,
  rider: Viewer,
  request: TripRequest,
): Promise<Trip> {
  // A repeat must get its first answer even if the router has gone down since.
  const earlier = await findTrip(context, request.id);
  const trip = earlier?.riderId === rider.id ? earlier : await book(context, rider.id, request);
  await secureCard(context, trip);
  return viewTrip(context, rider, trip.id);
}
