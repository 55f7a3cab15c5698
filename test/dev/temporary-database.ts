import { randomUUID } from 'node:crypto';
import { withMaintenanceClient } from '@resort-taxi/dev/database/address.ts';
import { onTestFinished } from 'vitest';

/** Returns an unused database name. Any database of that name is dropped after the test. */
export function reserveDatabaseName() {
  const name = `resort_taxi_test_${randomUUID().replaceAll('-', '')}`;
  onTestFinished(() =>
    withMaintenanceClient((client) => client.query(`drop database if exists ${name} with (force)`)),
  );
  return name;
}
