import { HOUR, MINUTE } from '@resort-taxi/domain/time.ts';
import type { TripStatus } from '@resort-taxi/domain/trip.ts';
import { spokenLanguage } from '../accounts/users.ts';
import { readConfig } from '../config/read-config.ts';
import type { Context } from '../platform/context.ts';
import { ensureShareLink } from '../sharing/share-links.ts';
import { alertText } from '../trips/text.ts';
import { findTrip } from '../trips/trip-record.ts';
import { readExpectedWaitMinutes } from '../waiting-list/expected-wait.ts';
import { describePickup, isEventCurrent, type PassengerNotification } from './notifications.ts';
import { findReservation, type Reservation } from './reservation-record.ts';
import { notificationText, type PassengerEvent } from './text.ts';

const BOOKING_TEXT_VALID_SECONDS = 6 * HOUR;
const TRIP_TEXT_VALID_SECONDS = 10 * MINUTE;

/** Sends a text, or an e-mail if the rider cannot be texted. */
async function messageRider(
  context: Context,
  reservation: Reservation,
  event: PassengerEvent,
): Promise<void> {
  const { db, providers, settings } = context;
  const { phone, email, language } = await db
    .selectFrom('users')
    .select(['phone', 'email', spokenLanguage])
    .where('id', '=', reservation.riderId)
    .executeTakeFirstOrThrow();
  const { company } = await readConfig(context);
  const subject = `${company.name}: ${notificationText[language].passenger[event]}`;
  const url = `${settings.publicUrl}/reservations/${reservation.bookingId}`;
  const text = [subject, describePickup(reservation, language), url].join('\n');

  const delivery =
    phone &&
    (await providers.sms?.send({ to: phone, text, validSeconds: BOOKING_TEXT_VALID_SECONDS }));
  if (delivery !== 'sent' && email) await providers.mail.send({ to: email, subject, text });
}

/** Every text names the passenger, because one hotel desk receives those of many guests. */
async function textGuest(
  context: Context,
  { bookingId, guestName, guestPhone, guestLanguage }: Reservation,
  message: { title: string; body: string; hasLink: boolean; validSeconds: number },
): Promise<void> {
  const { sms } = context.providers;
  if (!sms || !guestName || !guestPhone) return;
  const text = notificationText[guestLanguage ?? 'en'];
  const { company } = await readConfig(context);
  const lines = [
    `${company.name}: ${message.title}`,
    text.passengerName(guestName),
    message.body,
    message.hasLink
      ? text.trackingLink(await ensureShareLink(context, bookingId))
      : text.dispatchPhone(company.phone),
  ];
  await sms.send({ to: guestPhone, text: lines.join('\n'), validSeconds: message.validSeconds });
}

export async function messagePassenger(
  context: Context,
  { bookingId, event }: PassengerNotification,
): Promise<void> {
  const reservation = await findReservation(context, bookingId);
  if (!reservation || !isEventCurrent(reservation, event)) return;
  if (reservation.riderId) return messageRider(context, reservation, event);

  const language = reservation.guestLanguage ?? 'en';
  const lines = [describePickup(reservation, language)];
  if (event === 'no_driver' && reservation.tripId) {
    const trip = await findTrip(context, reservation.tripId);
    const minutes = trip && (await readExpectedWaitMinutes(context, trip));
    if (minutes) lines.push(notificationText[language].expectedWait(minutes));
  }
  await textGuest(context, reservation, {
    title: notificationText[language].passenger[event],
    body: lines.join('\n'),
    hasLink: event === 'booked',
    validSeconds: BOOKING_TEXT_VALID_SECONDS,
  });
}

export async function textGuestTripStatus(
  context: Context,
  { tripId, status }: { tripId: string; status: TripStatus },
): Promise<void> {
  if (status !== 'accepted' && status !== 'arrived') return;
  const trip = await findTrip(context, tripId);
  const reservation = trip && (await findReservation(context, trip.bookingId));
  if (!reservation || !trip.vehicle || trip.endedAt) return;

  const text = alertText[reservation.guestLanguage ?? 'en'];
  await textGuest(context, reservation, {
    title: text[status],
    body: text.cab(trip.vehicle),
    hasLink: status === 'accepted',
    validSeconds: TRIP_TEXT_VALID_SECONDS,
  });
}
