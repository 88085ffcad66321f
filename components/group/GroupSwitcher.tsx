import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GROUP_ICONS } from '@/constants/icons';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useGroups } from '@/hooks/useGroups';
import { useTheme } from '@/hooks/useTheme';
import { groupHref } from '@/lib/navigation';

/** Names the open group, and switches to another in two taps. */
export function GroupSwitcher({ hideName }: { hideName?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { group } = useGroup();
  const { groups } = useGroups();
  const [open, setOpen] = useState(false);

  function choose(groupId: string | null): void {
    setOpen(false);
    if (groupId === null) router.dismissTo('/');
    else if (groupId !== group.id) router.replace(groupHref(groupId));
  }

  return (
    <>
      <Touchable
        label={t('group.switchFrom', { name: group.name })}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <Row style={[styles.pill, { backgroundColor: colors.secondaryTint }]}>
          <Icon name={GROUP_ICONS[group.type]} size={14} color="secondary" />
          <Text variant="label" color="secondary" numberOfLines={1} style={styles.name}>
            {hideName ? t('group.switch') : group.name}
          </Text>
          <Icon name="chevron-down" size={14} color="secondary" />
        </Row>
      </Touchable>
      <Sheet visible={open} title={t('group.switch')} onClose={() => setOpen(false)}>
        {groups.map(({ id, name, type }) => (
          <Item
            key={id}
            title={name}
            leading={<IconDisc name={GROUP_ICONS[type]} />}
            trailing={id === group.id && <Icon name="checkmark" color="secondary" />}
            onPress={() => choose(id)}
          />
        ))}
        <Item
          title={t('group.all')}
          leading={<IconDisc name="grid-outline" tone="muted" />}
          onPress={() => choose(null)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
  pill: {
    gap: 6,
    paddingHorizontal: SPACE.between,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
  },
  name: { flexShrink: 1 },
});
