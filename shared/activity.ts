import type { Expense } from './records/kinds/expenses';
import type { Repayment } from './records/kinds/repayments';

interface Entry<Topic, Action, Snapshot> {
  revision: number;
  topic: Topic;
  action: Action;
  /** The record, or for `members` the seat. */
  subjectId: string;
  actorId: string;
  at: string;
  before: Snapshot | null;
  after: Snapshot | null;
}

export type MoneyAction = 'created' | 'updated' | 'deleted' | 'restored';

/** One line of a group's history. It holds member ids and no names, so it outlives accounts. */
export type ActivityEntry =
  | Entry<'expenses', MoneyAction, Expense>
  | Entry<'repayments', MoneyAction, Repayment>
  | Entry<'members', 'claimed' | 'released', never>;

export const ACTIVITY_PAGE_SIZE = 40;

/** An unbroken stretch of history, newest first. */
export interface ActivityPage {
  items: ActivityEntry[];
  /** Whether there are older entries. The last item's revision is the next `before`. */
  more: boolean;
}

/** Adds a fetched page to what is held, and never leaves a gap. The newest page has no `before`. */
export function joinPages(
  held: ActivityPage | null,
  page: ActivityPage,
  before?: number,
): ActivityPage {
  if (!held) return page;
  if (before !== undefined) {
    const follows = held.items.at(-1)?.revision === before;
    return follows ? { items: [...held.items, ...page.items], more: page.more } : held;
  }
  const newestHeld = held.items[0]?.revision ?? 0;
  const fresh = page.items.filter(({ revision }) => revision > newestHeld);
  const meets = page.items.length === 0 || fresh.length < page.items.length;
  return meets ? { items: [...fresh, ...held.items], more: held.more } : page;
}
