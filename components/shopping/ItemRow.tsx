import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useTheme } from '@/hooks/useTheme';
import { formatQuantity } from '@/lib/shopping/item-draft';
import type { Shown } from '@/lib/sync/overlay';

// A longer quantity would squeeze the name, so it goes under it.
const LONGEST_IN_CHIP = 10;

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
  const fitsChip = quantity.length <= LONGEST_IN_CHIP;
  const checker =
    checked &&
    (checkedBy === myId ? t('checkedByYou') : t('checkedBy', { name: nameOf(checkedBy) }));

  return (
    <Card style={[styles.row, handle ? styles.withHandle : null]}>
      <Checkbox
        label={[name, checker, pending && t('common:pending')].filter(Boolean).join(', ')}
        checked={checked}
        movesRow
        onChange={(next) => void writer.patch(id, { checked: next })}
        style={styles.checkbox}
      >
        <Column fill gap="hair">
          <Text
            variant="strong"
            color={checked ? 'muted' : 'text'}
            numberOfLines={5}
            style={checked && styles.struck}
          >
            {name}
          </Text>
          {!fitsChip && (
            <Text variant="meta" color="muted" figures>
              {quantity}
            </Text>
          )}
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
        <View style={[styles.chip, { backgroundColor: colors.inset }]}>
          {fitsChip ? (
            <Text variant="label" figures centered>
              {quantity}
            </Text>
          ) : (
            <Icon name="create-outline" size={20} />
          )}
        </View>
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
  chip: {
    paddingHorizontal: SPACE.small,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    alignItems: 'center',
  },
  struck: { textDecorationLine: 'line-through' },
});
