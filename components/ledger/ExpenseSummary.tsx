import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/hooks/useRecords';
import { formatDay } from '@/lib/format/dates';
import type { Shown } from '@/lib/sync/overlay';
import { scheduleIdOf } from '@/shared/records/kinds/schedules';

import { CategoryDisc } from './CategoryDisc';
import { MyPart } from './MyPart';
import { useLedgerWords } from './useLedgerWords';

export function ExpenseSummary({ expense }: { expense: Shown<'expenses'> }): ReactNode {
  const { t } = useTranslation(['ledger', 'common']);
  const words = useLedgerWords();
  const { category, foreign, deleted } = expense;
  const isInSeries = useRecords('schedules').byId.has(scheduleIdOf(expense));
  return (
    <Card>
      <Row style={styles.top}>
        <CategoryDisc category={category} size={52} />
        <Column fill gap="hair">
          <Text variant="heading" figures style={deleted && styles.struck}>
            {words.money(expense.amountMinor)}
          </Text>
          {foreign && <Text variant="meta">{words.foreign(foreign)}</Text>}
          <Text variant="meta" color="muted">
            {t('pair', {
              first: t(`common:categories.${category}`),
              second: formatDay(expense.date),
            })}
          </Text>
          {!deleted && (
            <Row wrap gap="tight" style={styles.myPart}>
              <MyPart expense={expense} />
            </Row>
          )}
          <Row wrap gap="tight">
            {expense.kind === 'refund' && (
              <Badge label={t('kinds.refund')} tone="secondary" icon="arrow-undo-outline" />
            )}
            {isInSeries && <Badge label={t('detail.repeats')} icon="repeat" />}
            {expense.pending && <PendingBadge />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  struck: { textDecorationLine: 'line-through' },
  myPart: { alignItems: 'baseline' },
});
