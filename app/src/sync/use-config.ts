import { configRoute, defaultConfig, type Config } from '@resort-taxi/domain/contract/config.ts';
import { useRead } from './use-read.ts';

export function useConfig(): Config {
  return useRead(configRoute, {}).data ?? defaultConfig;
}
