import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupScreen } from '@/components/group/GroupScreen';
import { LedgerList } from '@/components/ledger/LedgerList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useLedger } from '@/hooks/useLedger';
import { shareText } from '@/lib/device/share-text';
import { effectOn, type Transfer } from '@/shared/money/balances';
import { newestFirst } from '@/shared/money/timeline';

import { settleSummary } from './settle-summary';
import { SuggestionCard } from './SuggestionCard';

const CARDS_ON_A_SCREEN = 6;

function Suggestions({ title, transfers }: { title: string; transfers: Transfer[] }): ReactNode {
  // A large group's other cards follow once the screen has appeared.
  const count = useDeferredValue(Infinity, CARDS_ON_A_SCREEN);
  if (transfers.length === 0) return null;
  return (
    <Section title={title}>
      {transfers.slice(0, count).map((transfer) => (
        <SuggestionCard key={transfer.fromId + transfer.toId} {...transfer} />
      ))}
    </Section>
  );
}

function Plan({ transfers }: { transfers: Transfer[] }): ReactNode {
  const { t } = useTranslation('ledger');
  const { myId } = useGroup();
  if (transfers.length === 0) {
    return (
      <EmptyState icon="checkmark-done" title={t('settle.doneTitle')} hint={t('settle.doneHint')} />
    );
  }
  const mine = transfers.filter((transfer) => effectOn(myId, transfer) !== 0);
  const others = transfers.filter((transfer) => !mine.includes(transfer));
  return (
    <>
      <Text color="muted">{t('settle.hint', { count: transfers.length })}</Text>
      <Suggestions title={t('settle.mine')} transfers={mine} />
      <Suggestions title={t('settle.others')} transfers={others} />
    </>
  );
}

export function SettleScreen(): ReactNode {
  const { t } = useTranslation('ledger');
  const group = useGroup();
  const { suggestions, repayments, load } = useLedger();
  const recorded = useMemo(() => newestFirst([], repayments), [repayments]);
  return (
    <GroupScreen
      title={t('settle.title')}
      parent="expenses"
      add={{
        label: t('settle.add'),
        onPress: () => router.navigate(group.href('expenses/edit-repayment')),
      }}
      actions={
        load.status === 'ready' &&
        suggestions.length > 0 && (
          <IconButton
            icon="share-outline"
            label={t('settle.share')}
            onPress={() => void shareText(settleSummary(suggestions, group))}
          />
        )
      }
    >
      <LedgerList
        load={load}
        entries={recorded}
        header={
          <Column gap="section">
            <Plan transfers={suggestions} />
            {recorded.length > 0 && <Section title={t('settle.recorded')} />}
          </Column>
        }
      />
    </GroupScreen>
  );
}
