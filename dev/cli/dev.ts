import { SIDE_BY_SIDE_PATH } from '../contract.ts';
import { prepareDatabase } from '../database/prepare.ts';
import { startBundler } from './bundler.ts';
import { runUntilStopped } from './lifecycle.ts';
import { WILDCARD_HOST, resolvePort, getLanAddress, LOOPBACK_HOST } from './network.ts';
import { runServer } from './run-server.ts';
import { readSettings } from './settings.ts';

runUntilStopped(async (lifecycle) => {
  const settings = readSettings();
  const host = settings.LAN ? WILDCARD_HOST : LOOPBACK_HOST;
  const port = await resolvePort(host, settings.PORT, 'PORT');
  const appPort = await resolvePort(host, settings.APP_PORT, 'APP_PORT');
  const appHost = `${settings.LAN ? getLanAddress() : 'localhost'}:${appPort}`;
  const databaseUrl = await prepareDatabase();

  console.log('Starting the server and bundling the app. The first time takes a minute or two.');
  await Promise.all([
    startBundler({ port: appPort, serverPort: port, isOnLan: settings.LAN }, lifecycle),
    runServer(databaseUrl, { host, port, publicUrl: `http://${appHost}` }, settings, lifecycle),
  ]);

  console.log(`
Resort Taxi is ready. Open http://${appHost}${SIDE_BY_SIDE_PATH}

  The app alone   http://${appHost}
  On a phone      ${settings.LAN ? `that address in its browser, or exp://${appHost} in Expo Go` : 'start with LAN=1'}
  The API         http://localhost:${port}/v1/openapi.json

Sign in as rider@example.com, driver1@example.com, agent@example.com or anyone new.
Codes show on screen and here. Ctrl-C stops everything.
`);
});
