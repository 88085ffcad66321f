import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { balanceTone } from '@/components/money/BalanceWords';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { formatMoney } from '@/lib/format/money';
import { effectOn } from '@/shared/money/balances';
import { partsIn } from '@/shared/money/statement';
import type { Expense } from '@/shared/records/kinds/expenses';

/** What an expense means for me: a few words, then the amount. */
export function MyPart({ expense }: { expense: Expense }): ReactNode {
  const { t } = useTranslation('ledger');
  const { group, myId } = useGroup();
  const effectMinor = effectOn(myId, expense);
  const tone = balanceTone(effectMinor);
  if (tone === 'muted') {
    return (
      <Text variant="caption" color={tone}>
        {t(partsIn(expense, myId) ? 'myPart.even' : 'myPart.none')}
      </Text>
    );
  }
  return (
    <>
      <Text variant="caption" color={tone}>
        {t(`myPart.${expense.kind}.${tone}`)}
      </Text>
      <Text variant="strong" color={tone} figures>
        {formatMoney(Math.abs(effectMinor), group.currency)}
      </Text>
    </>
  );
}
