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
      <Row>
        <CategoryDisc category={category} size={36} />
        <Column fill>
          <Text variant="label" color="muted">
            {t('pair', {
              first: t(`common:categories.${category}`),
              second: formatDay(expense.date),
            })}
          </Text>
        </Column>
      </Row>
      <Column gap="hair">
        <Text variant="heading" figures style={deleted && styles.struck}>
          {words.money(expense.amountMinor)}
        </Text>
        {foreign && <Text variant="meta">{words.foreign(foreign)}</Text>}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  myPart: { alignItems: 'baseline' },
});
