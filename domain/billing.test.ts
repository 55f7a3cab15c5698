import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateCreditTax } from './billing.ts';

test('a 5.00 credit on a 20.48 receipt includes 0.24 of tax', () => {
  const receipt = { totalCents: 2048, taxCents: 98 };
  expect(calculateCreditTax(receipt, { totalCents: 0, taxCents: 0 }, 500)).toBe(24);
});

test('partial credits that add up to the total reverse exactly the tax', () => {
  const partialCredits = fc.array(fc.integer({ min: 1, max: 5000 }), { minLength: 1 });
  fc.assert(
    fc.property(partialCredits, (amounts) => {
      const totalCents = amounts.reduce((sum, amount) => sum + amount, 0);
      const receipt = { totalCents, taxCents: Math.round(totalCents / 21) };
      const credited = { totalCents: 0, taxCents: 0 };
      for (const amount of amounts) {
        credited.taxCents += calculateCreditTax(receipt, credited, amount);
        credited.totalCents += amount;
      }
      expect(credited).toEqual(receipt);
    }),
    { seed: 7 },
  );
});
