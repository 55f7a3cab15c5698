import { createFormat } from '@resort-taxi/domain/format.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import type { Context } from '../platform/context.ts';
import { enqueue } from '../platform/jobs.ts';
import type { Kind } from '../platform/kind.ts';
import type { Inbox } from '../platform/live/inbox.ts';
import { queueMessage } from '../platform/live/messages.ts';
import type { Tx } from '../platform/transaction.ts';
import { findReservation, type Reservation } from './reservation-record.ts';
import { notificationText, type DriverEvent, type PassengerEvent } from './text.ts';

export interface PassengerNotification {
  bookingId: string;
  event: PassengerEvent;
}

export const messagePassengerJob: Kind<PassengerNotification> = { name: 'message_passenger' };
const riderMessage: Kind<PassengerNotification> = { name: 'reservation' };
const driverMessage: Kind<{ bookingId: string; event: DriverEvent }> = { name: 'promised_ride' };

/** A rider also gets a text or an e-mail, because a reservation outlasts any open app. */
export async function notifyPassenger(
  tx: Tx,
  { bookingId, riderId }: Pick<Reservation, 'bookingId' | 'riderId'>,
  event: PassengerEvent,
): Promise<void> {
  if (riderId)
    await queueMessage(tx, riderId, riderMessage, { bookingId, event }, { alerts: true });
  await enqueue(tx, messagePassengerJob, { bookingId, event });
}

export async function notifyDriver(
  tx: Tx,
  { bookingId, promisedDriverId }: Pick<Reservation, 'bookingId' | 'promisedDriverId'>,
  event: DriverEvent,
): Promise<void> {
  if (!promisedDriverId) return;
  await queueMessage(tx, promisedDriverId, driverMessage, { bookingId, event }, { alerts: true });
}

/** False if later changes have made `event` untrue. */
export function isEventCurrent({ outcome, problem }: Reservation, event: PassengerEvent): boolean {
  switch (event) {
    case 'cancelled':
    case 'missed':
      return outcome === event;
    case 'no_driver':
    case 'card_declined':
    case 'rider_busy':
      return problem === event;
    default:
      return outcome === null;
  }
}

export function describePickup({ kind, pickup, dueAt }: Reservation, language: Language): string {
  const text = notificationText[language];
  if (kind !== 'reservation') return text.pickupNow(pickup.label);
  const format = createFormat(language, false);
  return text.pickupLater(pickup.label, format.date(dueAt), format.time(dueAt));
}

export function describeBookingMessages(context: Context, inbox: Inbox): void {
  inbox.describe(riderMessage, async ({ language }, { bookingId, event }) => {
    const message = { type: 'news', about: `reservation_${event}`, id: bookingId } as const;
    const reservation = await findReservation(context, bookingId);
    if (!reservation || !isEventCurrent(reservation, event)) return { ...message, alert: null };
    const title = notificationText[language].passenger[event];
    const body = describePickup(reservation, language);
    return {
      ...message,
      alert: { title, body, href: `/reservations/${bookingId}`, channel: 'messages' },
    };
  });

  inbox.describe(driverMessage, async ({ id, language }, { bookingId, event }) => {
    const message = { type: 'news', about: `promise_${event}`, id: bookingId } as const;
    const reservation = await findReservation(context, bookingId);
    const isPromised = reservation?.promisedDriverId === id && !reservation.outcome;
    const isCurrent = event === 'withdrawn' ? !isPromised : isPromised;
    if (!reservation || !isCurrent) return { ...message, alert: null };
    const title = notificationText[language].driver[event];
    // The pick-up may have moved since the driver lost access to the booking.
    const body = isPromised
      ? describePickup(reservation, language)
      : createFormat(language, false).dateTime(reservation.dueAt);
    return { ...message, alert: { title, body, href: '/drive', channel: 'messages' } };
  });
}
