import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyAmount, SEED } from '@/test/support/money-arbitraries';

import { readAmount, writeAmount } from './amount-text';
import { CURRENCIES, digitsOf } from './currencies';

test.each([
  ['EUR', ['12,50', '12.50', '12.5', ' €12,50 ', '12,50 EUR', '１２．５０', '١٢٫٥٠'], 1250],
  ['EUR', ['1,250.00', '1.250,00', '1 250,00', '1’250.00', '1,250', '1.250', '1250,-'], 125_000],
  ['EUR', ['.5', '€.50', '0.500'], 50],
  ['EUR', ['0.01'], 1],
  ['EUR', ['999,999.99'], 99_999_999],
  ['JOD', ['1.234', '1,234'], 1234],
  ['IDR', ['12.000.000', 'Rp 12.000.000,00'], 12_000_000],
  ['INR', ['Rs. 1,25,000.50'], 12_500_050],
  ['JPY', ['¥1,000', '1000円', '1000.00'], 1000],
  ['CAD', ['$5', 'CA$5', '5,00 $CA'], 500],
])('%s %j is %i minor units', (currency, texts, value) => {
  expect(texts.map((text) => readAmount(text, currency))).toEqual(texts.map(() => ({ value })));
});

test.each([
  ['EUR', '0.125', 'tooManyDecimals'],
  ['JPY', '12.5', 'tooManyDecimals'],
  ['IDR', '1500.000', 'tooManyDecimals'],
  ['EUR', '0', 'amountZero'],
  ['EUR', '-5', 'negative'],
  ['EUR', '€−5', 'negative'],
  ['EUR', '1e3', 'notANumber'],
  ['EUR', 'abc', 'notANumber'],
  ['EUR', '12 50', 'notANumber'],
  ['EUR', '1.2.3', 'notANumber'],
  ['EUR', '5k', 'notANumber'],
  ['EUR', '€', 'required'],
  ['EUR', '1000000', 'amountTooLarge'],
  ['EUR', '99999999999999999999', 'amountTooLarge'],
  ['EUR', '5 USD', 'otherCurrency'],
  ['USD', 'R$ 50', 'otherCurrency'],
  ['VND', '$5', 'otherCurrency'],
  ['PHP', '£5', 'otherCurrency'],
])('%s %j is refused as %s', (currency, text, problem) => {
  expect(readAmount(text, currency)).toEqual({ problem });
});

test('an amount reads back as it was written, in every currency', () => {
  const property = fc.property(anyAmount, fc.constantFrom(...CURRENCIES), (value, currency) => {
    expect(readAmount(writeAmount(value, currency), currency)).toEqual({ value });
  });
  fc.assert(property, { seed: SEED, numRuns: 2000 });
});

test('an amount copied from an app in another language reads as the same amount', () => {
  const locales = 'en-US en-IN de-DE de-CH fr-FR es-ES pt-BR sv-SE ja-JP he-IL ar-EG fa-IR bn-BD';
  const property = fc.property(
    anyAmount,
    fc.constantFrom(...locales.split(' ')),
    fc.constantFrom('EUR', 'USD', 'JPY'),
    (value, locale, currency) => {
      const format = new Intl.NumberFormat(locale, { style: 'currency', currency });
      const text = format.format(value / 10 ** digitsOf(currency));
      expect(readAmount(text, currency), text).toEqual({ value });
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 2000 });
});
