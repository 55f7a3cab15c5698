export const riders = ['rider', 'otherRider'];
export const drivers = ['driver', 'otherDriver', 'suspendedDriver'];
export const verifiedDrivers = ['driver', 'otherDriver'];
export const agents = ['agent', 'manager'];
export const managers = ['manager'];
export const customers = [...riders, ...drivers];
export const signedIn = [...customers, ...agents];
export const everyone = ['anonymous', 'signedOut', ...signedIn];

export const riderAndAgents = ['rider', ...agents];
export const partiesAndAgents = ['rider', 'driver', ...agents];

/**
 * Only `actorNames` may make the request that `buildInput(fixtures)` returns. The input must be
 * valid and refer to real objects, so that a refusal can only mean a lack of access.
 */
export function allowOnly(actorNames, buildInput = () => ({})) {
  return { actorNames, buildInput };
}

/** An input whose `:id` is that of the named fixture. */
export const targetFixture =
  (fixtureName, buildBody = () => ({})) =>
  (fixtures) => ({ params: { id: fixtures[fixtureName].id }, body: buildBody(fixtures) });

export const sendBody = (buildBody) => (fixtures) => ({ body: buildBody(fixtures) });
