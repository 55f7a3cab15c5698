import { fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { routeUrl } from '@resort-taxi/domain/contract/route.ts';
import type { Person, Scope } from '../platform/context.ts';
import type { FileAnswer } from '../platform/http/serve.ts';
import type { Tx } from '../platform/transaction.ts';

export async function publishPhoto(tx: Tx, driverId: string, documentId: string): Promise<void> {
  await tx.db
    .updateTable('drivers')
    .set({ photoUrl: routeUrl(fleetRoutes.photo, { params: { id: documentId } }) })
    .where('userId', '=', driverId)
    .execute();
}

async function canViewPhoto({ db }: Scope, caller: Person, driverId: string): Promise<boolean> {
  if (caller.role === 'agent' || caller.id === driverId) return true;
  const sharedTrip = await db
    .selectFrom('trips')
    .select('id')
    .where('riderId', '=', caller.id)
    .where('driverId', '=', driverId)
    .limit(1)
    .executeTakeFirst();
  return sharedTrip !== undefined;
}

export async function readDriverPhoto(
  scope: Scope,
  caller: Person,
  documentId: string,
): Promise<FileAnswer> {
  const photo = await scope.db
    .selectFrom('driverDocuments')
    .select(['driverId', 'contentType', 'content'])
    .where('id', '=', documentId)
    .where('kind', '=', 'photo')
    .where('reviewStatus', '=', 'accepted')
    .where('replacedAt', 'is', null)
    .executeTakeFirst();
  if (!photo || !(await canViewPhoto(scope, caller, photo.driverId))) {
    throw new Refusal(generalRefusals.not_found);
  }
  return photo;
}
