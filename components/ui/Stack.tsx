import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/layout';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'between', fill, style, ...props }: Props): ReactNode {
  return <View {...props} style={[{ gap: SPACE[gap] }, fill && styles.fill, style]} />;
}

export function Row({
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <Column {...props} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
