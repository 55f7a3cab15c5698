/** Card networks reject smaller charges. */
export const MIN_CHARGE_CENTS = 50;

const TIP_LIMIT_FLOOR_CENTS = 2000;

/** The limit stops a typing error such as 500 for 5.00. */
export function getMaxTipCents(receiptTotalCents: number): number {
  return Math.max(receiptTotalCents, TIP_LIMIT_FLOOR_CENTS);
}

interface TaxedAmount {
  totalCents: number;
  taxCents: number;
}

/**
 * Returns the tax included in a credit of `creditCents`. It is prorated on the cumulative credit, so
 * partial credits that add up to the receipt's total reverse exactly the receipt's tax.
 */
export function calculateCreditTax(
  receipt: TaxedAmount,
  previousCredits: TaxedAmount,
  creditCents: number,
): number {
  const cumulativeCents = previousCredits.totalCents + creditCents;
  const cumulativeTaxCents = Math.round((receipt.taxCents * cumulativeCents) / receipt.totalCents);
  return cumulativeTaxCents - previousCredits.taxCents;
}
