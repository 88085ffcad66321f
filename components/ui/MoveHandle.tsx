import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { TOUCH_SIZE } from '@/constants/layout';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onTap(): void;
}

export const LONGEST_TAP_SLIDE = TOUCH_SIZE / 2;

/** The handle of a `DragList` row. */
export function MoveHandle({ icon, label, onTap }: Props): ReactNode {
  // A browser ends even a long drag with a click, as when the rows were not ready to be dragged.
  const press = useRef({ startY: 0, wasDrag: false });
  return (
    <Touchable
      label={label}
      onPressIn={({ nativeEvent }) => {
        press.current = { startY: nativeEvent.pageY, wasDrag: false };
      }}
      onPointerUp={({ nativeEvent }) => {
        press.current.wasDrag =
          Math.abs(nativeEvent.pageY - press.current.startY) > LONGEST_TAP_SLIDE;
      }}
      onPress={() => {
        if (!press.current.wasDrag) onTap();
        press.current.wasDrag = false;
      }}
      style={styles.handle}
    >
      <Icon name={icon} size={24} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
