import { createStandIns } from '@resort-taxi/dev/stand-ins/providers.ts';
import { startServer } from '@resort-taxi/server/start.ts';
import { createPaymentClient } from './payment-service.ts';
import { settings } from './settings.ts';
import { openSharedClock } from './shared-clock.ts';

const { databaseUrl, paymentsUrl, clockPath } = JSON.parse(process.env.SOAK_SERVER_OPTIONS);

process.on('disconnect', () => process.exit());
const { url } = await startServer({
  databaseUrl,
  settings,
  clock: openSharedClock(clockPath),
  providers: { ...createStandIns(), payments: createPaymentClient(paymentsUrl) },
});
process.send(url);
