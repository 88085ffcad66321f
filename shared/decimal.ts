export type DecimalProblem = 'required' | 'negative' | 'notANumber' | 'tooManyDecimals';

export type Reading<Value, Problem> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

// Where zero sits in Arabic, Persian, Devanagari, Bengali and Thai digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function plainDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code < start + 10);
  return zero === undefined ? character : String(code - zero);
}

/** Rewrites digits and marks as ASCII, with a space for each mark that can only group. */
export function plainText(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[^ -~]/g, plainDigit)
    .replace(/\u066b/g, '.')
    .trim()
    .replace(/[\s'’\u066c]+/g, ' ');
}

// Thousands, or Indian lakhs and crores, with one mark throughout.
const GROUPED = /^(?:[1-9]\d{0,2}([ .,])(?:\d{3}\1)*|[1-9]\d?([ ,])(?:\d{2}\2)+)\d{3}$/;

/** Whether a lone mark before three last digits could group thousands as well as begin decimals. */
export function readsTwoWays(typed: string): boolean {
  return /^\D*[1-9]\d*[.,]\d{3}[^\d.,]*$/.test(plainText(typed));
}

/**
 * Reads a number as people anywhere type it, and returns it as plain text such as `1250.5`.
 * `1,250` is a thousand and more only where a third decimal cannot be meant.
 */
export function readDecimal(typed: string, maxDecimals: number): Reading<string, DecimalProblem> {
  const text = plainText(typed);
  if (text === '') return { problem: 'required' };
  if (/^[-−–]/.test(text)) return { problem: 'negative' };
  if (!/^[\d .,]+$/.test(text) || !/\d/.test(text)) return { problem: 'notANumber' };

  const couldBeDecimals = maxDecimals >= 3 && /^\d+[.,]\d+$/.test(text);
  if (GROUPED.test(text) && !couldBeDecimals) return { value: text.replace(/\D/g, '') };

  const [, whole = text, mark = '.', decimals = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const wholeIsSound = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark));
  if (!wholeIsSound) return { problem: 'notANumber' };
  // Spare zeros are dropped, but not from `1500.000`, which may be a million and a half.
  const couldBeThousands = maxDecimals < 3 && readsTwoWays(text);
  if (couldBeThousands || /[1-9]/.test(decimals.slice(maxDecimals)))
    return { problem: 'tooManyDecimals' };
  const kept = decimals.slice(0, maxDecimals);
  return { value: (whole.replace(/\D/g, '') || '0') + (kept && `.${kept}`) };
}

/** Like `readDecimal`, as a whole count of the last decimal place: `12,5` at 2 is 1250. */
export function readScaled(typed: string, decimals: number): Reading<number, DecimalProblem> {
  const { value, problem } = readDecimal(typed, decimals);
  if (problem) return { problem };
  const [whole = '', fraction = ''] = value.split('.');
  return { value: Number(whole + fraction.padEnd(decimals, '0')) };
}

/** The reverse of `readScaled`: 1250 at 2 is `12.50`. */
export function writeScaled(count: number, decimals: number): string {
  const digits = String(Math.abs(count)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  return `${count < 0 ? '-' : ''}${digits.slice(0, point)}${decimals ? '.' : ''}${digits.slice(point)}`;
}
