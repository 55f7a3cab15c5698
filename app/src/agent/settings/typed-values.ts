import { newTariffSchema } from '@resort-taxi/domain/contract/settings.ts';
import type { Tariff } from '@resort-taxi/domain/fare.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import { parseDollars } from '@resort-taxi/domain/money.ts';
import { z } from 'zod';
import { formatAmountInput } from '../parts/format-amount-input.ts';

export type TypedTariff = Record<keyof Tariff, string>;

/** Parses a number with up to two decimals and an optional `unitSuffix` to hundredths. */
function parseHundredths(input: string, unitSuffix: RegExp): number | null {
  return input.includes('$') ? null : parseDollars(input.trim().replace(unitSuffix, ''));
}

export function parseKilometres(input: string): number | null {
  const hundredths = parseHundredths(input, /km$/i);
  return hundredths === null ? null : hundredths / 100;
}

const typedAmount = z.string().transform(parseDollars);

export const typedTariffSchema = z
  .object({
    baseCents: typedAmount,
    perKmCents: typedAmount,
    perMinuteCents: typedAmount,
    minimumCents: typedAmount,
    cancelFeeCents: typedAmount,
    taxBasisPoints: z.string().transform((input) => parseHundredths(input, /%$/)),
  })
  .pipe(newTariffSchema);

export function toTypedTariff(tariff: Tariff, language: Language): TypedTariff {
  const formatValue = (hundredths: number): string => formatAmountInput(hundredths, language);
  return {
    baseCents: formatValue(tariff.baseCents),
    perKmCents: formatValue(tariff.perKmCents),
    perMinuteCents: formatValue(tariff.perMinuteCents),
    minimumCents: formatValue(tariff.minimumCents),
    cancelFeeCents: formatValue(tariff.cancelFeeCents),
    taxBasisPoints: formatValue(tariff.taxBasisPoints),
  };
}
