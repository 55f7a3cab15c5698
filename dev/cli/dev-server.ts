import { prepareDatabase } from '../database/prepare.ts';
import { runUntilStopped } from './lifecycle.ts';
import { resolvePort, LOOPBACK_HOST } from './network.ts';
import { runServer } from './run-server.ts';
import { readSettings } from './settings.ts';

runUntilStopped(async (lifecycle) => {
  const settings = readSettings();
  const port = await resolvePort(LOOPBACK_HOST, settings.PORT, 'PORT');
  const publicUrl = `http://${LOOPBACK_HOST}:${port}`;
  await runServer(
    await prepareDatabase(),
    { host: LOOPBACK_HOST, port, publicUrl },
    settings,
    lifecycle,
  );
  console.log(`The dev server is ready at ${publicUrl}`);
});
