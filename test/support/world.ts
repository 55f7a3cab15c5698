import { createStandIns } from '@resort-taxi/dev/stand-ins/providers.ts';
import { cardRoutes } from '@resort-taxi/domain/contract/cards.ts';
import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { uploadPositionsRoute } from '@resort-taxi/domain/contract/tracking.ts';
import { openSession } from '@resort-taxi/server/accounts/sessions.ts';
import { startServer } from '@resort-taxi/server/start.ts';
import { createClient } from './client.ts';
import { stillClock } from './clocks.ts';
import { acquireDatabase } from './database-pool.ts';

const baseSettings = {
  host: '127.0.0.1',
  port: 0,
  secret: 'a secret that only tests know, long enough for HS256',
  publicUrl: 'https://taxi.example.com',
  company: { name: 'Resort Taxi', gstNumber: '123456789 RT0001', phone: '+16045550100' },
  logLevel: 'info',
};

/** On a still clock nothing falls due between calls of `advance`, so no timer should race a test. */
const stillClockSettings = { sweepIntervalMs: 3_600_000 };

/**
 * A real server on a database of its own, with stand-ins, a clock to move and people to make.
 * `providers` replace stand-ins; a test may also change `world.providers` while it runs.
 */
export async function startWorld({
  clock = stillClock(),
  providers: replaced = {},
  settings = {},
  extend = undefined,
} = {}) {
  const database = await acquireDatabase();
  const providers = { ...createStandIns(), ...replaced };
  const logs = [];
  const servers = new Set();
  let people = 0;

  async function addServer(port = 0, migratedDb = undefined) {
    const added = await startServer({
      databaseUrl: database.url,
      migratedDb,
      settings: { ...baseSettings, ...(clock.isStill && stillClockSettings), ...settings, port },
      providers,
      clock,
      extend,
      logTo: { write: (line) => logs.push(JSON.parse(line)) },
    });
    servers.add(added);
    return added;
  }
  let server = await addServer(settings.port, database.migratedDb).catch(async (error) => {
    await database.release();
    throw error;
  });

  async function person(role, details) {
    const user = await server.context.db
      .insertInto('users')
      .values({ role, email: `${role}${++people}@example.com`, createdAt: clock.now(), ...details })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { ...user, ...world.client(await openSession(server.context, user)) };
  }

  const world = {
    clock,
    providers,
    database,
    logs,
    get url() {
      return server.url;
    },
    get context() {
      return server.context;
    },
    get db() {
      return server.context.db;
    },
    /** A second process's worth of server on the same database. */
    addServer,
    client: (token = null) => createClient(() => server.url, token),

    /** Moves the clock, if asked to, and waits for whatever is due: deadlines, offers and jobs. */
    async advance(seconds = 0) {
      clock.advance(seconds);
      await server.catchUp();
    },

    /** `card` is a test card number to save. */
    async rider({ card = undefined, ...details } = {}) {
      const rider = await person('rider', { name: 'Alex Morgan', ...details });
      if (card) await rider.call(cardRoutes.save, { body: { token: card } });
      return rider;
    },

    /** A verified driver, online at `at` if that is given. `cab` sets any column of `drivers`. */
    async driver({ at = undefined, cab = {}, ...details } = {}) {
      const driver = await person('driver', { name: 'Sam Kaur', ...details });
      const cabNumber = ++people;
      const profile = {
        cabNumber,
        plate: `CAB ${100 + cabNumber}`,
        licenceNo: String(7000000 + cabNumber),
        vehicleMake: 'Toyota Prius',
        vehicleColour: 'White',
        seats: 4,
        hasSkiRack: false,
        hasRamp: false,
        verification: 'verified',
        ...cab,
      };
      await world.db
        .insertInto('drivers')
        .values({ userId: driver.id, ...profile })
        .execute();
      const upload = (points) => driver.call(uploadPositionsRoute, { body: { points } });
      const moveTo = ({ lat, lng }) => upload([{ lat, lng, at: clock.now().toISOString() }]);
      if (at) {
        await driver.call(driverRoutes.setStatus, { body: { online: true } });
        await moveTo(at);
      }
      return { ...driver, ...profile, upload, moveTo };
    },

    agent: (details = {}) => person('agent', { name: 'Noor Bakshi', isManager: true, ...details }),

    /** The kinds of the uncleared attention items, sorted. */
    async listAttentionKinds() {
      const items = await world.db
        .selectFrom('attentionItems')
        .select('kind')
        .where('clearedAt', 'is', null)
        .execute();
      return items.map(({ kind }) => kind).sort();
    },

    /** Stops the server, lets time pass and starts another at the same address. */
    async restart({ downSeconds = 0 } = {}) {
      await server.stop();
      clock.advance(downSeconds);
      server = await addServer(Number(new URL(server.url).port));
    },

    async stop() {
      await Promise.all([...servers].map((each) => each.stop()));
      await database.release();
    },
  };
  return world;
}
