import { hailRefusals, type HailRequest } from '@resort-taxi/domain/contract/hails.ts';
import { quoteRefusals, type Quote } from '@resort-taxi/domain/contract/quotes.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { needsSchema } from '@resort-taxi/domain/contract/trip.ts';
import type { Tariff } from '@resort-taxi/domain/fare.ts';
import { validateHailStops } from '@resort-taxi/domain/hail.ts';
import { DAY } from '@resort-taxi/domain/time.ts';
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

/** How long an agent has to bill a refused ride from its card hold. */
const UNBILLED_HOLD_SECONDS = DAY;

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
 * Cancels a trip that is open only because the server refused the steps of its offline ride, which
 * agents can still bill from the track. Throws for any other open trip.
 */
async function cancelRefusedTrip(tx: Tx, trip: TripRecord): Promise<void> {
  if (trip.startedAt || !(await findRefusedRide(tx, trip.id)))
    throw new Refusal(hailRefusals.driver_on_trip);
  // Without `cancelledBy`, nobody is alerted and no replacement cab is sent.
  await takeStep(tx, trip, 'cancel');
  await scheduleHoldRelease(tx, trip, UNBILLED_HOLD_SECONDS);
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
    const openTrip = await lockOpenTrip(tx, 'driverId', driverId);
    if (openTrip) await cancelRefusedTrip(tx, openTrip);

    const at = await resolveStartTime(tx, driver, request.at);
    const trip = await insertTrip(tx, request, { tariff, quote, at });
    await advanceToInProgress(tx, trip, driver);
    await setBreak(tx, driverId, false);
    if (driver.verification === 'suspended') await raiseAttention(tx, 'suspended_on_trip', trip.id);
  });
}
