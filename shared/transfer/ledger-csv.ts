import Papa from 'papaparse';

import { LIMITS } from '../limits';
import { isActive, type Member } from '../members';
import { writeAmount } from '../money/amount-text';
import { post, type Tally } from '../money/balances';
import { ascending } from '../order';
import type { Category, Expense } from '../records/kinds/expenses';
import type { Repayment } from '../records/kinds/repayments';
import { guardFormula } from './formula-guard';
import { leaverHeading } from './leaver-heading';

interface Ledger {
  currency: string;
  /** Every seat in join order. */
  members: readonly Member[];
  expenses: readonly Expense[];
  repayments: readonly Repayment[];
  /** The day on the total row. */
  day: string;
}

// The labels are part of the format, which is Splitwise's, so they are not translated.
const HEADER = ['Date', 'Description', 'Category', 'Cost', 'Currency'];
const CATEGORY_LABELS: Record<Category, string> = {
  rent: 'Rent',
  groceries: 'Groceries',
  dining: 'Dining out',
  travel: 'Travel',
  utilities: 'Utilities',
  other: 'General',
};

/** A heading for each person. Those who share a name are numbered. */
function headings(people: readonly Member[]): Map<string, string> {
  const taken = new Set<string>();
  // Where they would not all fit in a group, an import must know who has left.
  const marksLeavers = people.length > LIMITS.peoplePerGroup;
  return new Map(
    people.map((person) => {
      const name = person.displayName || 'Member';
      let heading = name;
      for (let number = 2; taken.has(heading); number++) heading = `${name} (${number})`;
      taken.add(heading);
      return [person.id, marksLeavers && !isActive(person) ? leaverHeading(heading) : heading];
    }),
  );
}

/** The ledger with a column per person, holding what they paid minus what they owe. */
export function ledgerCsv({ currency, members, expenses, repayments, day }: Ledger): string {
  const entries = [...expenses, ...repayments].sort(
    (a, b) => ascending(a.date, b.date) || a.createdRevision - b.createdRevision,
  );
  const totals = entries.reduce<Tally>((tally, entry) => post(tally, entry), new Map());
  const people = members.filter((member) => isActive(member) || totals.has(member.id));
  const names = headings(people);
  const amountsIn = (tally: Tally): string[] =>
    people.map(({ id }) => writeAmount(tally.get(id) ?? 0, currency));

  function describe(entry: Expense | Repayment): [title: string, category: string, cost: number] {
    const { amountMinor } = entry;
    if ('fromId' in entry)
      return [`${names.get(entry.fromId)} paid ${names.get(entry.toId)}`, 'Payment', amountMinor];
    const cost = entry.kind === 'refund' ? -amountMinor : amountMinor;
    return [entry.title, CATEGORY_LABELS[entry.category], cost];
  }

  const rows = entries.map((entry) => {
    const [title, category, cost] = describe(entry);
    const details = [entry.date, guardFormula(title), category, writeAmount(cost, currency)];
    return [...details, currency, ...amountsIn(post(new Map(), entry))];
  });
  const table = [
    [...HEADER, ...[...names.values()].map(guardFormula)],
    ...rows,
    [],
    [day, 'Total balance', '', '', currency, ...amountsIn(totals)],
  ];
  // Some spreadsheets also split at semicolons and tabs, which could start a formula mid-title.
  const text = Papa.unparse(table, { quotes: (cell: string) => /[;\t]/.test(cell) });
  // Excel needs the byte-order mark to read UTF-8.
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}
