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
