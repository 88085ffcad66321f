import type { Expense } from '../records/kinds/expenses';

export interface Balance {
  memberId: string;
  /** Positive when the group owes this member. */
  balanceMinor: number;
}

export interface Transfer {
  fromId: string;
  toId: string;
  amountMinor: number;
}

export type LedgerEntry = (Pick<Expense, 'kind' | 'payers' | 'shares'> | Transfer) & {
  deleted?: boolean;
};

/** Balances by member id. */
export type Tally = Map<string, number>;

/** Adds what an expense, refund or repayment does to each balance, or with -1 takes it back. */
export function post(tally: Tally, entry: LedgerEntry, direction: 1 | -1 = 1): Tally {
  if (entry.deleted) return tally;
  const move = (memberId: string, amountMinor: number): void => {
    tally.set(memberId, (tally.get(memberId) ?? 0) + direction * amountMinor);
  };
  if ('fromId' in entry) {
    move(entry.fromId, entry.amountMinor);
    move(entry.toId, -entry.amountMinor);
  } else {
    const sign = entry.kind === 'refund' ? -1 : 1;
    for (const payer of entry.payers) move(payer.memberId, sign * payer.paidMinor);
    for (const share of entry.shares) move(share.memberId, -sign * share.owedMinor);
  }
  return tally;
}

export function effectOn(memberId: string, entry: LedgerEntry): number {
  return post(new Map(), entry).get(memberId) ?? 0;
}

/** Every member's balance, in the order given, counted from the whole ledger. */
export function countBalances(
  members: readonly { id: string }[],
  ...ledgers: readonly (readonly LedgerEntry[])[]
): Balance[] {
  const tally: Tally = new Map();
  for (const ledger of ledgers) for (const entry of ledger) post(tally, entry);
  return members.map(({ id }) => ({ memberId: id, balanceMinor: tally.get(id) ?? 0 }));
}
