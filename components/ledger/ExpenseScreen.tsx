import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LinkedDocuments } from '@/components/documents/LinkedDocuments';
import { DetailScreen } from '@/components/group/DetailScreen';
import { GroupScreen } from '@/components/group/GroupScreen';
import { RecordHistory } from '@/components/history/RecordHistory';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LoadState } from '@/components/ui/LoadState';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Expense } from '@/shared/records/kinds/expenses';

import { ExpenseBreakdown } from './ExpenseBreakdown';
import { ExpenseSummary } from './ExpenseSummary';

function ExpenseActions({ expense: { id, deleted, updatedBy } }: { expense: Expense }): ReactNode {
  const { t } = useTranslation(['ledger', 'common']);
  const { href, nameOrYou } = useGroup();
  const writer = useRecordWriter('expenses');
  if (deleted) {
    return (
      <Notice
        tone="error"
        icon="trash-outline"
        message={t('detail.deletedBy', { name: nameOrYou(updatedBy) })}
        action={{ label: t('history.restore'), onPress: () => void writer.restore(id) }}
      />
    );
  }
  return (
    <Row wrap>
      <Button
        label={t('common:actions.edit')}
        icon="create-outline"
        compact
        onPress={() => router.navigate(href('expenses/edit', { id }))}
        style={styles.action}
      />
      <Button
        label={t('detail.duplicate')}
        icon="copy-outline"
        look="tinted"
        tone="muted"
        compact
        onPress={() => router.navigate(href('expenses/edit', { copyOf: id }))}
        style={styles.action}
      />
    </Row>
  );
}

export function ExpenseScreen(): ReactNode {
  const { t } = useTranslation('ledger');
  const { id } = useLocalSearchParams<{ id: string }>();
  const writer = useRecordWriter('expenses');
  const { byId, load } = useRecords('expenses');
  const expense = byId.get(id);
  if (!expense) {
    return (
      <GroupScreen title={t('kinds.expense')} parent="expenses">
        <LoadState load={load} />
      </GroupScreen>
    );
  }

  const { title, kind, note, deleted } = expense;
  const remove = (): Promise<boolean> => writer.removeWithUndo([id], t(`detail.deleted.${kind}`));

  return (
    <DetailScreen
      title={title}
      kindName={t(`kinds.${kind}`)}
      parent="expenses"
      onDelete={deleted ? undefined : remove}
    >
      <Column>
        <ExpenseSummary expense={expense} />
        <ExpenseActions expense={expense} />
      </Column>
      <ExpenseBreakdown expense={expense} />
      {note ? (
        <Section title={t('fields.note')}>
          <Card>
            <Text selectable>{note}</Text>
          </Card>
        </Section>
      ) : null}
      {!deleted && <LinkedDocuments expenseId={id} />}
      <RecordHistory record={expense} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: 120 },
});
