import type { Language } from '@resort-taxi/domain/language.ts';
import { formatDollars } from '@resort-taxi/domain/money.ts';

/** Formats `hundredths` as a field's editable text, with the decimal separator of `language`. */
export function formatAmountInput(hundredths: number, language: Language): string {
  return formatDollars(hundredths).replace('.', language === 'fr' ? ',' : '.');
}
