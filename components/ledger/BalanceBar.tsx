import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { balanceTone } from '@/components/money/BalanceWords';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  balanceMinor: number;
  /** The balance furthest from zero, which fills its half. */
  largestMinor: number;
}

/** Grows from the middle: toward the start for a debt, toward the end for a credit. */
export function BalanceBar({ balanceMinor, largestMinor }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.inset }]}>
      {balanceMinor !== 0 && (
        <View
          style={[
            styles.bar,
            balanceMinor > 0 ? styles.credit : styles.debt,
            {
              width: `${(Math.abs(balanceMinor) / largestMinor) * 50}%`,
              backgroundColor: colors[balanceTone(balanceMinor)],
            },
          ]}
        />
      )}
      <View style={[styles.zero, { backgroundColor: colors.edge }]} />
    </View>
  );
}

const THICKNESS = 6;

const styles = StyleSheet.create({
  track: {
    height: THICKNESS,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: { position: 'absolute', height: THICKNESS, minWidth: 4 },
  credit: { start: '50%', borderTopEndRadius: THICKNESS, borderBottomEndRadius: THICKNESS },
  debt: { end: '50%', borderTopStartRadius: THICKNESS, borderBottomStartRadius: THICKNESS },
  zero: { width: 1, height: THICKNESS + 4 },
});
