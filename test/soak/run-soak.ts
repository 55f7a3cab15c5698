import { setTimeout } from 'node:timers/promises';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import { createRandom } from '../../bench/random.ts';
import { north } from '../support/rides.ts';
import { auditSoak, hasPendingWork, sumCardTotals } from './audit.ts';
import { withEnvironment } from './environment.ts';
import { injectFaults } from './faults.ts';
import { setDefaultCard } from './rider-steps.ts';
import { runClock } from './run-clock.ts';
import { scenarios } from './scenarios.ts';
import { createDriver, createUser, stand, startShift } from './users.ts';

const DRIVERS_PER_RIDER = 0.6;
const SETTLE_TIMEOUT_MS = 90_000;
const SETTLE_POLL_MS = 200;

async function createUsers(environment, riderCount) {
  const riders = [];
  const drivers = [];
  while (riders.length < riderCount) riders.push(await createUser(environment, 'rider'));
  while (drivers.length < riderCount * DRIVERS_PER_RIDER)
    drivers.push(await createDriver(environment));
  // Never online, so a wheelchair request is accepted but finds no cab.
  await createDriver(environment, { hasRamp: true });
  return { riders, drivers, agent: await createUser(environment, 'agent') };
}

async function runRide(soak, rider, { index, seed }) {
  const { run, card } = scenarios[index % scenarios.length];
  const ride = {
    ...soak,
    rider,
    // A generator per ride, so that other rides' timing does not affect its choices.
    random: createRandom(seed),
    // The label identifies the ride's offers, also after its search is renewed.
    pickup: { label: `Ride ${index}`, ...stand },
    dropoff: { label: 'Destination', ...north(stand, 2000) },
    paymentMethod: card ? 'card' : 'driver',
    answeredOfferIds: new Set(),
  };
  try {
    if (card) await setDefaultCard(ride, card);
    await run(ride);
  } catch (error) {
    const cause = error.code ? `${error.route} refused with ${error.code}` : error.stack;
    soak.journal.addViolation('every ride finishes', `Ride ${index} (${run.name}): ${cause}`);
  }
}

/** Each rider takes the next planned ride as soon as their last one has finished. */
async function runRides(soak, plans, onRideStart) {
  await Promise.all(soak.drivers.map(startShift));
  const queue = plans.values();
  await Promise.all(
    soak.riders.map(async (rider, riderIndex) => {
      await soak.clock.sleep(riderIndex);
      for (const plan of queue) {
        onRideStart?.(plan.index);
        await runRide(soak, rider, plan);
      }
    }),
  );
}

async function runRidesWithFaults(soak, plans, onRideStart) {
  const faultControl = new AbortController();
  const clockControl = new AbortController();
  await Promise.all([
    runRides(soak, plans, onRideStart).finally(() => faultControl.abort()),
    injectFaults(soak, faultControl.signal).finally(() => clockControl.abort()),
    runClock(soak, clockControl.signal),
  ]);
}

/** Lets retries and deadlines finish. Whatever is still pending at the timeout fails the audit. */
async function settleWork(soak) {
  soak.payments.hasFaults = false;
  const timeout = AbortSignal.timeout(SETTLE_TIMEOUT_MS);
  do {
    soak.clock.advance(3 * MINUTE);
    await setTimeout(SETTLE_POLL_MS);
  } while (!timeout.aborted && (await hasPendingWork(soak)));
}

async function buildReport(soak) {
  const { db, journal, payments, users } = soak;
  const statuses = await db
    .selectFrom('trips')
    .select(({ fn }) => ['status', fn.countAll().as('count')])
    .groupBy('status')
    .execute();
  return {
    violations: await auditSoak(soak),
    tripCounts: Object.fromEntries(statuses.map(({ status, count }) => [status, count])),
    faultCounts: journal.faultCounts,
    auditedCounts: {
      'acknowledged writes': journal.expectedRows.length,
      'card holds': payments.standIn.holds().length,
      'socket messages': users.flatMap(({ live }) => live.receivedSeqs).length,
    },
    cardTotals: await sumCardTotals(soak),
  };
}

/** `seed` fixes each ride's choices. How rides and faults interleave depends on real timing. */
export function runSoak({
  seed,
  rideCount,
  riderCount,
  onRideStart = undefined,
  onViolation = undefined,
}) {
  return withEnvironment({ seed, onViolation }, async (environment) => {
    const plans = Array.from({ length: rideCount }, (_, index) => ({
      index,
      seed: environment.random.integer(0, 2 ** 31 - 1),
    }));
    const soak = { ...environment, ...(await createUsers(environment, riderCount)) };
    await runRidesWithFaults(soak, plans, onRideStart);
    await settleWork(soak);
    return buildReport(soak);
  });
}
