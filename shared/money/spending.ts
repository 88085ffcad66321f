import type { Category, Expense } from '../records/kinds/expenses';
import type { LedgerFilter } from './find';
import { monthOf } from './timeline';

export interface Spending {
  totalMinor: number;
  /** Every month, whichever is chosen, so that the chosen one can be compared with the rest. */
  byMonth: Map<string, number>;
  byCategory: Map<Category, number>;
  /** Everyone's share, whoever is chosen. */
  byMember: Map<string, number>;
}

function add<Key>(totals: Map<Key, number>, key: Key, amountMinor: number): void {
  if (amountMinor !== 0) totals.set(key, (totals.get(key) ?? 0) + amountMinor);
}

function signOf({ kind }: Expense): 1 | -1 {
  return kind === 'refund' ? -1 : 1;
}

/** What an expense cost the group, or one member. A refund is below zero. */
export function spentOn(expense: Expense, memberId?: string): number {
  const amountMinor = memberId
    ? expense.shares.find((share) => share.memberId === memberId)?.owedMinor
    : expense.amountMinor;
  return amountMinor ? signOf(expense) * amountMinor : 0;
}

/** What the group spent, or with `memberId` that member's share. Repayments are not spending. */
export function spendingOf(
  expenses: readonly Expense[],
  { memberId, category, month }: LedgerFilter = {},
): Spending {
  const spending: Spending = {
    totalMinor: 0,
    byMonth: new Map(),
    byCategory: new Map(),
    byMember: new Map(),
  };
  for (const expense of expenses) {
    if (category && expense.category !== category) continue;
    const amountMinor = spentOn(expense, memberId);
    add(spending.byMonth, monthOf(expense), amountMinor);
    if (month && monthOf(expense) !== month) continue;
    spending.totalMinor += amountMinor;
    add(spending.byCategory, expense.category, amountMinor);
    for (const share of expense.shares)
      add(spending.byMember, share.memberId, signOf(expense) * share.owedMinor);
  }
  return spending;
}
