import { randomInt } from 'node:crypto';

/** A cryptographically random code, which may start with zeros. */
export function generateDigits(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}
