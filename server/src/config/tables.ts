import type { Config } from '@resort-taxi/domain/contract/config.ts';
import type { Tariff } from '@resort-taxi/domain/fare.ts';
import type { Generated } from 'kysely';
import type { Json, Migrations } from '../platform/tables.ts';

export type ConfigOverrides = Partial<
  Pick<Config, 'fareConfig' | 'matchRadiusKm' | 'paymentMethods' | 'company' | 'licensee'>
>;

declare module '../platform/tables.ts' {
  interface Tables {
    /** The newest row holds; the rest are its history. */
    configVersions: {
      id: Generated<number>;
      overrides: Json<ConfigOverrides>;
      /** Null unless this version changed the tariff. */
      previousTariff: Json<Tariff | null>;
      reason: string | null;
      changedBy: string | null;
      changedAt: Date;
    };
  }
}

export const migrations: Migrations = {
  '001-12-config': `
    create table config_versions (
      id bigint generated always as identity primary key,
      overrides jsonb not null,
      previous_tariff jsonb,
      reason text,
      changed_by uuid references users,
      changed_at timestamptz not null
    );
  `,
};
