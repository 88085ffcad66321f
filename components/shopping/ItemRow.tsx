import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PendingBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useTheme } from '@/hooks/useTheme';
import { formatQuantity } from '@/lib/shopping/item-draft';
import type { Shown } from '@/lib/sync/overlay';

export function ItemRow({
  item,
  handle,
}: {
  item: Shown<'shopping'>;
  handle?: ReactNode;
}): ReactNode {
  const { t } = useTranslation(['shopping', 'common']);
  const { colors } = useTheme();
  const { href, myId, nameOf } = useGroup();
  const writer = useRecordWriter('shopping');
  const { id, name, checked, checkedBy, pending } = item;
  const quantity = formatQuantity(item);
  const checker =
    checked &&
    (checkedBy === myId ? t('checkedByYou') : t('checkedBy', { name: nameOf(checkedBy) }));

  return (
    <Card style={[styles.row, handle ? styles.withHandle : null]}>
      <Checkbox
        label={[name, checker, pending && t('common:pending')].filter(Boolean).join(', ')}
        checked={checked}
        onChange={(next) => void writer.patch(id, { checked: next })}
        style={styles.checkbox}
      >
        <Column fill gap="hair">
          <Text
            variant="strong"
            color={checked ? 'muted' : 'text'}
            numberOfLines={3}
            style={checked && styles.struck}
          >
            {name}
          </Text>
          {checker && (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {checker}
            </Text>
          )}
          {pending && <PendingBadge />}
        </Column>
      </Checkbox>
      <Touchable
        label={t('edit', { name, quantity })}
        onPress={() => router.navigate(href('shopping/edit', { id }))}
        style={styles.edit}
      >
        <Text
          variant="label"
          figures
          centered
          style={[styles.quantity, { backgroundColor: colors.inset }]}
        >
          {quantity}
        </Text>
      </Touchable>
      {handle}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingVertical: SPACE.tight,
    paddingHorizontal: SPACE.between,
  },
  withHandle: { paddingEnd: SPACE.tight },
  checkbox: { flex: 1, paddingVertical: SPACE.tight },
  edit: { minWidth: TOUCH_SIZE, maxWidth: '35%', minHeight: TOUCH_SIZE, justifyContent: 'center' },
  quantity: {
    paddingHorizontal: SPACE.small,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  struck: { textDecorationLine: 'line-through' },
});
