import { addSeconds, HOUR } from '@resort-taxi/domain/time.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import { notifyDriver, notifyPassenger } from './notifications.ts';

const REMINDER_LEAD_SECONDS = HOUR;

export function computeReminderTime(pickupAt: Date, now: Date): Date | null {
  const remindAt = addSeconds(pickupAt, -REMINDER_LEAD_SECONDS);
  return remindAt > now ? remindAt : null;
}

export function sendReminders(context: Context): Promise<void> {
  return inTransaction(context, async (tx) => {
    const now = tx.clock.now();
    const reservations = await tx.db
      .updateTable('reservations')
      .from('bookings')
      .set({ remindAt: null })
      .whereRef('bookings.id', '=', 'reservations.bookingId')
      .where('remindAt', '<=', now)
      .returning(['bookingId', 'riderId', 'promisedDriverId', 'dueAt'])
      .execute();
    for (const reservation of reservations.filter(({ dueAt }) => dueAt > now)) {
      await notifyPassenger(tx, reservation, 'reminder');
      await notifyDriver(tx, reservation, 'reminder');
    }
  });
}
