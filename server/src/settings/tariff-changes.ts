import type { Page } from '@resort-taxi/domain/contract/fields.ts';
import type { TariffChange } from '@resort-taxi/domain/contract/settings.ts';
import type { Tariff } from '@resort-taxi/domain/fare.ts';
import { sql, type NotNull } from 'kysely';
import type { Scope } from '../platform/context.ts';
import { numberInCursor, toPage } from '../platform/paging.ts';

export async function listTariffChanges(
  { db }: Scope,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<TariffChange>> {
  let query = db
    .selectFrom('configVersions')
    .innerJoin('users', 'users.id', 'configVersions.changedBy')
    .select([
      'configVersions.id',
      sql<Tariff>`overrides -> 'fareConfig'`.as('tariff'),
      'previousTariff',
      'reason',
      'users.name as changedByName',
      'changedAt',
    ])
    .where('previousTariff', 'is not', null)
    .$narrowType<{ previousTariff: NotNull; reason: NotNull }>()
    .orderBy('configVersions.id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('configVersions.id', '<', numberInCursor(cursor));

  const rows = await query.execute();
  const changes = rows.map((row) => ({ ...row, changedAt: row.changedAt.toISOString() }));
  return toPage(changes, limit, ({ id }) => id);
}
