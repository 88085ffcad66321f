import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { LoadState } from '@/components/ui/LoadState';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useLedger } from '@/hooks/useLedger';
import { effectOn } from '@/shared/money/balances';

import { BalanceHeadline } from './BalanceHeadline';
import { FigureLine } from './FigureLine';
import { useLedgerWords } from './useLedgerWords';

const MOST_PAYMENTS_SHOWN = 3;

function MyBalanceCard(): ReactNode {
  const { t } = useTranslation('ledger');
  const { myId, href } = useGroup();
  const { expenses, repayments, suggestions, load } = useLedger();
  const words = useLedgerWords();
  if (load.status !== 'ready') return <LoadState load={load} />;

  if (expenses.length + repayments.length === 0) {
    return (
      <Card onPress={() => router.navigate(href('expenses/edit'))}>
        <Item
          leading={<IconDisc name="wallet-outline" />}
          title={t('empty.title')}
          subtitle={t('empty.action')}
        />
      </Card>
    );
  }

  const mine = suggestions.filter((transfer) => effectOn(myId, transfer) !== 0);
  return (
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
  );
}

export function BalanceSection(): ReactNode {
  const { t } = useTranslation(['ledger', 'common']);
  const { href } = useGroup();
  const seeAll = {
    label: t('common:actions.seeAll'),
    spokenLabel: t('home.seeAll'),
    onPress: () => router.navigate(href('expenses')),
  };
  return (
    <Section title={t('home.title')} action={seeAll}>
      <MyBalanceCard />
    </Section>
  );
}
