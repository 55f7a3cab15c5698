import { MAX_LEAD_SECONDS, type CabSupply } from '@resort-taxi/domain/reservations/lead-time.ts';
import { addSeconds, MINUTE } from '@resort-taxi/domain/time.ts';
import type { SelectQueryBuilder } from 'kysely';
import { readConfig } from '../config/read-config.ts';
import { readIdleCabs } from '../dispatch/working-cabs.ts';
import type { Context, Scope } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Tables } from '../platform/tables.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { openReservedTrip, secureReservedCardJob } from './dispatch-reservation.ts';
import { notifyPassenger } from './notifications.ts';
import { planStep, type Step } from './plan-step.ts';
import { lockReservation, readReservations, type Reservation } from './reservation-record.ts';
import { closeReservation, setProblem } from './reservation-state.ts';

const IMMINENT_SECONDS = 30 * MINUTE;

export function selectOpenReservations(
  { db, clock }: Scope,
  withinSeconds: number = MAX_LEAD_SECONDS,
): SelectQueryBuilder<Tables, 'reservations', { bookingId: string }> {
  return db
    .selectFrom('reservations')
    .select('bookingId')
    .where('outcome', 'is', null)
    .where('dueAt', '<=', addSeconds(clock.now(), withinSeconds));
}

/** Selects ids first: given the range itself, the planner overestimates it and scans all bookings. */
async function readOpenReservations(
  context: Context,
  withinSeconds: number,
): Promise<Reservation[]> {
  const rows = await selectOpenReservations(context, withinSeconds).execute();
  if (rows.length === 0) return [];
  const bookingIds = rows.map(({ bookingId }) => bookingId);
  return readReservations(context, (row) => row('bookings.id', 'in', bookingIds));
}

async function readCabSupply(context: Context): Promise<CabSupply> {
  const { matchRadiusKm } = await readConfig(context);
  const imminent = await readOpenReservations(context, IMMINENT_SECONDS);
  return {
    matchRadiusKm,
    idleCabs: (await readIdleCabs(context)).filter((cab) => !cab.holdsOffer),
    imminentCount: imminent.filter(({ tripId }) => !tripId).length,
  };
}

async function applyStep(tx: Tx, reservation: Reservation, step: Step): Promise<void> {
  if (step.action === 'close') {
    await closeReservation(tx, reservation, step.outcome);
    // A rider learns of a cancelled trip from the trip's own alert.
    if (step.outcome === 'cancelled' && !reservation.riderId)
      await notifyPassenger(tx, reservation, 'cancelled');
    return;
  }

  await setProblem(tx, reservation, step.problem);
  if (step.action === 'wait') return;
  const trip = await openReservedTrip(tx, reservation, { riderPresent: false });
  if (trip.awaitsCard) await enqueue(tx, secureReservedCardJob, { tripId: trip.id });
  else if (reservation.tripStatus === 'cancelled')
    await notifyPassenger(tx, reservation, 'replacing_cab');
}

function advanceUnderLock(context: Context, bookingId: string, supply: CabSupply): Promise<void> {
  return inTransaction(context, async (tx) => {
    const reservation = await lockReservation(tx, bookingId);
    if (!reservation || reservation.outcome) return;
    await applyStep(tx, reservation, await planStep(tx, reservation, supply));
  });
}

export async function advanceReservation(context: Context, bookingId: string): Promise<void> {
  await advanceUnderLock(context, bookingId, await readCabSupply(context));
}

export async function advanceReservations(context: Context): Promise<void> {
  const reservations = await readOpenReservations(context, MAX_LEAD_SECONDS);
  if (reservations.length === 0) return;
  const supply = await readCabSupply(context);

  for (const reservation of reservations) {
    const { bookingId, problem } = reservation;
    try {
      // Planned first without a lock, because on most ticks there is nothing to do.
      const step = await planStep(context, reservation, supply);
      if (step.action !== 'wait' || step.problem !== problem)
        await advanceUnderLock(context, bookingId, supply);
    } catch (error) {
      // One failing reservation must not block the later ones. The next tick retries it.
      context.log.error({ err: error, bookingId }, 'Failed to advance a reservation');
    }
  }
}
