import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends ButtonAction {
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
  spokenLabel?: string;
}

export function Chip({
  label,
  spokenLabel = label,
  role = 'button',
  selected = false,
  icon,
  leading,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const color = selected ? 'primary' : 'text';
  const look = selected
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.hairline };
  return (
    <Touchable
      {...props}
      label={spokenLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, look, leading ? styles.withLeading : null]}
    >
      {leading ?? (icon && <Icon name={icon} size={18} color={color} />)}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {role === 'checkbox' && selected && <Icon name="checkmark" size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.between,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  withLeading: { paddingStart: 7 },
  label: { flexShrink: 1 },
});
