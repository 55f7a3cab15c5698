import { defaultTariff } from '@resort-taxi/domain/fare.ts';
import { expect, test } from 'vitest';
import { parseKilometres, toTypedTariff, typedTariffSchema } from './typed-values.ts';

const parseTariff = (edits) =>
  typedTariffSchema.safeParse({ ...toTypedTariff(defaultTariff, 'en'), ...edits }).data;

test.each(['en', 'fr'])('an unedited form in %s gives the same tariff', (language) => {
  expect(typedTariffSchema.parse(toTypedTariff(defaultTariff, language))).toEqual(defaultTariff);
});

test.each(['2.5', '2,50', '$2.50', ' 2,50 $ '])('%j is 250 cents', (perKmCents) => {
  expect(parseTariff({ perKmCents }).perKmCents).toBe(250);
});

test.each(['', '-2', '2.505', '1,250', 'two', '501'])('the rate %j is rejected', (perKmCents) => {
  expect(parseTariff({ perKmCents })).toBeUndefined();
});

test.each(['7.5', '7,5 %', '7.50%'])('a tax of %j is 750 basis points', (taxBasisPoints) => {
  expect(parseTariff({ taxBasisPoints }).taxBasisPoints).toBe(750);
});

test.each(['12.5', '12,5', '12.5 km'])('%j is 12.5 km', (input) => {
  expect(parseKilometres(input)).toBe(12.5);
});
