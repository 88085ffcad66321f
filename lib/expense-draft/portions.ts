import { type Reading, readScaled, writeScaled } from '@/shared/decimal';
import type { FieldIssue } from '@/shared/issues';
import { LIMITS } from '@/shared/limits';
import { readAmount, writeAmount } from '@/shared/money/amount-text';
import { type Share, splitAmount, sumOfValues, WHOLE_IN_BASIS_POINTS } from '@/shared/money/split';

/** What the number beside each person counts. */
export type Unit = 'percent' | 'shares' | { currency: string };

/** The text beside each person, by member id. */
export type Typed = Record<string, string>;

export type Problem = Omit<FieldIssue, 'path'>;

/** A total dealt out among people, as far as it is typed: who paid it, or who owes it. */
export interface Portions {
  unit: Unit;
  /** Someone left blank takes no part. */
  entries: Share[];
  blankIds: string[];
  /** What is still to assign, or below zero, what is over. Undefined while it can't be told. */
  left?: number;
  /** The first text that can't be read. */
  problem?: Problem;
}

const PERCENT_DECIMALS = 2;

function readPercent(text: string): Reading<number, Problem> {
  // Read with a third decimal, or 33.333 would pass for thirty-three thousand.
  const { value, problem } = readScaled(text.replace('%', ''), PERCENT_DECIMALS + 1);
  if (problem || value % 10 !== 0)
    return {
      problem: { code: problem ?? 'tooManyDecimals', params: { decimals: PERCENT_DECIMALS } },
    };
  return value / 10 > WHOLE_IN_BASIS_POINTS
    ? { problem: { code: 'tooLarge', params: { max: 100 } } }
    : { value: value / 10 };
}

function readShareCount(text: string): Reading<number, Problem> {
  const { value, problem } = readScaled(text, 0);
  if (problem) return { problem: { code: problem, params: { decimals: 0 } } };
  return value > LIMITS.amountMinor
    ? { problem: { code: 'tooLarge', params: { max: LIMITS.amountMinor } } }
    : { value };
}

export function readMoney(...input: Parameters<typeof readAmount>): Reading<number, Problem> {
  const { value, problem } = readAmount(...input);
  return problem ? { problem: { code: problem, params: { currency: input[1] } } } : { value };
}

function readPortion(text: string, unit: Unit): Reading<number, Problem> {
  if (unit === 'percent') return readPercent(text);
  if (unit === 'shares') return readShareCount(text);
  return readMoney(text, unit.currency, { allowZero: true });
}

export function writePortion(value: number, unit: Unit): string {
  if (unit === 'percent') return writeScaled(value, PERCENT_DECIMALS).replace(/\.00$|0$/, '');
  return unit === 'shares' ? String(value) : writeAmount(value, unit.currency);
}

export function writePortions(entries: readonly Share[], unit: Unit): Typed {
  return Object.fromEntries(
    entries.map(({ memberId, value }) => [memberId, writePortion(value, unit)]),
  );
}

/** Everyone has one share until they are given another number. */
export function textFor(memberId: string, typed: Typed, unit: Unit): string {
  return typed[memberId] ?? (unit === 'shares' ? '1' : '');
}

export function readPortions(
  memberIds: readonly string[],
  typed: Typed,
  unit: Unit,
  total?: number,
): Portions {
  const portions: Portions = { unit, entries: [], blankIds: [] };
  for (const memberId of memberIds) {
    const { value, problem } = readPortion(textFor(memberId, typed, unit), unit);
    if (!problem) portions.entries.push({ memberId, value });
    else if (problem.code === 'required') portions.blankIds.push(memberId);
    else portions.problem ??= { ...problem, params: { ...problem.params, memberId } };
  }
  if (total !== undefined && !portions.problem)
    portions.left = total - sumOfValues(portions.entries);
  return portions;
}

/** The texts that deal what is left equally among those still blank. */
export function shareTheRest(
  { unit, blankIds, left = 0 }: Portions,
  members: readonly { id: string }[],
): Typed {
  const shares = blankIds.map((memberId) => ({ memberId, value: 1 }));
  const dealt = splitAmount({ amountMinor: left, splitMode: 'equal', shares }, members);
  return writePortions(
    dealt.map(({ memberId, owedMinor }) => ({ memberId, value: owedMinor })),
    unit,
  );
}
