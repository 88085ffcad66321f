import { digitsOf } from './currencies';

export const RATE_DECIMALS = 12;

/** Units of the target currency for one unit of the source, as decimal text so it stays as typed. */
export const RATE_PATTERN = new RegExp(`^(?=.*[1-9])\\d{1,9}(\\.\\d{1,${RATE_DECIMALS}})?$`);

/** The rate as an exact fraction between whole units. */
export function rateFraction(rate: string): { numerator: bigint; denominator: bigint } {
  const [whole = '', decimals = ''] = rate.split('.');
  return { numerator: BigInt(whole + decimals), denominator: powerOfTen(decimals.length) };
}

export function powerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}

/** Converts exactly, then rounds half up. */
export function convertMinor(amountMinor: number, from: string, rate: string, to: string): number {
  const { numerator, denominator } = rateFraction(rate);
  const dividend = BigInt(amountMinor) * numerator * powerOfTen(digitsOf(to));
  const divisor = denominator * powerOfTen(digitsOf(from));
  return Number((2n * dividend + divisor) / (2n * divisor));
}
