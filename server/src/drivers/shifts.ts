import {
  createExpiredDocumentsRefusal,
  driverRefusals,
  type DriverStatus,
} from '@resort-taxi/domain/contract/driver.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { secondsBetween } from '@resort-taxi/domain/time.ts';
import { listExpiredKinds } from '../documents/read-documents.ts';
import type { Caller, Context, Scope } from '../platform/context.ts';
import { inTransaction, type Tx } from '../platform/transaction.ts';
import { announceDriver, lockDriver, vehicleOf, type Driver } from './drivers.ts';

export async function readDriverStatus(scope: Scope, driverId: string): Promise<DriverStatus> {
  const driver = await scope.db
    .selectFrom('drivers')
    .leftJoin('shifts', (join) => join.onRef('driverId', '=', 'userId').on('endedAt', 'is', null))
    .selectAll('drivers')
    .select(['startedAt', 'breakStartedAt'])
    .where('userId', '=', driverId)
    .executeTakeFirstOrThrow();
  return {
    online: driver.startedAt !== null,
    onlineSince: driver.startedAt?.toISOString() ?? null,
    breakStartedAt: driver.breakStartedAt?.toISOString() ?? null,
    verification: driver.verification,
    expiredDocuments: await listExpiredKinds(scope, driverId),
    vehicle: vehicleOf(driver),
  };
}

export async function assertMayDrive(
  scope: Scope,
  { userId, verification }: Driver,
): Promise<void> {
  if (verification === 'pending') throw new Refusal(driverRefusals.not_verified);
  if (verification === 'suspended') throw new Refusal(driverRefusals.suspended);
  const expiredKinds = await listExpiredKinds(scope, userId);
  if (expiredKinds.length > 0) throw new Refusal(createExpiredDocumentsRefusal(expiredKinds));
}

async function startShift(tx: Tx, driver: Driver): Promise<void> {
  await assertMayDrive(tx, driver);
  await tx.db
    .insertInto('shifts')
    .values({ driverId: driver.userId, plate: driver.plate, startedAt: tx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  announceDriver(tx, driver.userId);
}

export async function endShift(tx: Tx, driver: Driver): Promise<void> {
  await tx.db
    .updateTable('shifts')
    .set({ endedAt: tx.clock.now() })
    .where('driverId', '=', driver.userId)
    .where('endedAt', 'is', null)
    .execute();
  announceDriver(tx, driver.userId);
}

/** Starts or ends a break in the open shift. Repeating a start keeps the first start time. */
export async function setBreak(tx: Tx, driverId: string, onBreak: boolean): Promise<void> {
  await tx.db
    .updateTable('shifts')
    .set({ breakStartedAt: onBreak ? tx.clock.now() : null })
    .where('driverId', '=', driverId)
    .where('endedAt', 'is', null)
    .where('breakStartedAt', onBreak ? 'is' : 'is not', null)
    .execute();
  announceDriver(tx, driverId);
}

export function setDriverStatus(
  context: Context,
  caller: Caller,
  { online, onBreak }: { online: boolean; onBreak: boolean },
): Promise<DriverStatus> {
  return inTransaction(context, async (tx) => {
    const driver = await lockDriver(tx, caller.id);
    await (online ? startShift(tx, driver) : endShift(tx, driver));
    if (online) await setBreak(tx, caller.id, onBreak);
    return readDriverStatus(tx, caller.id);
  });
}

/** Without a session a driver cannot go offline, and would stay on the board and in the shift log. */
export function endShiftIfSignedOut(
  context: Context,
  { driverId }: { driverId: string },
): Promise<void> {
  return inTransaction(context, async (tx) => {
    const driver = await lockDriver(tx, driverId);
    const session = await tx.db
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', driverId)
      .executeTakeFirst();
    if (!session) await endShift(tx, driver);
  });
}

export async function sumOnlineSeconds(
  { db, clock }: Scope,
  driverId: string,
  since: Date,
): Promise<number> {
  const shifts = await db
    .selectFrom('shifts')
    .select(['startedAt', 'endedAt'])
    .where('driverId', '=', driverId)
    .where((shift) => shift('endedAt', 'is', null).or('endedAt', '>', since))
    .execute();
  const seconds = shifts.map(({ startedAt, endedAt }) =>
    secondsBetween(startedAt > since ? startedAt : since, endedAt ?? clock.now()),
  );
  return Math.round(seconds.reduce((sum, each) => sum + each, 0));
}
