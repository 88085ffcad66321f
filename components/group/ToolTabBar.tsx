import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '@/components/ui/Button';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { COLUMN, SPACE } from '@/constants/layout';
import { TOOL_REGISTRY } from '@/constants/tools';
import { useTheme } from '@/hooks/useTheme';
import type { Tool } from '@/shared/groups';

const MOST_TABS = 5;

function Tab({
  label,
  onPress,
  icon,
  activeIcon,
  selected,
}: ButtonAction & { icon: IconName; activeIcon: IconName; selected: boolean }): ReactNode {
  const color = selected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={selected ? activeIcon : icon} size={24} color={color} />
      <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

/** The enabled tools and nothing else. Past five, four and "More". */
export function ToolTabBar({
  state,
  navigation,
  insets,
  tools,
}: BottomTabBarProps & { tools: readonly Tool[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [moreOpen, setMoreOpen] = useState(false);
  if (tools.length === 0) return null;

  const current = state.routes[state.index]?.name;
  const inBar = tools.length > MOST_TABS ? tools.slice(0, MOST_TABS - 1) : tools;
  const underMore = tools.slice(inBar.length);

  function open(tool: Tool): void {
    setMoreOpen(false);
    navigation.navigate(tool);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.hairline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {inBar.map((tool) => (
          <Tab
            key={tool}
            {...TOOL_REGISTRY[tool]}
            label={t(`tools.${tool}`)}
            selected={tool === current}
            onPress={() => open(tool)}
          />
        ))}
        {underMore.length > 0 && (
          <Tab
            icon="apps-outline"
            activeIcon="apps"
            label={t('group.moreTools')}
            selected={underMore.some((tool) => tool === current)}
            onPress={() => setMoreOpen(true)}
          />
        )}
      </View>
      <Sheet visible={moreOpen} title={t('group.moreTools')} onClose={() => setMoreOpen(false)}>
        {underMore.map((tool) => (
          <Item
            key={tool}
            title={t(`tools.${tool}`)}
            leading={<IconDisc name={TOOL_REGISTRY[tool].icon} />}
            onPress={() => open(tool)}
          />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...COLUMN, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: SPACE.hair },
});
