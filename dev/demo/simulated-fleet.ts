import { setTimeout as sleep } from 'node:timers/promises';
import { Refused } from '@resort-taxi/app/sync/errors.ts';
import { metresBetween } from '@resort-taxi/domain/geo.ts';
import { cabFits } from '@resort-taxi/domain/needs.ts';
import { bundledPlace } from '@resort-taxi/domain/places/bundled-places.ts';
import { readConfig } from '@resort-taxi/server/config/read-config.ts';
import { readIdleCabs } from '@resort-taxi/server/dispatch/working-cabs.ts';
import type { Context } from '@resort-taxi/server/platform/context.ts';
import type { RunningServer } from '@resort-taxi/server/start.ts';
import { simulatedDrivers } from '../accounts.ts';
import { createApiClient } from './api-client.ts';
import { createSimulatedCab, type Simulation } from './simulated-cab.ts';

const simulatedEmails = simulatedDrivers.map(({ email }) => email);

/** Runs the simulated cabs in real time. Returns a function that stops them. */
export function startSimulatedFleet(server: RunningServer): () => Promise<void> {
  const fleet = createSimulatedFleet(server, simulatedDrivers);
  const abortController = new AbortController();
  const { signal } = abortController;

  async function runLoop(): Promise<void> {
    while (!signal.aborted) {
      await Promise.allSettled([fleet.simulateSecond(), sleep(1000, null, { signal })]);
    }
  }

  const loop = runLoop();
  return () => {
    abortController.abort();
    return loop;
  };
}

export function createSimulatedFleet(
  server: Pick<RunningServer, 'url' | 'context'>,
  drivers: typeof simulatedDrivers,
): Simulation {
  const { context } = server;
  const cabs = drivers.map(({ email, idleRoute }) =>
    createSimulatedCab({
      api: createApiClient(server, email),
      clock: context.clock,
      idleRoute: [bundledPlace(idleRoute[0]), bundledPlace(idleRoute[1])],
      shouldGoOffline: () => hasRequestForManualDriver(context),
      readBoardingCode: (tripId) => readBoardingCode(context, tripId),
    }),
  );

  function logError(error: unknown): void {
    // `Refused` is expected for an expired offer, a cancelled trip or a suspended driver.
    if (!(error instanceof Refused)) context.log.warn({ err: error }, 'Simulated cab step failed');
  }

  return {
    async simulateSecond() {
      await Promise.all(cabs.map((cab) => cab.simulateSecond().catch(logError)));
    },
  };
}

async function readBoardingCode({ db }: Context, tripId: string): Promise<string | undefined> {
  const { boardingCode } = await db
    .selectFrom('trips')
    .select('boardingCode')
    .where('id', '=', tripId)
    .executeTakeFirstOrThrow();
  return boardingCode ?? undefined;
}

/** Whether a pending request is, or can still be, offered to a driver who is not simulated. */
async function hasRequestForManualDriver(context: Context): Promise<boolean> {
  const candidates = await context.db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.id', 'trips.bookingId')
    .innerJoin('users', (join) => join.on('users.role', '=', 'driver'))
    .leftJoin('offers as rejected', (join) =>
      join
        .onRef('rejected.tripId', '=', 'trips.id')
        .onRef('rejected.driverId', '=', 'users.id')
        .on('rejected.outcome', 'in', ['declined', 'lapsed']),
    )
    .leftJoin('trips as cancelled', (join) =>
      join
        .onRef('cancelled.bookingId', '=', 'bookings.id')
        .onRef('cancelled.driverId', '=', 'users.id'),
    )
    .select(['users.id as driverId', 'users.email', 'bookings.pickup', 'bookings.needs'])
    .where('trips.endedAt', 'is', null)
    .where('trips.status', '=', 'requested')
    .where('rejected.id', 'is', null)
    .where('cancelled.id', 'is', null)
    .execute();
  if (candidates.length === 0) return false;

  const [cabs, { matchRadiusKm }] = await Promise.all([readIdleCabs(context), readConfig(context)]);
  return candidates
    .filter(({ email }) => !simulatedEmails.includes(email ?? ''))
    .some(({ driverId, pickup, needs }) =>
      cabs.some(
        (cab) =>
          cab.driverId === driverId &&
          cabFits(cab, needs) &&
          metresBetween(cab.position, pickup) <= matchRadiusKm * 1000,
      ),
    );
}
