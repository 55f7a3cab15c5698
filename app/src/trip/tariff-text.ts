import type { Tariff } from '@resort-taxi/domain/fare.ts';
import type { Format } from '@resort-taxi/domain/format.ts';
import { catalogue } from '@resort-taxi/domain/language.ts';

export type TariffField = keyof Tariff;

export const tariffFields: TariffField[] = [
  'baseCents',
  'perKmCents',
  'perMinuteCents',
  'minimumCents',
  'cancelFeeCents',
  'taxBasisPoints',
];

export const tariffText = catalogue<Record<TariffField, string>>({
  en: {
    baseCents: 'Base fare',
    perKmCents: 'Per kilometre',
    perMinuteCents: 'Per minute',
    minimumCents: 'Minimum fare',
    cancelFeeCents: 'Late cancel fee',
    taxBasisPoints: 'GST',
  },
  fr: {
    baseCents: 'Tarif de base',
    perKmCents: 'Par kilomètre',
    perMinuteCents: 'Par minute',
    minimumCents: 'Tarif minimum',
    cancelFeeCents: 'Annulation tardive',
    taxBasisPoints: 'TPS',
  },
});

export function formatRate(format: Format, field: TariffField, value: number): string {
  return field === 'taxBasisPoints' ? format.percent(value / 10_000) : format.money(value);
}
