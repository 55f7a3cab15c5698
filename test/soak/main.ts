import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runSoak } from './run-soak.ts';

const PROGRESS_INTERVAL = 100;
const MAX_DETAILS_PER_RULE = 5;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      rides: { type: 'string', default: '2000' },
      riders: { type: 'string', default: '150' },
    },
  });
  return z.record(z.string(), z.coerce.number().int().positive()).parse(values);
}

function printViolations(violations) {
  for (const rule of new Set(violations.map((violation) => violation.rule))) {
    const matches = violations.filter((violation) => violation.rule === rule);
    console.log(`FAILED: ${rule} (${matches.length})`);
    for (const { detail } of matches.slice(0, MAX_DETAILS_PER_RULE))
      console.log(`  ${JSON.stringify(detail)}`);
  }
}

const { seed, rides, riders } = parseOptions();
const { violations, ...figures } = await runSoak({
  seed,
  rideCount: rides,
  riderCount: riders,
  onViolation: (violation) => printViolations([violation]),
  onRideStart(index) {
    if (index % PROGRESS_INTERVAL === 0)
      console.log(`Ride ${index} of ${rides}, ${Math.round(process.uptime())} s`);
  },
});
console.log(figures);
printViolations(violations);
const result = violations.length === 0 ? 'passed' : 'failed';
console.log(`Audit ${result}: seed ${seed}, ${Math.round(process.uptime())} s`);
process.exitCode = violations.length === 0 ? 0 : 1;
