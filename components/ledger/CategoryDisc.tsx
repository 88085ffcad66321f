import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '@/constants/icons';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { Category } from '@/shared/records/kinds/expenses';

/** Each category's place among the theme's series colours. */
export const CATEGORY_SERIES: Record<Category, number> = {
  rent: 3,
  groceries: 5,
  dining: 6,
  travel: 2,
  utilities: 4,
  other: 7,
};

const TINT_ALPHA = '24';

export function CategoryDisc({ category, size }: { category: Category; size: number }): ReactNode {
  const color = useTheme().seriesColor(CATEGORY_SERIES[category]);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color + TINT_ALPHA }]}>
      <Ionicons name={CATEGORY_ICONS[category]} size={size * 0.55} color={color} aria-hidden />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
});
