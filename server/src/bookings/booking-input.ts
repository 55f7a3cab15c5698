import {
  bookingRefusals,
  type BookingDetails,
  type Guest,
} from '@resort-taxi/domain/contract/bookings.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import {
  computePickupTime,
  findPickupTimeError,
} from '@resort-taxi/domain/reservations/schedule.ts';
import { parsePhone } from '../accounts/contact.ts';
import { chooseCard } from '../billing/cards.ts';
import type { Scope } from '../platform/context.ts';
import type { Tx } from '../platform/transaction.ts';
import type { Viewer } from '../trips/trip-record.ts';
import { lockSnowMargin } from './snow-margin.ts';

/** Checks that the passenger can pay. Returns the guest with an E.164 phone if `riderId` is null. */
export async function validatePassenger(
  scope: Scope,
  riderId: string | null,
  { guest, paymentMethod }: BookingDetails,
): Promise<Guest | null> {
  if (riderId) {
    if (guest) throw new Refusal(generalRefusals.forbidden);
    if (paymentMethod === 'card') await chooseCard(scope, riderId);
    return null;
  }
  if (!guest) throw new Refusal(bookingRefusals.guest_required);
  if (paymentMethod === 'card') throw new Refusal(bookingRefusals.guest_pays_driver);
  const phone = parsePhone(guest.phone);
  if (!phone) throw new Refusal(bookingRefusals.invalid_guest_phone);
  return { ...guest, phone };
}

export async function resolvePickupTime(
  tx: Tx,
  caller: Viewer,
  { pickupAt, arriveBy }: BookingDetails,
  driveMinutes: number,
): Promise<Date> {
  if (pickupAt && arriveBy) throw new Refusal(bookingRefusals.one_time_required);
  if (pickupAt) return new Date(pickupAt);
  if (arriveBy)
    return computePickupTime(new Date(arriveBy), driveMinutes, await lockSnowMargin(tx));
  if (caller.role !== 'agent') throw new Refusal(bookingRefusals.one_time_required);
  return tx.clock.now();
}

export function assertPickupTime({ clock }: Scope, caller: Viewer, pickupAt: Date): void {
  const error = findPickupTimeError(pickupAt, clock.now(), { isAgent: caller.role === 'agent' });
  if (error) throw new Refusal(bookingRefusals[error]);
}
