import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { dayOf, formatDate } from '@/lib/format/dates';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** Any date in the month to show. */
  month: Date;
  today: string;
  selected: string | null | undefined;
  /** How many dots a day has, and what a screen reader then says in place of the day's name. */
  marksOn?(day: string, dayName: string): { count: number; label: string };
  onTurn(months: number): void;
  onSelect(day: string): void;
}

const MOST_DOTS = 3;
const LARGEST_TEXT = 1.3;

function weeksAround(date: Date): Date[][] {
  // Expo counts weekdays from 1 for Sunday, and date-fns from 0.
  const weekStartsOn = (Number(getCalendars()[0].firstWeekday ?? 1) - 1) as Day;
  return eachWeekOfInterval(
    { start: startOfMonth(date), end: endOfMonth(date) },
    { weekStartsOn },
  ).map((first) => Array.from({ length: 7 }, (_, index) => addDays(first, index)));
}

function DayCell({ date, today, selected, marksOn, onSelect }: Props & { date: Date }): ReactNode {
  const { colors } = useTheme();
  const day = dayOf(date);
  const dayName = formatDate(date, 'dayWithYear');
  const { count = 0, label = dayName } = marksOn?.(day, dayName) ?? {};
  const [isSelected, isToday] = [day === selected, day === today];
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(day)}
      style={styles.cell}
    >
      <View
        style={[
          styles.disc,
          isToday && { backgroundColor: colors.primaryTint },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant={isToday || isSelected ? 'label' : 'meta'}
          color={isSelected ? 'onFill' : isToday ? 'primary' : 'text'}
          maxFontSizeMultiplier={LARGEST_TEXT}
        >
          {date.getDate()}
        </Text>
        <Row gap="hair" style={styles.dots}>
          {Array.from({ length: Math.min(count, MOST_DOTS) }, (_, index) => (
            <View
              key={index}
              style={[styles.dot, { backgroundColor: colors[isSelected ? 'onFill' : 'secondary'] }]}
            />
          ))}
        </Row>
      </View>
    </Touchable>
  );
}

export function MonthGrid(props: Props): ReactNode {
  const { t } = useTranslation('controls', { keyPrefix: 'date' });
  const { month: shown, onTurn } = props;
  const month = formatDate(shown, 'month');
  const weeks = weeksAround(shown);
  return (
    <Column gap="tight">
      <Row gap="tight">
        <IconButton icon="chevron-back" label={t('previousMonth')} onPress={() => onTurn(-1)} />
        <Text role="heading" aria-live="polite" variant="strong" centered style={styles.fill}>
          {month}
        </Text>
        <IconButton icon="chevron-forward" label={t('nextMonth')} onPress={() => onTurn(1)} />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text
            key={date.getDay()}
            variant="caption"
            color="muted"
            centered
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={styles.fill}
          >
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={month}>
        {weeks.map((week, index) => (
          <View key={index} style={styles.week}>
            {week.map((date) =>
              date.getMonth() === shown.getMonth() ? (
                <DayCell key={date.getDay()} {...props} date={date} />
              ) : (
                <View key={date.getDay()} style={styles.fill} />
              ),
            )}
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  week: { flexDirection: 'row' },
  cell: { flex: 1, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dots: { position: 'absolute', bottom: SPACE.tight },
  dot: { width: 4, height: 4, borderRadius: RADIUS.round },
});
