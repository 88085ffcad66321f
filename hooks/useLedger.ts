import { useGroup } from '@/context/GroupContext';
import type { RecordView, Shown } from '@/lib/sync/overlay';
import type { Member } from '@/shared/members';
import { type Balance, countBalances, type Transfer } from '@/shared/money/balances';
import { latestRunOf, suggestTransfers } from '@/shared/money/settle';
import { newestFirst } from '@/shared/money/timeline';

import { allLoaded, type Load } from './useLoad';
import { useRecords } from './useRecords';

export type ShownMoney = Shown<'expenses'> | Shown<'repayments'>;

export interface Ledger {
  expenses: Shown<'expenses'>[];
  repayments: Shown<'repayments'>[];
  /** In join order. */
  balances: Balance[];
  suggestions: Transfer[];
  balanceOf(memberId: string): number;
  /** Expenses and repayments, newest first. The same array until the ledger changes. */
  timeline(): ShownMoney[];
}

type ExpenseView = Pick<RecordView<'expenses'>, 'records' | 'lastRevision'>;

function workOut(
  members: Member[],
  { records: expenses, lastRevision }: ExpenseView,
  repayments: Shown<'repayments'>[],
): Ledger {
  const balances = countBalances(members, expenses, repayments);
  let timeline: ShownMoney[] | undefined;
  return {
    expenses,
    repayments,
    balances,
    suggestions: suggestTransfers(balances, latestRunOf(repayments, lastRevision)),
    balanceOf: (id) => balances.find(({ memberId }) => memberId === id)?.balanceMinor ?? 0,
    timeline: () => (timeline ??= newestFirst(expenses, repayments)),
  };
}

// Several screens stay mounted in the stack, and a save must not recount the ledger for each.
const latestLedgers = new WeakMap<Member[], Ledger>();

function sharedLedger(...[members, expenses, repayments]: Parameters<typeof workOut>): Ledger {
  let ledger = latestLedgers.get(members);
  if (ledger?.expenses !== expenses.records || ledger.repayments !== repayments) {
    ledger = workOut(members, expenses, repayments);
    latestLedgers.set(members, ledger);
  }
  return ledger;
}

/** The open group's money, worked out from the phone's copy, pending writes included. */
export function useLedger(): Ledger & { load: Load } {
  const { members } = useGroup();
  const expenses = useRecords('expenses');
  const repayments = useRecords('repayments');
  return {
    ...sharedLedger(members, expenses, repayments.records),
    load: allLoaded(expenses.load, repayments.load),
  };
}
