import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { Agent, getGlobalDispatcher, setGlobalDispatcher } from 'undici';
import { startExpo } from '../../providers/loopback/expo.ts';
import { startOsrm } from '../../providers/loopback/osrm.ts';
import { startSmtp } from '../../providers/loopback/smtp.ts';
import { startStripe, stripeKeys } from '../../providers/loopback/stripe.ts';
import { createClient } from '../../support/client.ts';
import { createDatabase, EMPTY_TEMPLATE } from '../../support/database.ts';
import { findFreePort } from '../../support/free-port.ts';
import { requiredSettings } from '../required-settings.ts';
import { writeCertificate } from './certificate.ts';
import { startMapHost } from './map-host.ts';
import { spawnServer } from './server-process.ts';

/** An empty database, a certificate and loopback services for the build in `buildDirectory`. */
export async function createDeployment(buildDirectory) {
  // A separate working directory keeps a developer's `.env` out of the test.
  const cwd = await mkdtemp(join(tmpdir(), 'resort-taxi-production-'));
  const database = await createDatabase({ template: EMPTY_TEMPLATE });
  const services = await Promise.all([
    startSmtp(),
    startStripe(),
    startOsrm(),
    startExpo(),
    startMapHost(),
  ]);
  const [smtp, stripe, osrm, expo, mapHost] = services;
  const port = await findFreePort();
  const url = `https://127.0.0.1:${port}`;
  const env = {
    ...requiredSettings,
    PGPORT: process.env.PGPORT,
    PGPASSWORD: process.env.PGPASSWORD,
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    PORT: String(port),
    METRICS_PORT: '0',
    TLS_CERT_FILE: join(cwd, 'cert.pem'),
    TLS_KEY_FILE: join(cwd, 'key.pem'),
    SMTP_URL: smtp.url,
    OSRM_URL: osrm.url,
    EXPO_API_URL: expo.url,
    MAP_STYLE_LIGHT_URL: mapHost.styleUrl,
    MAP_STYLE_DARK_URL: mapHost.styleUrl,
    STRIPE_API_URL: stripe.url,
    STRIPE_SECRET_KEY: stripeKeys.secretKey,
    STRIPE_PUBLISHABLE_KEY: stripeKeys.publishableKey,
    STRIPE_WEBHOOK_SECRET: stripeKeys.webhookSecret,
  };
  const defaultDispatcher = getGlobalDispatcher();
  setGlobalDispatcher(new Agent({ connect: { ca: await writeCertificate(env) } }));
  const servers = [];

  const readSignInCode = (email) => smtp.to(email).at(-1).text.match(/\d{6}/)[0];

  return {
    url,
    cwd,
    env,
    database,
    smtp,
    stripe,
    osrm,
    mapHost,
    readSignInCode,

    /** Resolves once the server is ready. `overrides` replace variables; '' unsets one. */
    async startServer(overrides = {}) {
      const script = join(buildDirectory, 'server/main.js');
      const server = spawnServer(script, { cwd, env: { ...env, ...overrides } });
      servers.push(server);
      const { url: listenUrl, metricsUrl } = await server.waitForLog('Ready');
      return { ...server, url: listenUrl, metricsUrl };
    },

    runFirstAgent(...args) {
      const script = join(buildDirectory, 'server/first-agent.js');
      return promisify(execFile)(process.execPath, [script, ...args], { cwd, env });
    },

    /** Signs in with a mailed code. Returns the user and an API client in one object. */
    async signIn(contact) {
      const visitor = createClient(() => url);
      await visitor.call(accountRoutes.sendCode, { body: { contact } });
      const body = { contact, code: readSignInCode(contact) };
      const { token, user } = await visitor.call(accountRoutes.signIn, { body });
      return { ...user, ...createClient(() => url, token) };
    },

    async stop() {
      for (const server of servers) server.sendSignal('SIGKILL');
      await Promise.all(servers.map(({ exitCode }) => exitCode));
      await Promise.all(services.map((service) => service.stop()));
      setGlobalDispatcher(defaultDispatcher);
      await database.drop();
      await rm(cwd, { recursive: true });
    },
  };
}
