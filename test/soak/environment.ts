import { openDatabase } from '@resort-taxi/server/platform/database.ts';
import { createLog } from '@resort-taxi/server/platform/log.ts';
import { createRandom } from '../../bench/random.ts';
import { createDatabase } from '../support/database.ts';
import { SERVER_APPLICATION_NAME } from './faults.ts';
import { createJournal } from './journal.ts';
import { createNetwork } from './network.ts';
import { startPaymentService } from './payment-service.ts';
import { createServerProcess } from './server-process.ts';
import { createSharedClock } from './shared-clock.ts';

/** Runs `work` with a new database, the payment service and two servers, then removes them all. */
export async function withEnvironment({ seed, onViolation }, work) {
  const database = await createDatabase();
  const db = openDatabase(database.url, createLog('error'));
  const shared = {
    clock: createSharedClock(),
    random: createRandom(seed),
    journal: createJournal(onViolation),
  };
  const payments = await startPaymentService(shared);
  const separator = database.url.includes('?') ? '&' : '?';
  const serverOptions = {
    databaseUrl: `${database.url}${separator}application_name=${SERVER_APPLICATION_NAME}`,
    paymentsUrl: payments.url,
    clockPath: shared.clock.path,
  };
  const servers = Array.from({ length: 2 }, () =>
    createServerProcess(serverOptions, shared.journal),
  );
  const network = createNetwork({ ...shared, servers });

  try {
    await Promise.all(servers.map((server) => server.start()));
    return await work({
      ...shared,
      db,
      payments,
      servers,
      network,
      users: [],
      offersByPickup: new Map(),
    });
  } finally {
    await Promise.all(servers.map((server) => server.kill()));
    await payments.stop();
    await db.destroy();
    await database.drop();
    shared.clock.remove();
  }
}
