import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 22,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}

export function IconDisc({
  name,
  tone = 'secondary',
  size = 44,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
