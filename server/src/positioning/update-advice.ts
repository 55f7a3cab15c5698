import {
  ADVICE_INTERVAL_SECONDS,
  adviseStands,
} from '@resort-taxi/domain/dispatch/advise-stands.ts';
import { addSeconds } from '@resort-taxi/domain/time.ts';
import { readIdleCabs } from '../dispatch/working-cabs.ts';
import type { Context } from '../platform/context.ts';
import { inTransaction } from '../platform/transaction.ts';
import { readFleetAdvice, saveFleetAdvice, type AdviceByDriver } from './advice-store.ts';
import { readFleetSnapshot } from './fleet-snapshot.ts';

/** Returns true for one process in each `ADVICE_INTERVAL_SECONDS`. */
async function claimUpdate({ db, clock }: Context): Promise<boolean> {
  const now = clock.now();
  const { numUpdatedRows } = await db
    .updateTable('standAdviceSchedule')
    .set({ dueAt: addSeconds(now, ADVICE_INTERVAL_SECONDS) })
    .where('dueAt', '<=', now)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function computeAdvice(context: Context, previous: AdviceByDriver): Promise<AdviceByDriver> {
  const cabs = await readIdleCabs(context);
  if (cabs.length === 0) return new Map();
  const idle = cabs.map((cab) => ({ ...cab, advice: previous.get(cab.driverId) ?? null }));
  return adviseStands(await readFleetSnapshot(context, idle));
}

/** Takes neither the dispatch lock nor any trip's, so no offer waits for it. */
export async function updateStandAdvice(context: Context): Promise<void> {
  if (!(await claimUpdate(context))) return;
  const previous = await readFleetAdvice(context);
  const next = await computeAdvice(context, previous);
  await inTransaction(context, (tx) => saveFleetAdvice(tx, previous, next));
}
