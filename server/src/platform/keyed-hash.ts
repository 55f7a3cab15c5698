import { createHmac, timingSafeEqual } from 'node:crypto';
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

/** Compares in constant time, so that a client cannot find `expected` one character at a time. */
export function isSameHash(received: string, expected: string): boolean {
  const [receivedBytes, expectedBytes] = [Buffer.from(received), Buffer.from(expected)];
  return (
    receivedBytes.length === expectedBytes.length && timingSafeEqual(receivedBytes, expectedBytes)
  );
}
