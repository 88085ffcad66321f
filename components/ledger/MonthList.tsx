import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { List, type ListProps } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { formatMonth } from '@/lib/format/dates';
import { monthOf } from '@/shared/money/timeline';

interface Dated {
  id: string;
  date: string;
}

interface MonthHeading {
  id: string;
  month: string;
}

function underMonths<Entry extends Dated>(entries: readonly Entry[]): (Entry | MonthHeading)[] {
  const rows: (Entry | MonthHeading)[] = [];
  let month: string | undefined;
  for (const entry of entries) {
    if (!month || !entry.date.startsWith(month)) {
      month = monthOf(entry);
      rows.push({ id: month, month });
    }
    rows.push(entry);
  }
  return rows;
}

interface Props<Entry> extends Pick<ListProps<Entry>, 'load' | 'empty' | 'header'> {
  /** Already in order of date. */
  entries: readonly Entry[];
  renderEntry(entry: Entry): ReactElement;
  /** Rows of one type are recycled for each other. */
  typeOf?(entry: Entry): string;
  /** What chose the entries. When it changes, the list returns to its top. */
  filter?: object;
}

export function MonthList<Entry extends Dated>({
  entries,
  renderEntry,
  typeOf = () => 'entry',
  filter,
  ...list
}: Props<Entry>): ReactNode {
  const rows = useMemo(() => underMonths(entries), [entries]);
  const scroller = useRef<FlashListRef<Entry | MonthHeading>>(null);
  useEffect(() => {
    if (filter) scroller.current?.scrollToTop();
  }, [filter]);
  return (
    <List
      {...list}
      ref={scroller}
      items={rows}
      typeOf={(row) => ('month' in row ? 'month' : typeOf(row))}
      renderItem={(row) =>
        'month' in row ? (
          <Text role="heading" variant="label" color="muted" style={styles.month}>
            {formatMonth(row.month)}
          </Text>
        ) : (
          renderEntry(row)
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: SPACE.tight },
});
