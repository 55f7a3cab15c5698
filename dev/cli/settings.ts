import { z } from 'zod';
import { SetupError } from '../setup-error.ts';

const INVALID_PORT = 'must be a port number, from 0 to 65535';
const portSchema = z.coerce
  .number(INVALID_PORT)
  .int(INVALID_PORT)
  .min(0, INVALID_PORT)
  .max(65_535, INVALID_PORT);
const flagSchema = z.stringbool('must be 0 or 1');

const environmentSchema = z.object({
  PORT: portSchema.default(3000),
  APP_PORT: portSchema.default(8081),
  DEMO: flagSchema.default(true),
  LAN: flagSchema.default(false),
  MAP_STYLE_URL: z.url('must be the URL of a MapLibre style').optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('warn'),
});
export type DevSettings = z.infer<typeof environmentSchema>;

export function readSettings(): DevSettings {
  const nonEmptyEntries = Object.entries(process.env).filter(([, value]) => value?.trim());
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; '),
  );
}
