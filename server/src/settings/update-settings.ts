import { isDeepStrictEqual } from 'node:util';
import { paymentMethods, type Config } from '@resort-taxi/domain/contract/config.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { roles } from '@resort-taxi/domain/contract/route.ts';
import { settingsRefusals, type SettingsChange } from '@resort-taxi/domain/contract/settings.ts';
import { parsePhone } from '../accounts/contact.ts';
import { recordAction } from '../audit/record-action.ts';
import { applyOverrides, readOverrides } from '../config/read-config.ts';
import type { ConfigOverrides } from '../config/tables.ts';
import type { Caller, Context } from '../platform/context.ts';
import { announce } from '../platform/live/messages.ts';
import { inTransaction, takeTurn } from '../platform/transaction.ts';

/** Applies the checks that the contract's schema cannot, and normalises the values. */
function validateOverrides({ providers }: Context, requested: ConfigOverrides): ConfigOverrides {
  const overrides = { ...requested };
  if (requested.company) {
    const phone = parsePhone(requested.company.phone);
    if (!phone) throw new Refusal(settingsRefusals.invalid_company_phone);
    overrides.company = { ...requested.company, phone };
  }
  if (requested.paymentMethods) {
    const enabled = new Set(requested.paymentMethods);
    if (enabled.has('card') && !providers.payments) {
      throw new Refusal(settingsRefusals.no_payment_provider);
    }
    overrides.paymentMethods = paymentMethods.filter((method) => enabled.has(method));
  }
  return overrides;
}

/** Appends a config version, unless the request changes nothing, as a repeat does. */
export async function updateSettings(
  context: Context,
  manager: Caller,
  { reason, ...requested }: SettingsChange,
): Promise<Config> {
  const changes = validateOverrides(context, requested);
  return inTransaction(context, async (tx) => {
    await takeTurn(tx, 'config');
    const previousOverrides = await readOverrides(tx);
    const overrides = { ...previousOverrides, ...changes };
    const previous = applyOverrides(context, previousOverrides);
    const next = applyOverrides(context, overrides);
    if (isDeepStrictEqual(previous, next)) return next;

    const isTariffChanged = !isDeepStrictEqual(previous.fareConfig, next.fareConfig);
    if (isTariffChanged && !reason) throw new Refusal(settingsRefusals.tariff_reason_required);
    await tx.db
      .insertInto('configVersions')
      .values({
        overrides: JSON.stringify(overrides),
        previousTariff: isTariffChanged ? JSON.stringify(previous.fareConfig) : null,
        reason,
        changedBy: manager.id,
        changedAt: tx.clock.now(),
      })
      .execute();
    const action = isTariffChanged ? 'change_tariff' : 'change_settings';
    await recordAction(tx, manager, { action, reason });
    announce(tx, 'config', ...roles.map((role) => ({ role })));
    return next;
  });
}
