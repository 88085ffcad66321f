import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useAction } from '@/hooks/useAction';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { formatQuantity } from '@/lib/shopping/item-draft';
import type { Shown } from '@/lib/sync/overlay';

import { ItemRow } from './ItemRow';

interface Props {
  items: Shown<'shopping'>[];
  expanded: boolean;
  onToggle(): void;
}

const ROWS_AT_A_TIME = 30;
// The note travels in the editor's address.
const MOST_ITEMS_IN_NOTE = 60;

function describeItem(item: Shown<'shopping'>): string {
  return item.quantity === 1 && !item.unit ? item.name : `${item.name} (${formatQuantity(item)})`;
}

export function CheckedItems({ items, expanded, onToggle }: Props): ReactNode {
  const { t } = useTranslation(['shopping', 'common']);
  const { group, href } = useGroup();
  const writer = useRecordWriter('shopping');
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);

  // By id, so whatever someone checks before this reaches the server stays on the list.
  const clear = useAction(() =>
    writer.removeWithUndo(
      items.map(({ id }) => id),
      t('cleared', { count: items.length }),
    ),
  );

  function addAsExpense(): void {
    const names = items.slice(0, MOST_ITEMS_IN_NOTE).map(describeItem).reverse();
    if (items.length > names.length)
      names.push(t('moreItems', { total: items.length - names.length }));
    router.navigate(
      href('expenses/edit', {
        title: t('common:categories.groceries'),
        category: 'groceries',
        note: names.join(', '),
      }),
    );
  }

  return (
    <Column>
      <Row spread wrap gap="tight">
        <Touchable label={null} aria-expanded={expanded} onPress={onToggle} style={styles.toggle}>
          <Text variant="strong">{t('checkedCount', { total: items.length })}</Text>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </Touchable>
        <Button
          label={t('clearChecked')}
          look="plain"
          compact
          onPress={clear.run}
          style={styles.clear}
        />
      </Row>
      {expanded && items.slice(0, rowCount).map((item) => <ItemRow key={item.id} item={item} />)}
      {expanded && items.length > rowCount && (
        <Button
          label={t('showMore')}
          look="plain"
          compact
          onPress={() => setRowCount(rowCount + ROWS_AT_A_TIME)}
        />
      )}
      {group.tools.includes('expenses') && (
        <Button
          label={t('addAsExpense')}
          icon="wallet-outline"
          look="tinted"
          tone="secondary"
          onPress={addAsExpense}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  clear: { marginEnd: -SPACE.between },
});
