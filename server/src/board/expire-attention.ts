import { addSeconds, MINUTE } from '@resort-taxi/domain/time.ts';
import { resolveAttention } from '../attention/attention.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';

const NO_DRIVER_TTL_SECONDS = 15 * MINUTE;

/**
 * Resolves old `no_driver` items of riders who saw the result in their app. A guest may still be
 * waiting for the cab, so that item stays until an agent clears it.
 */
export async function expireNoDriverItems(context: Context): Promise<void> {
  const expiredItems = await context.db
    .selectFrom('attentionItems')
    .innerJoin('trips', 'trips.id', 'attentionItems.subjectId')
    .select('subjectId')
    .where('kind', '=', 'no_driver')
    .where('clearedAt', 'is', null)
    .where('raisedAt', '<=', addSeconds(context.clock.now(), -NO_DRIVER_TTL_SECONDS))
    .where('trips.riderId', 'is not', null)
    .execute();
  for (const { subjectId } of expiredItems) {
    await inTransaction(context, (tx) => resolveAttention(tx, 'no_driver', subjectId));
  }
}
