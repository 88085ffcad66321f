import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { tapFeedback } from '@/lib/device/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Null when the text inside already says it. */
  label: string | null;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** In a browser, Space presses only what has the role of a button unless it is handled here. */
function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

export function Touchable({
  label,
  onPress,
  style,
  role = 'button',
  disabled,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && role !== 'button' && !disabled && pressOnSpace(onPress))}
      role={role}
      aria-label={label ?? undefined}
      disabled={disabled}
      onPress={() => {
        tapFeedback();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
