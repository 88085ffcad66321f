import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolSection } from '@/components/group/ToolSection';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useLedger } from '@/hooks/useLedger';
import { effectOn } from '@/shared/money/balances';

import { BalanceHeadline } from './BalanceHeadline';
import { FigureLine } from './FigureLine';
import { useLedgerWords } from './useLedgerWords';

const MOST_PAYMENTS_SHOWN = 3;

export function BalanceSection(): ReactNode {
  const { t } = useTranslation('ledger');
  const { myId } = useGroup();
  const { expenses, repayments, suggestions, load } = useLedger();
  const words = useLedgerWords();
  const mine = suggestions.filter((transfer) => effectOn(myId, transfer) !== 0);
  return (
    <ToolSection
      tool="expenses"
      title={t('home.title')}
      seeAllLabel={t('home.seeAll')}
      load={load}
      isEmpty={expenses.length + repayments.length === 0}
      empty={{ title: t('empty.title'), subtitle: t('empty.action') }}
    >
      <Card>
        <BalanceHeadline />
        {mine.slice(0, MOST_PAYMENTS_SHOWN).map((transfer) => (
          <FigureLine
            key={transfer.fromId + transfer.toId}
            label={words.transfer(transfer, 'due')}
            figure={words.money(transfer.amountMinor)}
          />
        ))}
        {mine.length > MOST_PAYMENTS_SHOWN && (
          <Text variant="meta" color="muted">
            {t('andMore', { count: mine.length - MOST_PAYMENTS_SHOWN })}
          </Text>
        )}
      </Card>
    </ToolSection>
  );
}
