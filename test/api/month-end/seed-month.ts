import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { addSeconds, DAY, secondsBetween, townInstant } from '@resort-taxi/domain/time.ts';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { stillClock } from '../../support/clocks.ts';
import { pickup } from '../../support/rides.ts';
import { startWorld } from '../../support/world.ts';
import { scenarios } from './scenarios.ts';

const RUNS_PER_SCENARIO = 2;

/**
 * Runs January 2027 with three drivers, plus one cash ride just before it and one just after.
 * `outcomes` holds the expected amounts and the `driverId` of each January trip.
 */
export async function seedMonth() {
  const world = await startWorld({ clock: stillClock('2026-12-31T12:00:00Z') });
  const generator = xoroshiro128plus(2027);
  const getRandomInt = (min, max) => uniformInt(generator, min, max);
  const manager = await world.agent();
  const drivers = [await world.driver(), await world.driver(), await world.driver()];

  async function runScenario(scenario, startAt) {
    await world.advance(secondsBetween(world.clock.now(), startAt));
    const driver = drivers[getRandomInt(0, drivers.length - 1)];
    await driver.call(driverRoutes.setStatus, { body: { online: true } });
    await driver.moveTo(pickup);
    const outcome = await scenario({ world, manager, driver, getRandomInt });
    await driver.call(driverRoutes.setStatus, { body: { online: false } });
    await world.advance();
    return { driverId: driver.id, ...outcome };
  }

  await runScenario(scenarios.payDriver, townInstant('2026-12-31', '23:45'));
  const schedule = Array(RUNS_PER_SCENARIO).fill(Object.values(scenarios)).flat();
  const intervalSeconds = Math.floor((30 * DAY) / schedule.length);
  const outcomes = [];
  for (const [index, scenario] of schedule.entries()) {
    const startAt = addSeconds(townInstant('2027-01-01'), index * intervalSeconds);
    outcomes.push(await runScenario(scenario, startAt));
  }
  outcomes.push(await runScenario(scenarios.payByCard, townInstant('2027-01-31', '23:30')));
  await runScenario(scenarios.payDriver, townInstant('2027-02-01'));
  return { world, manager, drivers, outcomes };
}
