import type { Fix } from '@resort-taxi/domain/fix.ts';
import { advanceMarker, emptyMarker } from '@resort-taxi/domain/meter/marker.ts';
import { addSeconds, DAY } from '@resort-taxi/domain/time.ts';
import type { Selectable } from 'kysely';
import type { Scope } from '../platform/context.ts';
import type { Tables } from '../platform/tables.ts';

const KEPT_SECONDS = 90 * DAY;
/** Enough of a run-up for the marker to tell good fixes from bad. */
const FIXES_TO_JUDGE_BY = 30;

function toFix({ driverId, at, ...reading }: Selectable<Tables['fixes']>): Fix {
  return { ...reading, at: at.getTime() };
}

/** In the order they were taken, both ends included. */
export async function fixesBetween(
  { db }: Scope,
  driverId: string,
  from: Date,
  to: Date,
): Promise<Fix[]> {
  const rows = await db
    .selectFrom('fixes')
    .selectAll()
    .where('driverId', '=', driverId)
    .where('at', '>=', from)
    .where('at', '<=', to)
    .orderBy('at')
    .execute();
  return rows.map(toFix);
}

/** Where the cab was believed to be at a moment, whatever has been uploaded since. */
export async function lastGoodFix(
  { db }: Scope,
  driverId: string,
  moment: Date,
): Promise<Fix | null> {
  const rows = await db
    .selectFrom('fixes')
    .selectAll()
    .where('driverId', '=', driverId)
    .where('at', '<=', moment)
    .orderBy('at', 'desc')
    .limit(FIXES_TO_JUDGE_BY)
    .execute();
  return rows.map(toFix).reduceRight(advanceMarker, emptyMarker).fix;
}

export async function pruneFixes({ db, clock }: Scope): Promise<void> {
  await db.deleteFrom('fixes').where('at', '<', addSeconds(clock.now(), -KEPT_SECONDS)).execute();
}
