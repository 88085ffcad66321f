import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface Props extends ButtonAction, Pick<TouchableProps, 'disabled' | 'style'> {
  /** A screen has one filled button at most. */
  look?: 'filled' | 'tinted' | 'plain';
  tone?: Tone;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  /** For when the label alone does not say which row it acts on. */
  spokenLabel?: string;
}

export function Button({
  label,
  look = 'filled',
  tone = 'primary',
  icon,
  compact,
  busy,
  disabled,
  spokenLabel,
  style,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  const color = look === 'filled' ? 'onFill' : tone;
  const backgroundColor = { filled: colors[tone], tinted: colors[`${tone}Tint`], plain: undefined }[
    look
  ];
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, { backgroundColor }, style]}
    >
      {busy ? (
        <ActivityIndicator size={18} color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.inside,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.between, gap: 6 },
  label: { flexShrink: 1 },
});
