import { hailRefusals, type HailRequest } from '@resort-taxi/domain/contract/hails.ts';
import { quoteRefusals, type Quote } from '@resort-taxi/domain/contract/quotes.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { needsSchema } from '@resort-taxi/domain/contract/trip.ts';
import type { Tariff } from '@resort-taxi/domain/fare.ts';
import { validateHailStops } from '@resort-taxi/domain/hail.ts';
import { raiseAttention } from '../attention/attention.ts';
import { lockDriver, vehicleOf, type Driver } from '../drivers/drivers.ts';
import { setBreak } from '../drivers/shifts.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { recordArrival, recordEvent, takeStep } from '../trips/change-trip.ts';
import { priceColumns } from '../trips/quote.ts';
import { findRefusedRide } from '../trips/refused-ride.ts';
import { findTrip, lockOpenTrip, type TripRecord } from '../trips/trip-record.ts';
import { scheduleHoldRelease } from '../trips/unused-hold.ts';
import { resolveQuote } from './resolve-quote.ts';
import { resolveTariff } from './resolve-tariff.ts';
import { resolveStartTime } from './start-time.ts';

async function insertTrip(
  tx: Tx,
  { id, pickup, dropoff }: HailRequest,
  { tariff, quote, at }: { tariff: Tariff; quote: Quote | null; at: Date },
): Promise<TripRecord> {
  const booking = await tx.db
    .insertInto('bookings')
    .values({
      ...(quote ? priceColumns(tariff, quote) : { tariff: JSON.stringify(tariff) }),
      kind: 'hail',
      pickup: JSON.stringify(pickup),
      dropoff: dropoff && JSON.stringify(dropoff),
      needs: JSON.stringify(needsSchema.parse({})),
      paymentMethod: 'driver',
      createdAt: at,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.db
    .insertInto('trips')
    .values({
      id,
      bookingId: booking.id,
      awaitsCard: false,
      waitingSince: at,
      requestedAt: at,
      searchEndsAt: at,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  const trip = await findTrip(tx, id);
  if (trip?.bookingId !== booking.id) throw new Refusal(generalRefusals.id_taken);
  return trip;
}

/** Runs every transition of the trip machine up to `in_progress`, all at `requestedAt`. */
async function advanceToInProgress(tx: Tx, requested: TripRecord, driver: Driver): Promise<void> {
  const { requestedAt: at, pickup } = requested;
  const event = { userId: driver.userId, at };
  const assignment = {
    driverId: driver.userId,
    acceptedAt: at,
    acceptedFrom: JSON.stringify({ lat: pickup.lat, lng: pickup.lng }),
    vehicle: JSON.stringify(vehicleOf(driver)),
  };
  await recordEvent(tx, requested.id, 'requested', event);
  const accepted = await takeStep(tx, requested, 'accept', { ...event, changes: assignment });
  const arrived = await recordArrival(tx, accepted, event);
  await takeStep(tx, arrived, 'start', { ...event, changes: { startedAt: at } });
}

/**
 * Refuses a driver who is on a trip, unless it is open only because the server refused the steps
 * of its offline ride. That trip is cancelled, and agents can still bill the ride from its track.
 */
async function releaseCab(tx: Tx, driverId: string): Promise<void> {
  const openTrip = await lockOpenTrip(tx, 'driverId', driverId);
  if (!openTrip) return;
  if (openTrip.startedAt || !(await findRefusedRide(tx, openTrip.id)))
    throw new Refusal(hailRefusals.driver_on_trip);
  // A driver's cancel would send a replacement cab to a rider who has already been driven.
  await takeStep(tx, openTrip, 'cancel', { changes: { cancelledBy: 'agent' } });
  await scheduleHoldRelease(tx, openTrip);
}

export async function startHail(
  context: Context,
  driverId: string,
  request: HailRequest,
): Promise<void> {
  const errorCode = validateHailStops(request.pickup, request.dropoff);
  if (errorCode) throw new Refusal(quoteRefusals[errorCode]);
  const tariff = await resolveTariff(context, driverId, request);
  const quote = await resolveQuote(context, tariff, request);

  await inTransaction(context, async (tx) => {
    const driver = await lockDriver(tx, driverId);
    const existingTrip = await findTrip(tx, request.id);
    if (existingTrip?.kind === 'hail' && existingTrip.driverId === driverId) return;
    await releaseCab(tx, driverId);

    const at = await resolveStartTime(tx, driver, request.at);
    const trip = await insertTrip(tx, request, { tariff, quote, at });
    await advanceToInProgress(tx, trip, driver);
    await setBreak(tx, driverId, false);
    if (driver.verification === 'suspended') await raiseAttention(tx, 'suspended_on_trip', trip.id);
  });
}
