import { descending } from '../order';
import type { Expense } from '../records/kinds/expenses';
import type { Repayment } from '../records/kinds/repayments';

export type MoneyRecord = Expense | Repayment;

export function isRepayment<Entry extends MoneyRecord>(
  record: Entry,
): record is Extract<Entry, Repayment> {
  return 'fromId' in record;
}

/** The `YYYY-MM` that a record is dated in. */
export function monthOf({ date }: { date: string }): string {
  return date.slice(0, 7);
}

/** The whole ledger by date, and within a day by when each record was added. */
export function newestFirst<Spent extends Expense, Repaid extends Repayment>(
  expenses: readonly Spent[],
  repayments: readonly Repaid[],
): (Spent | Repaid)[] {
  // Sorting the days, and each day by itself, takes far fewer comparisons than one long sort.
  const days = new Map<string, (Spent | Repaid)[]>();
  for (const record of [...expenses, ...repayments]) {
    const day = days.get(record.date);
    if (day) day.push(record);
    else days.set(record.date, [record]);
  }
  return [...days]
    .sort((a, b) => descending(a[0], b[0]))
    .flatMap(([, records]) => records.sort((a, b) => b.createdRevision - a.createdRevision));
}
