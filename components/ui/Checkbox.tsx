import { type ReactNode, useRef } from 'react';
import { type NativeTouchEvent, StyleSheet } from 'react-native';

import { SPACE, TOUCH_SIZE } from '@/constants/layout';
import { endsDoubleTap } from '@/lib/device/double-tap';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'children' | 'disabled' | 'style'> {
  label: string;
  checked: boolean;
  /** A tick moves its row away, so a double tap must not go on to the row that takes its place. */
  movesRow?: boolean;
  onChange(checked: boolean): void;
}

/** Its children, such as a name, are part of what can be tapped. */
export function Checkbox({
  checked,
  movesRow,
  onChange,
  children,
  style,
  ...props
}: Props): ReactNode {
  const touch = useRef<NativeTouchEvent>(null);

  function toggle(): void {
    const isSlip = movesRow && endsDoubleTap(touch.current);
    touch.current = null;
    if (!isSlip) onChange(!checked);
  }

  return (
    <Touchable
      {...props}
      role="checkbox"
      aria-checked={checked}
      onPressIn={({ nativeEvent }) => (touch.current = nativeEvent)}
      onPress={toggle}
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
