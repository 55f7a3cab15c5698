import { cardRefusals } from '@resort-taxi/domain/contract/cards.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { tripRefusals, type TripRequest } from '@resort-taxi/domain/contract/trips.ts';
import type { Insertable } from 'kysely';
import { readConfig } from '../config/read-config.ts';
import { fleetCouldCarry } from '../drivers/drivers.ts';
import type { Context } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';
import { priceColumns, quoteJourney } from './quote.ts';

/** Validates and prices a request, and returns it as a booking's columns. */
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
