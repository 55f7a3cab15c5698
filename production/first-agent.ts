import { nameField } from '@resort-taxi/domain/contract/accounts.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { parseContact } from '@resort-taxi/server/accounts/contact.ts';
import { findOrCreateUser, updateUser } from '@resort-taxi/server/accounts/users.ts';
import { assertNoOpenRide } from '@resort-taxi/server/bookings/rider-limits.ts';
import { migrate, openDatabase } from '@resort-taxi/server/platform/database.ts';
import { createLog } from '@resort-taxi/server/platform/log.ts';
import { inTransaction } from '@resort-taxi/server/platform/transaction.ts';
import { migrations } from '@resort-taxi/server/start.ts';
import { z } from 'zod';
import { clock } from './clock.ts';
import { OperatorError, runCommand } from './command.ts';
import { assertProductionDatabase } from './database.ts';
import { loadEnvironment } from './settings/environment.ts';
import { readDatabaseUrl } from './settings/settings.ts';

function readArguments(): { email: string; name: string } {
  const [email, ...nameParts] = process.argv.slice(2);
  const agent = z
    .object({ email: z.email(), name: nameField })
    .safeParse({ email, name: nameParts.join(' ') });
  if (agent.success) return agent.data;
  throw new OperatorError('Usage: npm run first-agent -- you@example.com "Your Name"');
}

// Also runs when agents exist, so that an operator can recover from a mistyped or lost address.
await runCommand(async () => {
  const { email, name } = readArguments();
  const databaseUrl = readDatabaseUrl(loadEnvironment());
  await assertProductionDatabase(databaseUrl);
  const db = openDatabase(databaseUrl, createLog('error'));
  await migrate(db, migrations);
  await inTransaction({ db, clock }, async (tx) => {
    const { id, role } = await findOrCreateUser(tx, parseContact(email));
    if (role === 'driver') throw new OperatorError(`${email} is a driver. Use another address.`);
    await assertNoOpenRide(tx, id).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      throw new OperatorError(`${email} has an open trip or reservation. Use another address.`);
    });
    await updateUser(tx, id, { name, role: 'agent', isManager: true });
  });
  await db.destroy();
  console.log(`${name} is now an agent and a manager, and can sign in as ${email}.`);
});
