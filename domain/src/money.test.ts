import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decimalsOf, parseMoney } from './money';

describe('reading a typed amount', () => {
  it.each([
    ['12,5', 'EUR', 1250],
    ['19.99', 'USD', 1999],
    ['1.15', 'USD', 115],
    ['275', 'JPY', 275],
    ['275.00', 'JPY', 275],
    ['1,000', 'JPY', 1000],
    ['２７５', 'JPY', 275],
    ['500', 'HUF', 500],
    ['1.250', 'KWD', 1250],
    [' $5 ', 'USD', 500],
    ['5 €', 'EUR', 500],
    [',5', 'EUR', 50],
    ['5.', 'USD', 500],
    ['1,234.50', 'USD', 123450],
    ['1.234,50', 'EUR', 123450],
    ['1 234', 'EUR', 123400],
    ['1,00,000', 'INR', 10000000],
  ])('reads %j in %s as %i minor units', (typed, currency, minorUnits) => {
    expect(parseMoney(typed, currency)).toBe(minorUnits);
  });

  it.each([
    ['275.5', 'JPY', 'amountTooPrecise'],
    ['0.125', 'USD', 'amountTooPrecise'],
    ['1,250', 'USD', 'amountAmbiguous'],
    ['1.000', 'EUR', 'amountAmbiguous'],
  ])('refuses %j in %s as %s', (typed, currency, problem) => {
    expect(parseMoney(typed, currency)).toBe(problem);
  });

  it.each(['', '.', '0', '0,00', '-3', '1e3', '5 off', '1.2.3', '12 5', '9'.repeat(13)])(
    'refuses %j',
    (typed) => expect(parseMoney(typed, 'USD')).toBe('amountInvalid'),
  );

  it('reads back any amount as any region writes it', () => {
    const regions = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'ja-JP');
    const currencies = fc.constantFrom('USD', 'JPY', 'KWD');
    fc.assert(
      fc.property(fc.integer({ min: 1 }), regions, currencies, (minorUnits, region, currency) => {
        const minimumFractionDigits = decimalsOf(currency);
        const amount = minorUnits / 10 ** minimumFractionDigits;
        const written = amount.toLocaleString(region, { minimumFractionDigits });
        expect(parseMoney(written, currency)).toBe(minorUnits);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
