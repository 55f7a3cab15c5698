import { defaultConfig, paymentMethods, type Config } from '@resort-taxi/domain/contract/config.ts';
import type { Context } from '../platform/context.ts';

/** The bundled defaults under the company's overrides, limited to what its providers can do. */
export async function readConfig({ db, settings, providers }: Context): Promise<Config> {
  const newest = await db
    .selectFrom('configVersions')
    .select('overrides')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    ...defaultConfig,
    company: settings.company,
    ...newest?.overrides,
    paymentMethods: providers.payments
      ? (newest?.overrides.paymentMethods ?? [...paymentMethods])
      : ['driver'],
    canText: providers.sms !== undefined,
    canMaskCalls: providers.calls !== undefined,
    cardFormKey: providers.payments?.cardFormKey ?? null,
  };
}
