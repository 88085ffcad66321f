import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { WithFigures } from '@/components/ui/WithFigures';
import { SPACE } from '@/constants/layout';
import { type OpenGroup, useGroup } from '@/context/GroupContext';
import type { ShownMoney } from '@/hooks/useLedger';
import { dateOf, formatDate } from '@/lib/format/dates';
import { isRepayment, type MoneyRecord } from '@/shared/money/timeline';

import { CategoryDisc } from './CategoryDisc';
import { useLedgerWords } from './useLedgerWords';

export function openRecord(record: MoneyRecord, href: OpenGroup['href']): void {
  const { id } = record;
  router.navigate(
    isRepayment(record) ? href('expenses/edit-repayment', { id }) : href(`expenses/${id}`),
  );
}

interface Props {
  record: ShownMoney;
  subtitle: string;
  /** The figures at the end of the row. */
  children: ReactNode;
}

const DISC_SIZE = 34;
const LEAST_TITLE_WIDTH = 96;

/** An expense or a repayment in a list, which opens when tapped. */
export function RecordCard({ record, subtitle, children }: Props): ReactNode {
  const { href } = useGroup();
  const words = useLedgerWords();
  return (
    <Card onPress={() => openRecord(record, href)} style={styles.card}>
      <View style={styles.day}>
        {isRepayment(record) ? (
          <IconDisc name="swap-horizontal" size={DISC_SIZE} />
        ) : (
          <CategoryDisc category={record.category} size={DISC_SIZE} />
        )}
        <Text variant="caption" color="muted">
          {formatDate(dateOf(record.date), 'shortDay')}
        </Text>
      </View>
      <WithFigures figures={children} leastWidth={LEAST_TITLE_WIDTH}>
        <Text variant="strong" numberOfLines={2}>
          {words.title(record)}
        </Text>
        <Text variant="meta" color="muted">
          {subtitle}
        </Text>
        {record.pending && <PendingBadge />}
      </WithFigures>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingVertical: 10,
    paddingStart: SPACE.small,
    paddingEnd: SPACE.between,
  },
  day: { minWidth: 46, alignItems: 'center', gap: SPACE.hair },
});
