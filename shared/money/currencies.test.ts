import { expect, test } from 'vitest';

import { CURRENCIES, digitsOf } from './currencies';

const codesWith = (digits) => CURRENCIES.filter((code) => digitsOf(code) === digits).join(' ');

// Moving a code would change what every stored amount in that currency is worth.
test('no currency’s digits ever change', () => {
  expect(codesWith(0)).toBe(
    'AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KHR KMF KPW KRW LAK LBP MGA MMK MNT ' +
      'PKR PYG RWF SOS SYP TZS UGX UYI UZS VND VUV XAF XOF XPF YER',
  );
  expect(codesWith(3)).toBe('BHD JOD KWD LYD OMR TND');
  expect(codesWith(4)).toBe('CLF UYW');
  expect(codesWith(2).split(' ')).toHaveLength(121);
  expect(CURRENCIES).toHaveLength(166);
});
