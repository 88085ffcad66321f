import { expect, test } from 'vitest';

import { convertMinor } from './convert';

test.each([
  [480_500, 'IDR', '0.000056', 'EUR', 2691],
  [1000, 'EUR', '161.25', 'JPY', 1613],
  [1234, 'JOD', '1.3', 'EUR', 160],
  // In floating point, 100 × 1.005 falls just short of the half.
  [100, 'USD', '1.005', 'EUR', 101],
  [99_999_999, 'USD', '0.999999999999', 'EUR', 99_999_999],
])('%i of %s at %s into %s is %i', (amountMinor, from, rate, to, expected) => {
  expect(convertMinor(amountMinor, from, rate, to)).toBe(expected);
});
