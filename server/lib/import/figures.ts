import { readDecimal } from '@/shared/decimal';
import { digitsOf } from '@/shared/money/currencies';

/** A figure is an amount in a file, as a count of this decimal place of its own currency. */
export const FIGURE_DECIMALS = 4;

const LONGEST_FIGURE = 30;
const NEGATIVE = /^[-−–](.+)$|^(.+)[-−–]$|^\((.+)\)$/;
const PLAIN_DECIMALS = /([.,])\d{1,2}(?![\d.,])/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d*([.,])\d{3}$/;

/** Splitwise writes two decimals even in yen. */
function decimalsIn(currency: string): number {
  return Math.max(2, digitsOf(currency));
}

export function total(figures: readonly bigint[]): bigint {
  return figures.reduce((sum, figure) => sum + figure, 0n);
}

/** The decimal mark of a cell that leaves no doubt about it. */
export function decimalMarkIn(cell: string): string | undefined {
  return PLAIN_DECIMALS.exec(cell)?.[1];
}

/** `1.250` is read the way that the file's other amounts are written. */
function withoutDoubt(digits: string, decimalMark: string | undefined): string {
  const mark = THOUSANDS_OR_DECIMALS.exec(digits)?.[1];
  if (!mark || !decimalMark) return digits;
  return mark === decimalMark ? `${digits}0` : digits.replace(mark, ' ');
}

/** Reads an amount as Splitwise or a spreadsheet writes it. Null if it is none. */
export function readFigure(cell: string, currency: string, decimalMark?: string): bigint | null {
  if (cell.length > LONGEST_FIGURE) return null;
  const text = cell
    .normalize('NFKC')
    .replace(/\p{Sc}/u, '')
    .trim();
  const negated = NEGATIVE.exec(text)?.slice(1).find(Boolean);
  const digits = (negated ?? text.replace(/^\+/, '')).trim();
  const { value } = readDecimal(withoutDoubt(digits, decimalMark), decimalsIn(currency));
  if (value === undefined) return null;
  const [whole = '', fraction = ''] = value.split('.');
  const figure = BigInt(whole + fraction.padEnd(FIGURE_DECIMALS, '0'));
  return negated ? -figure : figure;
}

export function writeFigure(figure: bigint, currency: string): string {
  if (figure < 0n) return `-${writeFigure(-figure, currency)}`;
  const digits = String(figure).padStart(FIGURE_DECIMALS + 1, '0');
  const point = digits.length - FIGURE_DECIMALS;
  return `${digits.slice(0, point)}.${digits.slice(point, point + decimalsIn(currency))}`;
}
