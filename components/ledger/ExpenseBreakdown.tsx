import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Expense } from '@/shared/records/kinds/expenses';

import { PersonLine } from './PersonLine';
import { shareBasis } from './share-basis';
import { useLedgerWords } from './useLedgerWords';

interface PartProps {
  memberId: string;
  amountMinor: number;
  basis?: string;
}

function Part({ memberId, amountMinor, basis }: PartProps): ReactNode {
  const words = useLedgerWords();
  return (
    <PersonLine memberId={memberId}>
      {basis ? (
        <Text variant="caption" color="muted" figures>
          {basis}
        </Text>
      ) : null}
      <Text variant="strong" figures>
        {words.money(amountMinor)}
      </Text>
    </PersonLine>
  );
}

/** Who paid, and who owes what. */
export function ExpenseBreakdown({ expense }: { expense: Expense }): ReactNode {
  const { t } = useTranslation('ledger');
  return (
    <>
      <Section title={t(`detail.payers.${expense.kind}`)}>
        <Card>
          {expense.payers.map(({ memberId, paidMinor }) => (
            <Part key={memberId} memberId={memberId} amountMinor={paidMinor} />
          ))}
        </Card>
      </Section>
      <Section title={t(`detail.split.${expense.splitMode}`)}>
        <Card testID="expense-shares">
          {expense.shares.map((share) => (
            <Part
              key={share.memberId}
              memberId={share.memberId}
              amountMinor={share.owedMinor}
              basis={shareBasis(expense, share)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
