import { findOrCreateUser, updateUser } from '@resort-taxi/server/accounts/users.ts';
import { makeDriver } from '@resort-taxi/server/drivers/drivers.ts';
import type { Context } from '@resort-taxi/server/platform/context.ts';
import { inTransaction, takeTurn, type Tx } from '@resort-taxi/server/platform/transaction.ts';
import { accounts, type SeededDriver, type SeededPerson } from '../accounts.ts';

/** Creates an account for each of `people` who has none. Existing accounts are left unchanged. */
export function seedAccounts(
  context: Context,
  people: (SeededPerson | SeededDriver)[],
): Promise<void> {
  return inTransaction(context, async (tx) => {
    await takeTurn(tx, 'seed accounts');
    for (const person of people) {
      const user = await findOrCreateUser(tx, { kind: 'email', value: person.email });
      if (user.name) continue;
      await updateUser(tx, user.id, {
        name: person.name,
        ...(person === accounts.agent && { role: 'agent', isManager: true }),
      });
      if ('vehicle' in person) await seedDriver(tx, user.id, person);
    }
  });
}

function seedDriver(tx: Tx, userId: string, driver: SeededDriver): Promise<void> {
  return makeDriver(tx, {
    userId,
    ...driver.vehicle,
    licenceNo: String(7_000_000 + driver.vehicle.cabNumber),
    ...(driver !== accounts.pending && { verification: 'verified', verifiedAt: tx.clock.now() }),
  });
}
