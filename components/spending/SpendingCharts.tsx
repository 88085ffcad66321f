import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLedgerWords } from '@/components/ledger/useLedgerWords';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { formatMonth } from '@/lib/format/dates';
import type { LedgerFilter } from '@/shared/money/find';
import type { Spending } from '@/shared/money/spending';

import { CategoryChart } from './CategoryChart';
import { MonthChart } from './MonthChart';
import { PeopleChart } from './PeopleChart';

interface Props {
  spending: Spending;
  filter: LedgerFilter;
  onPickMonth(month: string | undefined): void;
}

export function SpendingCharts({ spending, filter, onPickMonth }: Props): ReactNode {
  const { t } = useTranslation(['ledger', 'common']);
  const { href } = useGroup();
  const words = useLedgerWords();
  const { month, category } = filter;

  function showExpenses(narrower: LedgerFilter): void {
    const chosen = Object.entries({ ...filter, ...narrower }).filter(([, value]) => value);
    router.navigate(href('expenses/search', Object.fromEntries(chosen)));
  }

  return (
    <>
      <Card>
        <View role="status" testID="spending-total">
          <Text variant="meta" color="muted">
            {t('pair', {
              first: t(category ? `common:categories.${category}` : 'spending.everything'),
              second: month ? formatMonth(month) : t('filters.month.any'),
            })}
          </Text>
          <Text variant="heading" figures>
            {words.money(spending.totalMinor)}
          </Text>
        </View>
        <MonthChart totals={spending.byMonth} chosen={month} onPick={onPickMonth} />
      </Card>
      {spending.byCategory.size > 0 && (
        <Section title={t('spending.byCategory')}>
          <CategoryChart
            totals={spending.byCategory}
            onPick={(picked) => showExpenses({ category: picked })}
          />
        </Section>
      )}
      {spending.byMember.size > 0 && (
        <Section title={t('spending.byPerson')}>
          <PeopleChart
            totals={spending.byMember}
            onPick={(memberId) => showExpenses({ memberId })}
          />
        </Section>
      )}
      <Text variant="meta" color="muted">
        {t('spending.hint')}
      </Text>
    </>
  );
}
