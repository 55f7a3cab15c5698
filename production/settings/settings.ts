import type { z } from 'zod';
import {
  isTurnedOn,
  problemsWith,
  refuseProblems,
  withoutBlanks,
  type Environment,
} from './environment.ts';
import {
  coreVariables,
  databaseVariables,
  stripeVariables,
  tlsVariables,
  twilioVariables,
} from './variables.ts';

export interface Settings extends z.infer<typeof coreVariables> {
  tls?: z.infer<typeof tlsVariables>;
  stripe?: z.infer<typeof stripeVariables>;
  twilio?: z.infer<typeof twilioVariables>;
}

/** Throws one error that names everything missing or wrong, and none of the values. */
export function readSettings(environment: Environment): Settings {
  const given = withoutBlanks(environment);
  const optional = [tlsVariables, stripeVariables, twilioVariables];
  const groups = [coreVariables, ...optional.filter((group) => isTurnedOn(group, given))];
  const problems = groups.flatMap((group) => problemsWith(group, given));
  if (!isTurnedOn(tlsVariables, given) && !given.TRUSTED_PROXIES) {
    problems.push(
      'TLS_CERT_FILE and TLS_KEY_FILE are missing. Behind a proxy that ends TLS, set TRUSTED_PROXIES instead',
    );
  }
  refuseProblems(problems);

  return {
    ...coreVariables.parse(given),
    tls: tlsVariables.safeParse(given).data,
    stripe: stripeVariables.safeParse(given).data,
    twilio: twilioVariables.safeParse(given).data,
  };
}

export function readDatabaseUrl(environment: Environment): string {
  const given = withoutBlanks(environment);
  refuseProblems(problemsWith(databaseVariables, given));
  return databaseVariables.parse(given).DATABASE_URL;
}
