import { defaultConfig, paymentMethods, type Config } from '@resort-taxi/domain/contract/config.ts';
import type { Context, Scope } from '../platform/context.ts';
import type { ConfigOverrides } from './tables.ts';

export async function readOverrides({ db }: Scope): Promise<ConfigOverrides> {
  const newest = await db
    .selectFrom('configVersions')
    .select('overrides')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return newest?.overrides ?? {};
}

/** The bundled defaults under the company's `overrides`, limited to what its providers can do. */
export function applyOverrides(
  { settings, providers }: Context,
  overrides: ConfigOverrides,
): Config {
  return {
    ...defaultConfig,
    company: settings.company,
    ...overrides,
    paymentMethods: providers.payments
      ? (overrides.paymentMethods ?? [...paymentMethods])
      : ['driver'],
    canTakeCards: providers.payments !== undefined,
    canText: providers.sms !== undefined,
    canMaskCalls: providers.calls !== undefined,
    cardFormKey: providers.payments?.cardFormKey ?? null,
  };
}

export async function readConfig(context: Context): Promise<Config> {
  return applyOverrides(context, await readOverrides(context));
}
