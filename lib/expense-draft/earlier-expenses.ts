import { RATE_DECIMALS } from '@/shared/money/convert';
import { digitsOf } from '@/shared/money/currencies';
import { descending } from '@/shared/order';
import type { Category, Expense, ForeignAmount } from '@/shared/records/kinds/expenses';
import { fold } from '@/shared/search';

export interface KnownTitle {
  title: string;
  category: Category;
  folded: string;
}

const MOST_SUGGESTIONS = 4;
const IMPLIED_RATE_DIGITS = 6;

function latestFirst(a: Expense, b: Expense): number {
  return descending(a.date, b.date) || descending(a.revision, b.revision);
}

/** Each title once, the most used first, with the spelling and category of its latest use. */
export function knownTitles(expenses: readonly Expense[]): KnownTitle[] {
  const uses = new Map<string, { latest: Expense; count: number }>();
  for (const expense of expenses) {
    const folded = fold(expense.title);
    const { latest = expense, count = 0 } = uses.get(folded) ?? {};
    uses.set(folded, {
      latest: latestFirst(expense, latest) < 0 ? expense : latest,
      count: count + 1,
    });
  }
  return [...uses]
    .sort(([, a], [, b]) => b.count - a.count || latestFirst(a.latest, b.latest))
    .map(([folded, { latest }]) => ({ folded, title: latest.title, category: latest.category }));
}

/** The title that was typed out in full, if it is known, and those with a word that begins so. */
export function matchTitles(
  known: readonly KnownTitle[],
  typed: string,
): { same?: KnownTitle; suggestions: KnownTitle[] } {
  const start = fold(typed.trim());
  if (start === '') return { suggestions: [] };
  const laterWord = ` ${start}`;
  const matches = known.filter(
    ({ folded }) => folded.startsWith(start) || folded.includes(laterWord),
  );
  const same = matches.find(({ folded }) => folded === start);
  return {
    same,
    suggestions: matches.filter((match) => match !== same).slice(0, MOST_SUGGESTIONS),
  };
}

function impliedRate(charged: Expense, paid: ForeignAmount): string {
  const [to = 0, from = 1] = [charged, paid].map(
    ({ amountMinor, currency }) => amountMinor / 10 ** digitsOf(currency),
  );
  const rate = to / from;
  const decimals = IMPLIED_RATE_DIGITS - Math.ceil(Math.log10(rate));
  return rate.toFixed(Math.min(Math.max(decimals, 1), RATE_DECIMALS)).replace(/\.?0+$/, '');
}

/**
 * The latest rate of each foreign currency, the latest used first. Where a card's charge was typed
 * in place of a rate, it is the rate that the charge works out to.
 */
export function lastRates(expenses: readonly Expense[]): Map<string, string> {
  const rates = new Map<string, string>();
  for (const expense of expenses.filter(({ foreign }) => foreign).sort(latestFirst)) {
    const { foreign } = expense;
    if (foreign && !rates.has(foreign.currency))
      rates.set(foreign.currency, foreign.rate ?? impliedRate(expense, foreign));
  }
  return rates;
}
