import { addSeconds } from '@resort-taxi/domain/time.ts';
import { sql } from 'kysely';
import type { Context } from './context.ts';
import { keyedHash } from './keyed-hash.ts';

export interface Quota {
  /** Stored as a hash, so it may hold a phone number or an address. */
  key: string;
  limit: number;
  windowSeconds: number;
}

/** Counts one use, across processes and restarts. False once the window's limit is spent. */
export async function takeQuota(
  context: Context,
  { key, limit, windowSeconds }: Quota,
): Promise<boolean> {
  const now = context.clock.now();
  const isOver = sql`quotas.resets_at <= ${now}`;
  const { used } = await context.db
    .insertInto('quotas')
    .values({
      key: keyedHash(context, 'quota', key),
      used: 1,
      resetsAt: addSeconds(now, windowSeconds),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        used: sql`case when ${isOver} then 1 else quotas.used + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else quotas.resets_at end`,
      }),
    )
    .returning('used')
    .executeTakeFirstOrThrow();
  return used <= limit;
}

export async function pruneQuotas({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('quotas').where('resetsAt', '<=', clock.now()).execute();
}
