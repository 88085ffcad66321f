import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';

interface Props {
  figures: ReactNode;
  /** How narrow the words may get beside the figures. By default they never wrap to make room. */
  leastWidth?: number;
  children: ReactNode;
}

/** Words with figures at their end. Where both do not fit, the figures drop below, whole. */
export function WithFigures({ figures, leastWidth, children }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <View style={[styles.words, { flexBasis: leastWidth }]}>{children}</View>
      <View style={styles.figures}>{figures}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    width: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.tight,
    rowGap: SPACE.hair,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: SPACE.hair },
  figures: { maxWidth: '100%', alignItems: 'flex-end' },
});
