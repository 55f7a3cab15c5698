import type { Company } from '@resort-taxi/domain/contract/config.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import type { FareLine } from '@resort-taxi/domain/receipt-wording.ts';

/** The content of a receipt or credit note, from which its PDF and its e-mail are both made. */
export interface BillingDocument {
  language: Language;
  /** Such as "Receipt 12". */
  title: string;
  /** Goes into an HTTP header, so it must be ASCII and must not contain user input. */
  filename: string;
  company: Pick<Company, 'name' | 'gstNumber'>;
  details: { label: string; value: string }[];
  lines: FareLine[];
  totalLabel: string;
  totalCents: number;
  notes: string[];
}

/** Removes line breaks and direction overrides, so user input cannot imitate a document's lines. */
export function toSingleLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');
}
