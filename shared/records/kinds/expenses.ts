import { z } from 'zod';

import { Refusal } from '../../errors';
import { day, noteText, optional, title } from '../../fields';
import { addIssue } from '../../issues';
import { convertMinor, RATE_PATTERN } from '../../money/convert';
import {
  amountMinor,
  checkWeights,
  currencyCode,
  expectNoDifference,
  payerList,
  shareList,
} from '../../money/fields';
import { type OwedShare, SPLIT_MODES, splitAmount, sum, sumOfValues } from '../../money/split';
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

export function checkCostAddsUp(cost: Cost, context: z.RefinementCtx): void {
  const { foreign } = cost;
  const paid = sum(cost.payers.map(({ paidMinor }) => paidMinor));
  expectNoDifference(context, 'payers', 'payersSum', cost.amountMinor - paid);
  checkWeights(cost, context);
  if (cost.splitMode === 'exact') {
    const total = (foreign?.exactShares ? foreign : cost).amountMinor;
    expectNoDifference(context, 'shares', 'exactSum', total - sumOfValues(cost.shares));
  }
  if (foreign?.currency === cost.currency) addIssue(context, 'foreign.currency', 'sameCurrency');
  if (foreign?.rate) {
    const converted = convertMinor(
      foreign.amountMinor,
      foreign.currency,
      foreign.rate,
      cost.currency,
    );
    expectNoDifference(context, 'amountMinor', 'rateMismatch', converted - cost.amountMinor);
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
