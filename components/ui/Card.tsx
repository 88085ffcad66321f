import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const look = [styles.card, { backgroundColor: colors.card, borderColor: colors.hairline }, style];
  return onPress ? (
    <Touchable {...props} label={null} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.inside, gap: SPACE.between, borderRadius: RADIUS.card, borderWidth: 1 },
});
