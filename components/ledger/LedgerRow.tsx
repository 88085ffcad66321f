import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { balanceTone } from '@/components/money/BalanceWords';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import type { ShownMoney } from '@/hooks/useLedger';
import { formatMoney } from '@/lib/format/money';
import type { Shown } from '@/lib/sync/overlay';
import { effectOn } from '@/shared/money/balances';
import { partsIn } from '@/shared/money/statement';
import { isRepayment } from '@/shared/money/timeline';
import type { Expense } from '@/shared/records/kinds/expenses';

import { RecordCard } from './RecordCard';
import { useLedgerWords } from './useLedgerWords';

/** What an expense means for me: a few words, then the amount. */
export function MyPart({ expense }: { expense: Expense }): ReactNode {
  const { t } = useTranslation('ledger');
  const { myId } = useGroup();
  const words = useLedgerWords();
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
        {words.money(Math.abs(effectMinor))}
      </Text>
    </>
  );
}

function ExpenseRow({ expense }: { expense: Shown<'expenses'> }): ReactNode {
  const { t } = useTranslation('ledger');
  const { myId, nameOrYou } = useGroup();
  const words = useLedgerWords();
  const { kind, payers, foreign } = expense;

  const [first, second] = [...payers]
    .sort((a, b) => Number(b.memberId === myId) - Number(a.memberId === myId))
    .map(({ memberId }) => (memberId === myId ? nameOrYou(myId) : words.shortName(memberId)));
  const who = second
    ? t(payers.length === 2 ? 'row.two' : 'row.several', { first, second, more: payers.length - 1 })
    : first;
  const home = words.money(expense.amountMinor);
  const amount = foreign
    ? t('row.abroad', { foreign: formatMoney(foreign.amountMinor, foreign.currency), home })
    : home;

  return (
    <RecordCard record={expense} subtitle={t(`row.${kind}`, { who, amount })}>
      <MyPart expense={expense} />
    </RecordCard>
  );
}

function RepaymentRow({ repayment }: { repayment: Shown<'repayments'> }): ReactNode {
  const { t } = useTranslation('ledger');
  const { myId } = useGroup();
  const words = useLedgerWords();
  return (
    <RecordCard record={repayment} subtitle={t('kinds.repayment')}>
      <Text variant="strong" color={partsIn(repayment, myId) ? 'secondary' : 'muted'} figures>
        {words.money(repayment.amountMinor)}
      </Text>
    </RecordCard>
  );
}

export const LedgerRow = memo(function LedgerRow({ record }: { record: ShownMoney }): ReactNode {
  return isRepayment(record) ? (
    <RepaymentRow repayment={record} />
  ) : (
    <ExpenseRow expense={record} />
  );
});
