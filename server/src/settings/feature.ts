import { settingsRoutes } from '@resort-taxi/domain/contract/settings.ts';
import type { Feature } from '../platform/feature.ts';
import { listTariffChanges } from './tariff-changes.ts';
import { updateSettings } from './update-settings.ts';

/** Writes what `config` reads. It is separate because it depends on accounts and audit. */
export const settings: Feature = {
  wire({ context, serve }) {
    serve(settingsRoutes.update, ({ caller, body }) => updateSettings(context, caller, body));
    serve(settingsRoutes.listTariffChanges, ({ query }) => listTariffChanges(context, query));
  },
};
