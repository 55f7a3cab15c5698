import { onTestFinished } from 'vitest';
import { dropDatabase, generateDatabaseName } from '../support/database.ts';

/** Returns an unused database name. Any database of that name is dropped after the test. */
export function reserveDatabaseName() {
  const name = generateDatabaseName();
  onTestFinished(() => dropDatabase(name));
  return name;
}
