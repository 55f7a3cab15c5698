import { createHmac } from 'node:crypto';
import type { Context } from './context.ts';

/** A digest that cannot be guessed or reversed without the server's secret. */
export function keyedHash(
  { settings }: Context,
  purpose: string,
  ...parts: (string | number)[]
): string {
  return createHmac('sha256', settings.secret)
    .update(JSON.stringify([purpose, ...parts]))
    .digest('base64url');
}
