import { fleetRefusals, type DriverProfile } from '@resort-taxi/domain/contract/fleet.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { parseContact } from '../accounts/contact.ts';
import { findOrCreateUser } from '../accounts/users.ts';
import { recordAction } from '../audit/record-action.ts';
import { assertNoOpenRide } from '../bookings/rider-limits.ts';
import { makeDriver } from '../drivers/drivers.ts';
import type { Caller, Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';

export function addDriver(
  context: Context,
  agent: Caller,
  { contact, reason, ...profile }: DriverProfile & { contact: string; reason?: string },
): Promise<{ userId: string }> {
  return inTransaction(context, async (tx) => {
    const { id: userId, role } = await findOrCreateUser(tx, parseContact(contact));
    if (role !== 'rider') throw new Refusal(fleetRefusals.not_a_rider);
    await assertNoOpenRide(tx, userId);
    await makeDriver(tx, { userId, ...profile });
    await recordAction(tx, agent, { action: 'add_driver', subjectId: userId, reason });
    return { userId };
  });
}
