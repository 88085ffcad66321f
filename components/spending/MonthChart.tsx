import { addMonths } from 'date-fns/addMonths';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { useLedgerWords } from '@/components/ledger/useLedgerWords';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { dateOf, dayOf, formatDate, formatMonth, today } from '@/lib/format/dates';
import { monthOf } from '@/shared/money/timeline';

const MONTHS_SHOWN = 6;
const HEIGHT = 120;

function monthsAfter(month: string, count: number): string {
  return monthOf({ date: dayOf(addMonths(dateOf(month), count)) });
}

/** The last month in view. It starts at the latest, and moves to take in a newly chosen one. */
function useLastShown(latest: string, chosen?: string): [string, (month: string) => void] {
  const [view, setView] = useState({ last: latest, chosen });
  if (view.chosen !== chosen) {
    const inView =
      !chosen || (chosen <= view.last && chosen > monthsAfter(view.last, -MONTHS_SHOWN));
    setView({ last: inView ? view.last : chosen, chosen });
  }
  return [view.last, (last) => setView({ last, chosen })];
}

interface ColumnProps {
  amountMinor: number;
  /** The range of the chart, which takes in zero. Refunds can outweigh a month's expenses. */
  highest: number;
  lowest: number;
  faded: boolean;
}

function MonthColumn({ amountMinor, highest, lowest, faded }: ColumnProps): ReactNode {
  const { colors } = useTheme();
  const scale = HEIGHT / (highest - lowest || 1);
  const zero = HEIGHT + lowest * scale;
  const height = amountMinor === 0 ? 0 : Math.max(2, Math.abs(amountMinor) * scale);
  return (
    <Svg width="100%" height={HEIGHT + 1} aria-hidden>
      <Line x1="0" x2="100%" y1={0.5} y2={0.5} stroke={colors.hairline} strokeDasharray="3 3" />
      <Line x1="0" x2="100%" y1={zero + 0.5} y2={zero + 0.5} stroke={colors.hairline} />
      <Rect
        x="20%"
        width="60%"
        y={amountMinor > 0 ? zero - height : zero}
        height={height}
        rx={Math.min(6, height / 2)}
        fill={colors.secondary}
        opacity={faded ? 0.3 : 1}
      />
    </Svg>
  );
}

interface Props {
  totals: ReadonlyMap<string, number>;
  chosen: string | undefined;
  onPick(month: string | undefined): void;
}

export function MonthChart({ totals, chosen, onPick }: Props): ReactNode {
  const { t } = useTranslation(['ledger', 'common']);
  const words = useLedgerWords();
  const spentIn = [...totals.keys()].sort();
  const latest = spentIn.at(-1) ?? monthOf({ date: today() });
  const [last, setLast] = useLastShown(latest, chosen);
  const first = monthsAfter(last, 1 - MONTHS_SHOWN);
  const months = Array.from({ length: MONTHS_SHOWN }, (_, index) => monthsAfter(first, index));
  const amountIn = (month: string): number => totals.get(month) ?? 0;
  const highest = Math.max(0, ...months.map(amountIn));
  const lowest = Math.min(0, ...months.map(amountIn));

  return (
    <View>
      <Text variant="caption" color="muted" figures aria-hidden>
        {words.money(highest)}
      </Text>
      <View role="group" aria-label={t('spending.byMonth')} style={styles.columns}>
        {months.map((month) => (
          <Touchable
            key={month}
            role="checkbox"
            aria-checked={month === chosen}
            label={t('common:labelAndValue', {
              label: formatMonth(month),
              value: words.money(amountIn(month)),
            })}
            onPress={() => onPick(month === chosen ? undefined : month)}
            style={styles.column}
          >
            <MonthColumn
              amountMinor={amountIn(month)}
              highest={highest}
              lowest={lowest}
              faded={chosen !== undefined && month !== chosen}
            />
            <Text
              variant="badge"
              color={month === chosen ? 'secondary' : 'muted'}
              maxFontSizeMultiplier={1.3}
              centered
            >
              {formatDate(dateOf(month), 'shortMonth')}
            </Text>
          </Touchable>
        ))}
      </View>
      <Row gap="hair" style={styles.pager}>
        <IconButton
          icon="chevron-back"
          color="muted"
          label={t('spending.earlier')}
          disabled={first <= (spentIn[0] ?? latest)}
          onPress={() => setLast(monthsAfter(last, -MONTHS_SHOWN))}
        />
        <Text variant="caption" color="muted" centered style={styles.range}>
          {t('spending.range', { first: formatMonth(first), last: formatMonth(last) })}
        </Text>
        <IconButton
          icon="chevron-forward"
          color="muted"
          label={t('spending.later')}
          disabled={last >= latest}
          onPress={() => setLast(monthsAfter(last, MONTHS_SHOWN))}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaching into the card's padding keeps each column a thumb wide on a small phone.
  columns: { flexDirection: 'row', marginHorizontal: -10, marginTop: SPACE.hair },
  column: { flex: 1, gap: SPACE.tight },
  pager: { marginHorizontal: -SPACE.between, marginBottom: -SPACE.between },
  range: { flex: 1 },
});
