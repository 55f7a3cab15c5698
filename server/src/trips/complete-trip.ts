import type { Company } from '@resort-taxi/domain/contract/config.ts';
import { getBilledMetres, tripFare } from '@resort-taxi/domain/fare.ts';
import { secondsBetween } from '@resort-taxi/domain/time.ts';
import { raiseAttention } from '../attention/attention.ts';
import { billTrip } from '../billing/receipts.ts';
import { readConfig } from '../config/read-config.ts';
import type { Context } from '../platform/context.ts';
import type { Tx } from '../platform/transaction.ts';
import { takeStep } from './change-trip.ts';
import { measureRide, type GapBridging, type Ride } from './measure-ride.ts';
import { recordDropoff } from './record-dropoff.ts';
import type { TripRecord } from './trip-record.ts';

/** All that billing a ride needs from outside its transaction. */
export interface MeasuredRide extends Ride {
  metres: number | null;
  company: Company;
}

export async function prepareBill(
  context: Context,
  ride: Ride,
  gapBridging: GapBridging,
): Promise<MeasuredRide> {
  const [metres, { company }] = await Promise.all([
    measureRide(context, ride, gapBridging),
    readConfig(context),
  ]);
  return { ...ride, metres, company };
}

export async function billRide(
  tx: Tx,
  trip: TripRecord,
  { metres, startedAt, endedAt, company }: MeasuredRide,
): Promise<void> {
  if (metres === null) await raiseAttention(tx, 'no_track', trip.id);
  const drive = {
    metres: getBilledMetres(metres, trip.estimate),
    seconds: secondsBetween(startedAt, endedAt),
  };
  await billTrip(tx, trip, {
    fare: tripFare(trip.tariff, drive, trip.capCents),
    company,
    issuedAt: endedAt,
  });
}

export async function completeTrip(
  tx: Tx,
  trip: TripRecord,
  ride: MeasuredRide,
  userId: string,
): Promise<void> {
  if (!trip.dropoff) await recordDropoff(tx, trip.bookingId, ride);
  await takeStep(tx, trip, 'end', { userId, at: ride.endedAt });
  await billRide(tx, trip, ride);
}
