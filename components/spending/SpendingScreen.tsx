import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupScreen } from '@/components/group/GroupScreen';
import { CategoryFilter, MonthFilter } from '@/components/ledger/FilterChips';
import { Segmented } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/LoadState';
import { ScreenBody } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { useGroup } from '@/context/GroupContext';
import { lazyHook } from '@/hooks/useLazy';
import { useRecords } from '@/hooks/useRecords';
import type { LedgerFilter } from '@/shared/money/find';
import { spendingOf } from '@/shared/money/spending';
import type { Expense } from '@/shared/records/kinds/expenses';

const useCharts = lazyHook(() => import('./SpendingCharts'));

function Report({ expenses }: { expenses: Expense[] }): ReactNode {
  const { t } = useTranslation('ledger');
  const { myId } = useGroup();
  const { part: charts, load, retry } = useCharts();
  const [filter, setFilter] = useState<LedgerFilter>({});
  const narrow = (change: LedgerFilter): void => setFilter({ ...filter, ...change });
  const spending = useMemo(() => spendingOf(expenses, filter), [expenses, filter]);
  return (
    <ScreenBody>
      <Column>
        <Segmented
          label={t('spending.whose')}
          hideLabel
          options={[
            { value: 'group', label: t('spending.group') },
            { value: 'mine', label: t('spending.mine') },
          ]}
          value={filter.memberId ? 'mine' : 'group'}
          onChange={(whose) => narrow({ memberId: whose === 'mine' ? myId : undefined })}
        />
        <Row wrap gap="small">
          <MonthFilter value={filter.month} onChange={(month) => narrow({ month })} />
          <CategoryFilter value={filter.category} onChange={(category) => narrow({ category })} />
        </Row>
      </Column>
      {charts ? (
        <charts.SpendingCharts
          spending={spending}
          filter={filter}
          onPickMonth={(month) => narrow({ month })}
        />
      ) : (
        <LoadState load={load} onRetry={retry} />
      )}
    </ScreenBody>
  );
}

function NothingSpent(): ReactNode {
  const { t } = useTranslation('ledger');
  const { href } = useGroup();
  return (
    <EmptyState
      icon="pie-chart-outline"
      title={t('spending.emptyTitle')}
      hint={t('spending.emptyHint')}
      action={{ label: t('empty.action'), onPress: () => router.navigate(href('expenses/edit')) }}
    />
  );
}

export function SpendingScreen(): ReactNode {
  const { t } = useTranslation('ledger');
  const { records, load } = useRecords('expenses');
  const content = records.length > 0 ? <Report expenses={records} /> : <NothingSpent />;
  return (
    <GroupScreen title={t('menu.spending')} parent="expenses">
      {load.status === 'ready' ? content : <LoadState load={load} />}
    </GroupScreen>
  );
}
