import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import { openSession } from '@resort-taxi/server/accounts/sessions.ts';
import { basePoint } from '../support/rides.ts';
import { connectLiveClient } from './live-client.ts';
import { settings } from './settings.ts';

/** Every ride starts here and every cab waits here, so all riders compete for all cabs. */
export const stand = basePoint(0);

export async function createUser(soak, role) {
  const { db, clock, network, users } = soak;
  const name = `${role}${users.length}`;
  const row = await db
    .insertInto('users')
    .values({
      role,
      name,
      email: `${name}@example.com`,
      isManager: role === 'agent',
      createdAt: clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await openSession({ db, clock, settings }, row);
  const user = {
    id: row.id,
    call: (route, input) => network.call(token, route, input),
    live: connectLiveClient(soak, token),
  };
  users.push(user);
  return user;
}

/** A verified driver who is offline. */
export async function createDriver(soak, { hasRamp = false } = {}) {
  const driver = await createUser(soak, 'driver');
  const cabNumber = soak.users.length;
  await soak.db
    .insertInto('drivers')
    .values({
      userId: driver.id,
      cabNumber,
      plate: `CAB ${cabNumber}`,
      licenceNo: String(7_000_000 + cabNumber),
      vehicleMake: 'Toyota Prius',
      vehicleColour: 'White',
      seats: 4,
      hasSkiRack: false,
      hasRamp,
      verification: 'verified',
    })
    .execute();
  return { ...driver, meteredTripIds: new Set() };
}

export const startShift = (driver) =>
  driver.call(driverRoutes.setStatus, { body: { online: true } });

/** A cab whose meter runs sends nothing here: it uploads its whole track at the end. */
export function reportPositions({ drivers, clock }) {
  const points = [{ ...stand, at: clock.now().toISOString() }];
  for (const { live, meteredTripIds } of drivers)
    if (meteredTripIds.size === 0) live.sendMessage({ type: 'positions', ref: 0, points });
}
