import { configRoute } from '@resort-taxi/domain/contract/config.ts';
import type { Feature } from '../platform/feature.ts';
import { readConfig } from './read-config.ts';
import { migrations } from './tables.ts';

export const config: Feature = {
  migrations,
  wire({ context, serve }) {
    serve(configRoute, () => readConfig(context));
  },
};
