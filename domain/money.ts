export const CENTS_PER_DOLLAR = 100;

const DOLLAR_AMOUNT = /^\$?\s*(\d{0,6})(?:[.,](\d{0,2}))?\s*\$?$/;

/** Parses "12.5", "12,50" or "$12" to cents. Returns null for ambiguous input such as "1,250". */
export function parseDollars(input: string): number | null {
  const [, dollars = '', fraction = ''] = DOLLAR_AMOUNT.exec(input.trim()) ?? [];
  if (dollars === '' && fraction === '') return null;
  return Number(dollars) * CENTS_PER_DOLLAR + Number(fraction.padEnd(2, '0'));
}

/** Formats cents as a locale-independent decimal such as "-12.50". */
export function formatDollars(cents: number): string {
  return (cents / CENTS_PER_DOLLAR).toFixed(2);
}
