import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_SIZE } from '@/constants/layout';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'children' | 'disabled' | 'style'> {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

/** Its children, such as a name, are part of what can be tapped. */
export function Checkbox({ checked, onChange, children, style, ...props }: Props): ReactNode {
  return (
    <Touchable
      {...props}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.box, style]}
    >
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={checked ? 'secondary' : 'edge'}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
  },
});
