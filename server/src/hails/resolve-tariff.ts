import { isDeepStrictEqual } from 'node:util';
import type { HailRequest } from '@resort-taxi/domain/contract/hails.ts';
import type { Tariff } from '@resort-taxi/domain/fare.ts';
import { readConfig } from '../config/read-config.ts';
import type { Context } from '../platform/context.ts';

/**
 * A phone without a connection meters with the last tariff that it received. That tariff is billed
 * if the company used it during the driver's latest shift; otherwise the one in effect at the tap.
 */
export async function resolveTariff(
  context: Context,
  driverId: string,
  { tariff: phoneTariff, at }: HailRequest,
): Promise<Tariff> {
  const { db, clock } = context;
  const { fareConfig: currentTariff } = await readConfig(context);
  if (isDeepStrictEqual(phoneTariff, currentTariff)) return currentTariff;

  const shiftStart = db
    .selectFrom('shifts')
    .select(({ fn }) => fn.max('startedAt').as('startedAt'))
    .where('driverId', '=', driverId);
  const changes = await db
    .selectFrom('configVersions')
    .select(['previousTariff', 'changedAt'])
    .where('previousTariff', 'is not', null)
    .where('changedAt', '>=', shiftStart)
    .orderBy('id')
    .execute();
  const tappedAt = at ? new Date(at) : clock.now();
  const change =
    changes.find(({ previousTariff }) => isDeepStrictEqual(previousTariff, phoneTariff)) ??
    changes.find(({ changedAt }) => changedAt > tappedAt);
  return change?.previousTariff ?? currentTariff;
}
