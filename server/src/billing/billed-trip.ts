import type { PaymentMethod } from '@resort-taxi/domain/contract/config.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Person, Scope } from '../platform/context.ts';

/** A trip that has a receipt, with that receipt's amounts. */
export interface BilledTrip {
  id: string;
  bookingId: string;
  riderId: string | null;
  paymentMethod: PaymentMethod;
  cancelFeeCents: number;
  taxCents: number;
  totalCents: number;
}

/** Throws `not_found` if the trip has no receipt. */
export function getBilledTrip({ db }: Scope, tripId: string): Promise<BilledTrip> {
  return db
    .selectFrom('receipts')
    .innerJoin('trips', 'trips.id', 'receipts.tripId')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .select(['trips.id', 'trips.bookingId', 'trips.riderId', 'bookings.paymentMethod'])
    .select(['receipts.cancelFeeCents', 'receipts.taxCents', 'receipts.totalCents'])
    .where('receipts.tripId', '=', tripId)
    .executeTakeFirstOrThrow(() => new Refusal(generalRefusals.not_found));
}

/** Also throws `not_found` unless `viewer` is the trip's rider or an agent. */
export async function getBilledTripFor(
  scope: Scope,
  viewer: Pick<Person, 'id' | 'role'>,
  tripId: string,
): Promise<BilledTrip> {
  const trip = await getBilledTrip(scope, tripId);
  if (viewer.role !== 'agent' && viewer.id !== trip.riderId)
    throw new Refusal(generalRefusals.not_found);
  return trip;
}
