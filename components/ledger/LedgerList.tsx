import { type ComponentProps, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import type { ShownMoney } from '@/hooks/useLedger';
import { formatMoney } from '@/lib/format/money';
import type { Shown } from '@/lib/sync/overlay';
import { partsIn } from '@/shared/money/statement';
import { isRepayment } from '@/shared/money/timeline';

import { MonthList } from './MonthList';
import { MyPart } from './MyPart';
import { RecordCard } from './RecordCard';
import { useLedgerWords } from './useLedgerWords';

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

const LedgerRow = memo(function LedgerRow({ record }: { record: ShownMoney }): ReactNode {
  return isRepayment(record) ? (
    <RepaymentRow repayment={record} />
  ) : (
    <ExpenseRow expense={record} />
  );
});

type Props = Omit<ComponentProps<typeof MonthList<ShownMoney>>, 'renderEntry' | 'typeOf'>;

/** Expenses and repayments, under their months. */
export function LedgerList(props: Props): ReactNode {
  return (
    <MonthList
      {...props}
      typeOf={(record) => (isRepayment(record) ? 'repayment' : 'expense')}
      renderEntry={(record) => <LedgerRow record={record} />}
    />
  );
}
