import { computePickupTime, type SnowMargin } from '@resort-taxi/domain/reservations/schedule.ts';
import { townDate } from '@resort-taxi/domain/time.ts';
import { recordAction } from '../audit/record-action.ts';
import type { Context, Scope } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import { inTransaction, takeTurn, type Tx } from '../platform/transaction.ts';
import type { Viewer } from '../trips/trip-record.ts';
import { notifyDriver, notifyPassenger } from './notifications.ts';
import { computeReminderTime } from './reminders.ts';
import {
  lockReservation,
  readReservations,
  updateReservation,
  type Reservation,
} from './reservation-record.ts';

export async function readSnowMargin({ db, clock }: Scope): Promise<SnowMargin | null> {
  const snowMargin = await db
    .selectFrom('snowMargin')
    .selectAll()
    .where('lastDate', '>=', townDate(clock.now()))
    .executeTakeFirst();
  return snowMargin ?? null;
}

/** Keeps the margin from changing until the commit, so that no new reservation misses a change. */
export async function lockSnowMargin(tx: Tx): Promise<SnowMargin | null> {
  await takeTurn(tx, 'snow margin');
  return readSnowMargin(tx);
}

/** The reservation's pick-up time under `snowMargin`, or null if it does not move. */
function computeMovedTime(
  { arriveBy, estimate, dueAt, tripId, outcome }: Reservation,
  snowMargin: SnowMargin | null,
  now: Date,
): Date | null {
  if (!arriveBy || tripId || outcome || dueAt <= now) return null;
  const pickupAt = computePickupTime(arriveBy, estimate.minutes, snowMargin);
  if (pickupAt.getTime() === dueAt.getTime()) return null;
  return pickupAt > now ? pickupAt : now;
}

async function moveReservations(tx: Tx, snowMargin: SnowMargin | null): Promise<number> {
  const now = tx.clock.now();
  const candidates = await readReservations(tx, (row) =>
    row('outcome', 'is', null).and('arriveBy', 'is not', null),
  );
  let movedCount = 0;
  for (const candidate of candidates.filter((row) => computeMovedTime(row, snowMargin, now))) {
    const reservation = await lockReservation(tx, candidate.bookingId);
    const dueAt = reservation && computeMovedTime(reservation, snowMargin, now);
    if (!dueAt) continue;
    await updateReservation(tx, reservation, { dueAt, remindAt: computeReminderTime(dueAt, now) });
    await notifyPassenger(tx, reservation, 'moved');
    await notifyDriver(tx, reservation, 'changed');
    movedCount++;
  }
  return movedCount;
}

export function setSnowMargin(
  context: Context,
  agent: Viewer,
  snowMargin: SnowMargin | null,
): Promise<{ movedCount: number }> {
  return inTransaction(context, async (tx) => {
    await lockSnowMargin(tx);
    await tx.db.deleteFrom('snowMargin').execute();
    if (snowMargin && snowMargin.lastDate >= townDate(tx.clock.now())) {
      await tx.db.insertInto('snowMargin').values(snowMargin).execute();
      const reason = `${snowMargin.minutes} min, ${snowMargin.lastDate}`;
      await recordAction(tx, agent, { action: 'set_snow_margin', reason });
    } else {
      await recordAction(tx, agent, { action: 'clear_snow_margin' });
    }
    announce(tx, 'snow_margin', { role: 'agent' }, { role: 'rider' });
    return { movedCount: await moveReservations(tx, snowMargin) };
  });
}
