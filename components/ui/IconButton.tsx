import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS, TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends ButtonAction {
  icon: IconName;
  color?: ColorName;
  /** The screen's main action, in a coral disc. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, color = 'text', filled, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable {...props} style={[styles.button, filled && { backgroundColor: colors.primary }]}>
      <Icon name={icon} size={24} color={filled ? 'onFill' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
