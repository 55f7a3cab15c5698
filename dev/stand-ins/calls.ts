import type { CallProvider } from '@resort-taxi/server/providers.ts';

/** Numbers from 555-0100 to 555-0199 are reserved for fiction, so this one rings nobody. */
const COMPANY_LINE = '+16045550199';

export function createCallStandIn(): CallProvider {
  return { numberToDial: () => Promise.resolve(COMPANY_LINE) };
}
