import { useMemo } from 'react';

import { useGroup } from '@/context/GroupContext';
import type { Shown } from '@/lib/sync/overlay';
import { type Balance, countBalances, type Transfer } from '@/shared/money/balances';
import { latestRunOf, suggestTransfers } from '@/shared/money/settle';

import { allLoaded, type Load } from './useLoad';
import { useRecords } from './useRecords';

export interface Ledger {
  expenses: Shown<'expenses'>[];
  repayments: Shown<'repayments'>[];
  /** In join order. */
  balances: Balance[];
  suggestions: Transfer[];
  balanceOf(memberId: string): number;
}

/** The open group's money, worked out from the phone's copy, pending writes included. */
export function useLedger(): Ledger & { load: Load } {
  const { members } = useGroup();
  const { records: expenses, lastRevision, load: expensesLoad } = useRecords('expenses');
  const { records: repayments, load: repaymentsLoad } = useRecords('repayments');

  const ledger = useMemo((): Ledger => {
    const balances = countBalances(members, expenses, repayments);
    return {
      expenses,
      repayments,
      balances,
      suggestions: suggestTransfers(balances, latestRunOf(repayments, lastRevision)),
      balanceOf: (id) => balances.find(({ memberId }) => memberId === id)?.balanceMinor ?? 0,
    };
  }, [members, expenses, repayments, lastRevision]);

  return { ...ledger, load: allLoaded(expensesLoad, repaymentsLoad) };
}
