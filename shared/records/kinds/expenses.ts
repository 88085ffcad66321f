import { z } from 'zod';

import { Refusal } from '../../errors';
import { day, noteText, optional, title } from '../../fields';
import { addIssue } from '../../issues';
import { convertMinor, RATE_PATTERN } from '../../money/convert';
import { amountMinor, currencyCode, payerList, shareList } from '../../money/fields';
import {
  type OwedShare,
  SPLIT_MODES,
  splitAmount,
  sum,
  WHOLE_IN_BASIS_POINTS,
} from '../../money/split';
import type { KindRules, Stored } from '../rules';

export const CATEGORIES = ['rent', 'groceries', 'dining', 'travel', 'utilities', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const EXPENSE_KINDS = ['expense', 'refund'] as const;

const foreignAmount = z.object({
  currency: currencyCode,
  amountMinor,
  /** Null when the user gave what their card was charged instead. */
  rate: optional(z.string().regex(RATE_PATTERN, { abort: true })),
  /** Whether an exact split's values are in this currency. */
  exactShares: z.boolean().default(false),
});
export type ForeignAmount = z.output<typeof foreignAmount>;

/** What an expense and a repeating expense have in common. */
export const costFields = z.object({
  kind: z.enum(EXPENSE_KINDS).default('expense'),
  title,
  amountMinor,
  currency: currencyCode,
  category: z.enum(CATEGORIES).default('other'),
  splitMode: z.enum(SPLIT_MODES),
  payers: payerList,
  shares: shareList,
  foreign: optional(foreignAmount),
  note: optional(noteText),
});
export type Cost = z.output<typeof costFields>;

/** Sum issues carry `difference`: what is left to assign, or below zero, what is over. */
export function checkCostAddsUp(cost: Cost, context: z.RefinementCtx): void {
  const expectSum = (path: string, code: string, difference: number): void => {
    if (difference !== 0) addIssue(context, path, code, { difference });
  };
  const { foreign } = cost;
  const assigned = sum(cost.shares.map(({ value }) => value));

  expectSum('payers', 'payersSum', cost.amountMinor - sum(cost.payers.map((p) => p.paidMinor)));
  if (cost.splitMode === 'exact') {
    expectSum('shares', 'exactSum', (foreign?.exactShares ? foreign : cost).amountMinor - assigned);
  }
  if (cost.splitMode === 'percent')
    expectSum('shares', 'percentSum', WHOLE_IN_BASIS_POINTS - assigned);
  if (cost.splitMode === 'shares' && assigned === 0) addIssue(context, 'shares', 'noShares');
  if (foreign?.currency === cost.currency) addIssue(context, 'foreign.currency', 'sameCurrency');
  if (foreign?.rate) {
    const converted = convertMinor(
      foreign.amountMinor,
      foreign.currency,
      foreign.rate,
      cost.currency,
    );
    expectSum('amountMinor', 'rateMismatch', converted - cost.amountMinor);
  }
}

export function peopleInCost(cost: Pick<Cost, 'payers' | 'shares'>): string[] {
  return [...cost.payers, ...cost.shares].map(({ memberId }) => memberId);
}

export function checkCurrency(
  record: { currency: string; deleted: boolean },
  group: { currency: string },
): void {
  if (!record.deleted && record.currency !== group.currency) {
    throw new Refusal('currency_changed', { currency: group.currency });
  }
}

export const expenseSchema = costFields.extend({ date: day }).superRefine(checkCostAddsUp);

interface Derived {
  shares: OwedShare[];
  /** The repeating expense that posted this one. Only the server sets it. */
  scheduleId: string | null;
}

export type Expense = Stored<typeof expenseSchema, Derived>;

export const expenses: KindRules<typeof expenseSchema, Derived> = {
  event: 'expense',
  schema: expenseSchema,
  memberIds: peopleInCost,
  derive: (fields, { members, previous }) => ({
    shares: splitAmount(fields, members),
    scheduleId: previous?.scheduleId ?? null,
  }),
  check: checkCurrency,
};
