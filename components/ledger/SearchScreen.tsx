import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { GroupScreen } from '@/components/group/GroupScreen';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { type ShownMoney, useLedger } from '@/hooks/useLedger';
import { id } from '@/shared/fields';
import { findRecords, type LedgerFilter } from '@/shared/money/find';
import { spentOn } from '@/shared/money/spending';
import { sum } from '@/shared/money/split';
import { isRepayment } from '@/shared/money/timeline';
import { CATEGORIES } from '@/shared/records/kinds/expenses';

import { CategoryFilter, MonthFilter, PersonFilter } from './FilterChips';
import { LedgerList } from './LedgerList';
import { useLedgerWords } from './useLedgerWords';

const filterInLink = z
  .object({
    memberId: id,
    category: z.enum(CATEGORIES),
    month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  })
  .partial()
  .catch({});

function FoundTotals({ found }: { found: ShownMoney[] }): ReactNode {
  const { t } = useTranslation('ledger');
  const { myId } = useGroup();
  const words = useLedgerWords();
  const { totalMinor, mineMinor } = useMemo(() => {
    const spentBy = (memberId?: string): number =>
      sum(found.map((record) => (isRepayment(record) ? 0 : spentOn(record, memberId))));
    return { totalMinor: spentBy(), mineMinor: spentBy(myId) };
  }, [found, myId]);
  return (
    <Column role="status" gap="hair">
      <Text variant="strong">{t('search.found', { count: found.length })}</Text>
      <Text variant="meta" color="muted">
        {t('search.totals', { total: words.money(totalMinor), mine: words.money(mineMinor) })}
      </Text>
    </Column>
  );
}

const Filters = memo(function Filters({
  filter,
  onChange,
}: {
  filter: LedgerFilter;
  onChange(filter: LedgerFilter): void;
}): ReactNode {
  const narrow = (change: LedgerFilter): void => onChange({ ...filter, ...change });
  return (
    <Row wrap gap="small">
      <PersonFilter value={filter.memberId} onChange={(memberId) => narrow({ memberId })} />
      <CategoryFilter value={filter.category} onChange={(category) => narrow({ category })} />
      <MonthFilter value={filter.month} onChange={(month) => narrow({ month })} />
    </Row>
  );
});

interface ResultsProps {
  query: string;
  filter: LedgerFilter;
  onClear(): void;
}

const Results = memo(function Results({ query, filter, onClear }: ResultsProps): ReactNode {
  const { t } = useTranslation('ledger');
  const { nameOf } = useGroup();
  const { timeline, load } = useLedger();
  const asked = useMemo(() => ({ ...filter, query }), [filter, query]);
  const found = useMemo(() => findRecords(timeline(), asked, nameOf), [timeline, asked, nameOf]);
  return (
    <LedgerList
      load={load}
      entries={found}
      filter={asked}
      header={found.length > 0 ? <FoundTotals found={found} /> : null}
      empty={{
        icon: 'search-outline',
        title: t('search.emptyTitle'),
        hint: t('search.emptyHint'),
        action: { label: t('search.clear'), onPress: onClear },
      }}
    />
  );
});

function Search(): ReactNode {
  const { t } = useTranslation('ledger');
  const linked: LedgerFilter = filterInLink.parse(useLocalSearchParams());
  const [filter, setFilter] = useState(linked);
  const [query, setQuery] = useState('');
  // Typing stays ahead of the results.
  const appliedQuery = useDeferredValue(query.trim());
  const clear = useCallback(() => {
    setFilter({});
    setQuery('');
  }, []);

  return (
    <>
      <Column gap="small" style={styles.controls}>
        <SearchField
          label={t('search.field')}
          value={query}
          onChangeText={setQuery}
          autoFocus={Object.keys(linked).length === 0}
        />
        <Filters filter={filter} onChange={setFilter} />
      </Column>
      <Results query={appliedQuery} filter={filter} onClear={clear} />
    </>
  );
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation('ledger');
  return (
    <GroupScreen title={t('search.title')} parent="expenses">
      <Search />
    </GroupScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.small },
});
