import { digitsOf } from '@/shared/money/currencies';

const formatters = new Map<string, Intl.NumberFormat>();

/** An amount in the device's number format. The digits come from our table, never from `Intl`. */
export function formatMoney(amountMinor: number, currency: string): string {
  const digits = digitsOf(currency);
  const formatter =
    formatters.get(currency) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(currency, formatter);
  // Adding zero turns -0 into 0.
  return formatter.format(amountMinor / 10 ** digits + 0);
}
