import { type DecimalProblem, plainText, type Reading, readScaled, writeScaled } from '../decimal';
import { LIMITS } from '../limits';
import { digitsOf, isCurrency } from './currencies';

export type AmountProblem = DecimalProblem | 'amountZero' | 'amountTooLarge' | 'otherCurrency';

/** The signs that people paste with an amount, and the currencies that each can stand for. */
const CURRENCIES_OF_SIGN: [sign: RegExp, currencies: RegExp][] = [
  [/^(€|euros?)$/, /EUR/],
  [/^(us\$|\$us)$/, /USD/],
  [/^(au?\$|\$au)$/, /AUD/],
  [/^(ca\$|\$ca)$/, /CAD/],
  [/^c\$$/, /CAD|NIO/],
  [/^hk\$$/, /HKD/],
  [/^mx\$$/, /MXN/],
  [/^nt\$$/, /TWD/],
  [/^nz\$$/, /NZD/],
  [/^r\$$/, /BRL/],
  [/^rd\$$/, /DOP/],
  [/^s\$$/, /SGD/],
  // Most codes that end in D are dollars. Dinars, dirhams, the dalasi and the dong are not.
  [/^\$$/, /^(?!AE|AM|BH|DZ|GM|IQ|JO|KW|LY|MA|MK|RS|TN|VN)..D|ARS|CLP|COP|CUP|DOP|MXN|UYU/],
  [/^£$/, /GBP|EGP|FKP|GIP|SHP|SSP|SYP/],
  [/^e£$/, /EGP/],
  [/^((jp|cn)?¥|円|元)$/, /JPY|CNY|TWD|HKD/],
  [/^(₩|원)$/, /K[RP]W/],
  [/^(₹|rs\.?)$/, /INR|PKR|LKR|NPR|MUR|SCR/],
  [/^kr\.?$/, /DKK|ISK|NOK|SEK/],
  [/^s?fr\.?$/, /F$/],
  [/^rp\.?$/, /IDR/],
  [/^rm$/, /MYR/],
  [/^r$/, /ZAR/],
  [/^zł$/, /PLN/],
  [/^kč$/, /CZK/],
  [/^ft$/, /HUF/],
  [/^lei$/, /RON|MDL/],
  [/^(₺|tl)$/, /TRY/],
  [/^[₫đ]$/, /VND/],
  [/^฿$/, /THB/],
  [/^₪$/, /ILS/],
  [/^₱$/, /PHP/],
  [/^₦$/, /NGN/],
  [/^₴$/, /UAH/],
  [/^₽$/, /RUB/],
];

const SIGN_AT_AN_END = /^[a-złčđ$£¥฿円元원\u20a0-\u20c0]+|[a-złčđ$£¥฿円元원\u20a0-\u20c0]+\.?$/;
// The dot in `Rs. 50` belongs to the sign, where the one in `€.50` belongs to the number.
const DOTTED_SIGN = /^(rs|kr|s?fr|rp)\./;

/** Reads a typed or pasted amount into minor units. It never rounds or cuts. */
export function readAmount(
  typed: string,
  currency: string,
  { allowZero = false } = {},
): Reading<number, AmountProblem> {
  const text = plainText(typed).toLowerCase();
  const sign = (DOTTED_SIGN.exec(text) ?? SIGN_AT_AN_END.exec(text))?.[0] ?? '';
  if (sign && sign.toUpperCase() !== currency) {
    const meanings = CURRENCIES_OF_SIGN.find(([pattern]) => pattern.test(sign))?.[1];
    if (!meanings)
      return { problem: isCurrency(sign.toUpperCase()) ? 'otherCurrency' : 'notANumber' };
    if (!meanings.test(currency)) return { problem: 'otherCurrency' };
  }

  // `12,-` is how much of Europe writes a round amount.
  const reading = readScaled(
    text.replace(sign, '').replace(/[.,][-–]\s*$/, ''),
    digitsOf(currency),
  );
  if (reading.problem) return reading;
  if (reading.value === 0 && !allowZero) return { problem: 'amountZero' };
  return reading.value > LIMITS.amountMinor ? { problem: 'amountTooLarge' } : reading;
}

/** An amount as plain text for a field or a file, such as `1250.00`. */
export function writeAmount(amountMinor: number, currency: string): string {
  return writeScaled(amountMinor, digitsOf(currency));
}
