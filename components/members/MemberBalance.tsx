import type { ReactNode } from 'react';

import { BalanceWords } from '@/components/money/BalanceWords';
import { useGroup } from '@/context/GroupContext';
import type { Balance } from '@/shared/money/balances';

export function MemberBalance({ memberId, balanceMinor }: Balance): ReactNode {
  const { group, myId } = useGroup();
  return (
    <BalanceWords
      whose={memberId === myId ? 'mine' : 'theirs'}
      balanceMinor={balanceMinor}
      currency={group.currency}
    />
  );
}
