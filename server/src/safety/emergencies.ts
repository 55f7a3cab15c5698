import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { ParsedInput } from '@resort-taxi/domain/contract/route.ts';
import type { Emergency, safetyRoutes } from '@resort-taxi/domain/contract/safety.ts';
import { raiseAttention, resolveAttention } from '../attention/attention.ts';
import type { Context, Scope } from '../platform/context.ts';
import { inTransaction, takeTurn, type Tx } from '../platform/transaction.ts';
import { findTripFor, type Viewer } from '../trips/trip-record.ts';
import { alertAgents } from './emergency-alerts.ts';

type EmergencyReport = ParsedInput<typeof safetyRoutes.raiseEmergency>['body'];

/** A user's newest emergency replaces their untaken ones, so that repeats cannot flood the board. */
async function resolveUntakenEmergencies(tx: Tx, userId: string): Promise<void> {
  const items = await tx.db
    .selectFrom('attentionItems')
    .select('subjectId')
    .where('kind', '=', 'emergency')
    .where('userId', '=', userId)
    .where('takenBy', 'is', null)
    .where('clearedAt', 'is', null)
    .forUpdate()
    .execute();
  for (const { subjectId } of items) await resolveAttention(tx, 'emergency', subjectId);
}

export function raiseEmergency(
  context: Context,
  caller: Viewer,
  { id, tripId, position, at }: EmergencyReport,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    if (tripId) await findTripFor(tx, caller, tripId);
    await takeTurn(tx, `emergency ${caller.id}`);
    const now = tx.clock.now();
    const inserted = await tx.db
      .insertInto('emergencies')
      .values({
        id,
        userId: caller.id,
        tripId,
        position: position ? JSON.stringify(position) : null,
        raisedAt: at && new Date(at) < now ? new Date(at) : now,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) return;
    await resolveUntakenEmergencies(tx, caller.id);
    await raiseAttention(tx, 'emergency', id, { userId: caller.id, tripId });
    await alertAgents(tx, id);
  });
}

export async function readEmergency({ db }: Scope, viewer: Viewer, id: string): Promise<Emergency> {
  const row = await db
    .selectFrom('emergencies')
    .innerJoin('attentionItems', 'attentionItems.subjectId', 'emergencies.id')
    .selectAll('emergencies')
    .select(['takenBy', 'clearedAt'])
    .where('emergencies.id', '=', id)
    .where('kind', '=', 'emergency')
    .executeTakeFirst();
  if (!row || (viewer.role !== 'agent' && viewer.id !== row.userId))
    throw new Refusal(generalRefusals.not_found);

  const openStatus = row.takenBy ? 'taken' : 'raised';
  return {
    id,
    tripId: row.tripId,
    position: row.position,
    raisedAt: row.raisedAt.toISOString(),
    status: row.clearedAt ? 'cleared' : openStatus,
  };
}
