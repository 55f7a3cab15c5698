import { privacyRefusals, type GuestErasure } from '@resort-taxi/domain/contract/privacy.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { sql, type Expression } from 'kysely';
import { parsePhone } from '../../accounts/contact.ts';
import { recordAction } from '../../audit/record-action.ts';
import type { Caller, Context } from '../../platform/context.ts';
import { inTransaction } from '../../platform/transaction.ts';
import { listOpenTripIds } from '../open-trips.ts';
import { eraseBookings, lockOpenReservations } from './bookings.ts';

/** Matches a booking's guest name to `name`, ignoring case, accents and word order. */
function matchGuestName(name: string): Expression<boolean> {
  return sql`strip(to_name_vector(guest_name)) = strip(to_name_vector(${name}))`;
}

export async function eraseGuest(
  context: Context,
  agent: Caller,
  { phone, name }: GuestErasure,
): Promise<{ bookingCount: number }> {
  const guestPhone = parsePhone(phone);
  if (!guestPhone) throw new Refusal(privacyRefusals.guest_not_found);

  return inTransaction(context, async (tx) => {
    let query = tx.db.selectFrom('bookings').select('id').where('guestPhone', '=', guestPhone);
    if (name) query = query.where(matchGuestName(name));
    const bookingIds = (await query.execute()).map(({ id }) => id);
    if (bookingIds.length === 0) throw new Refusal(privacyRefusals.guest_not_found);

    const openReservationIds = await lockOpenReservations(tx, bookingIds);
    const openTripIds = await listOpenTripIds(tx, bookingIds);
    if (openReservationIds.length > 0 || openTripIds.length > 0) {
      throw new Refusal(privacyRefusals.guest_has_open_booking);
    }
    await eraseBookings(tx, bookingIds);
    // No reason is recorded, because it would name the guest.
    await recordAction(tx, agent, { action: 'erase_guest' });
    return { bookingCount: bookingIds.length };
  });
}
