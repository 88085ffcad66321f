import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CATEGORY_SERIES, CategoryDisc } from '@/components/ledger/CategoryDisc';
import { useLedgerWords } from '@/components/ledger/useLedgerWords';
import { Card } from '@/components/ui/Card';
import { Item } from '@/components/ui/Item';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { sum } from '@/shared/money/split';
import type { Category } from '@/shared/records/kinds/expenses';

interface Slice {
  category: Category;
  amountMinor: number;
  /** Of the ring. Zero for a category in which refunds outweigh the expenses. */
  fraction: number;
}

const SIZE = 156;
const THICKNESS = 22;
const CENTRE = SIZE / 2;
const RING_RADIUS = CENTRE - THICKNESS / 2;
const AROUND = 2 * Math.PI * RING_RADIUS;

function percentOf({ fraction }: Slice): number {
  return Math.round(fraction * 1000) / 10;
}

function Ring({ slices }: { slices: Slice[] }): ReactNode {
  const { t } = useTranslation(['ledger', 'common']);
  const { seriesColor } = useTheme();
  const [largest] = slices;
  if (!largest) return null;
  const gap = slices.length > 1 ? 2 : 0;
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {slices.map(({ category, fraction }, index) => {
          const start = sum(slices.slice(0, index).map((earlier) => earlier.fraction));
          return (
            <Circle
              key={category}
              cx={CENTRE}
              cy={CENTRE}
              r={RING_RADIUS}
              fill="none"
              stroke={seriesColor(CATEGORY_SERIES[category])}
              strokeWidth={THICKNESS}
              strokeDasharray={[Math.max(1, fraction * AROUND - gap), AROUND]}
              transform={`rotate(${start * 360 - 90} ${CENTRE} ${CENTRE})`}
            />
          );
        })}
      </Svg>
      <Text variant="section" figures maxFontSizeMultiplier={1.3}>
        {t('percent', { value: percentOf(largest) })}
      </Text>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
        {t(`common:categories.${largest.category}`)}
      </Text>
    </View>
  );
}

interface Props {
  totals: ReadonlyMap<Category, number>;
  onPick(category: Category): void;
}

export function CategoryChart({ totals, onPick }: Props): ReactNode {
  const { t } = useTranslation(['ledger', 'common']);
  const words = useLedgerWords();
  const wholeMinor = sum([...totals.values()].filter((amountMinor) => amountMinor > 0));
  const slices = [...totals]
    .map(([category, amountMinor]) => ({
      category,
      amountMinor,
      fraction: amountMinor > 0 ? amountMinor / wholeMinor : 0,
    }))
    .sort((a, b) => b.amountMinor - a.amountMinor);
  return (
    <Card>
      <Ring slices={slices.filter(({ fraction }) => fraction > 0)} />
      {slices.map((slice) => (
        <Item
          key={slice.category}
          leading={<CategoryDisc category={slice.category} size={36} />}
          title={t(`common:categories.${slice.category}`)}
          subtitle={percentOf(slice) > 0 ? t('percent', { value: percentOf(slice) }) : undefined}
          figures={
            <Text variant="strong" figures>
              {words.money(slice.amountMinor)}
            </Text>
          }
          onPress={() => onPick(slice.category)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
