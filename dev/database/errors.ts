import pg from 'pg';
import { getErrorCode, SetupError } from '../setup-error.ts';
import { databaseUrl } from './address.ts';

const EXAMPLE_URL = 'postgres://user:password@localhost:5432/resort_taxi_dev';

/** Converts a connection or permission error to a `SetupError`. Returns any other unchanged. */
export function translateDatabaseError(error: unknown): unknown {
  if (error instanceof SetupError || !(error instanceof Error)) return error;
  if (getErrorCode(error) === 'ERR_INVALID_URL') {
    return new SetupError(`DATABASE_URL is not a PostgreSQL URL. Write it like ${EXAMPLE_URL}`);
  }

  const { host, port, user, database } = new pg.Client(databaseUrl());
  const noServerMessage = `No PostgreSQL server is reachable at ${host}, port ${port}. Start PostgreSQL, or set DATABASE_URL to a running server, like ${EXAMPLE_URL}`;
  const wrongPasswordMessage = `The PostgreSQL password for "${user}" is missing or wrong. Put it in DATABASE_URL, like ${EXAMPLE_URL}`;

  switch (getErrorCode(error)) {
    case 'ECONNREFUSED':
    case 'ECONNRESET':
    case 'ENOENT':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
    case 'EADDRNOTAVAIL':
    case 'EHOSTUNREACH':
    case 'ENETUNREACH':
    case 'ETIMEDOUT':
      return new SetupError(noServerMessage);
    case '28P01': // invalid_password
      return new SetupError(wrongPasswordMessage);
    case '28000': // invalid_authorization_specification
      return new SetupError(
        `PostgreSQL refused the role "${user}" (${error.message}). Create it with "sudo -u postgres createuser --createdb ${user}", or name another in DATABASE_URL`,
      );
    case '42501': // insufficient_privilege
      return new SetupError(
        `The role "${user}" may not create or use the database "${database}" (${error.message}). Have an administrator run "ALTER ROLE ${user} CREATEDB", or set DATABASE_URL to an empty database that the role owns`,
      );
    case undefined:
      // node-postgres sets no code on its own errors.
      if (/password/i.test(error.message)) return new SetupError(wrongPasswordMessage);
      return /timeout|terminated/i.test(error.message) ? new SetupError(noServerMessage) : error;
    default:
      return new SetupError(
        `PostgreSQL failed: ${error.message}. Check the server and DATABASE_URL`,
      );
  }
}
