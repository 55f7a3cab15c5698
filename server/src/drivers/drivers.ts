import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { vehicleSchema, type Vehicle } from '@resort-taxi/domain/contract/trip.ts';
import { cabFits, type Needs } from '@resort-taxi/domain/needs.ts';
import type { Insertable, Selectable } from 'kysely';
import { updateUser } from '../accounts/users.ts';
import type { Scope } from '../platform/context.ts';
import type { Kind } from '../platform/kind.ts';
import { announce } from '../platform/live/messages.ts';
import type { Tables } from '../platform/tables.ts';
import type { Tx } from '../platform/transaction.ts';

export type Driver = Selectable<Tables['drivers']>;

/** A cab may have become able, or unable, to take an offer. */
export const cabsChanged: Kind<object> = { name: 'cabs_changed' };

export function announceDriver(tx: Tx, driverId: string): void {
  announce(tx, 'driver', { userId: driverId });
  announce(tx, 'board', { role: 'agent' });
  announce(tx, 'fleet', { role: 'agent' });
  tx.signal(cabsChanged, {});
}

/** Lock a driver before their trip, never after, or two steps can wait on each other. */
export async function lockDriver(tx: Tx, driverId: string): Promise<Driver> {
  const driver = await tx.db
    .selectFrom('drivers')
    .selectAll()
    .where('userId', '=', driverId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!driver) throw new Refusal(generalRefusals.not_found);
  return driver;
}

export function vehicleOf(driver: Vehicle): Vehicle {
  return vehicleSchema.parse(driver);
}

export async function makeDriver(tx: Tx, profile: Insertable<Tables['drivers']>): Promise<void> {
  await updateUser(tx, profile.userId, { role: 'driver' });
  await tx.db.insertInto('drivers').values(profile).execute();
  announceDriver(tx, profile.userId);
}

/** False only where the company has cabs and none could ever do, online or not. */
export async function fleetCouldCarry({ db }: Scope, needs: Needs): Promise<boolean> {
  const kindsOfCab = await db
    .selectFrom('drivers')
    .select(['seats', 'hasSkiRack', 'hasRamp'])
    .distinct()
    .where('verification', '=', 'verified')
    .execute();
  return kindsOfCab.length === 0 || kindsOfCab.some((cab) => cabFits(cab, needs));
}
