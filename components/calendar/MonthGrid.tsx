import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { eventsOn, type Scheduled } from '@/lib/calendar/schedule';
import { dateOf, dayOf, formatDate, formatMonth } from '@/lib/format/dates';

interface Props {
  schedule: Scheduled[];
  today: string;
  /** The month shown is this day's. */
  selected: string;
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

function DayCell({ date, schedule, today, selected, onSelect }: Props & { date: Date }): ReactNode {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const day = dayOf(date);
  const count = eventsOn(schedule, day).length;
  const [isSelected, isToday] = [day === selected, day === today];
  return (
    <Touchable
      label={t('dayWithEvents', { day: formatDate(date, 'dayWithYear'), count })}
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
  const { t } = useTranslation('calendar');
  const shown = dateOf(props.selected);
  const month = formatMonth(props.selected);
  const weeks = weeksAround(shown);
  const turn = (months: number): void => props.onSelect(dayOf(addMonths(shown, months)));
  return (
    <Card style={styles.card}>
      <Row gap="tight">
        <IconButton icon="chevron-back" label={t('previousMonth')} onPress={() => turn(-1)} />
        <Text role="heading" aria-live="polite" variant="strong" centered style={styles.fill}>
          {month}
        </Text>
        <IconButton icon="chevron-forward" label={t('nextMonth')} onPress={() => turn(1)} />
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.small, gap: SPACE.tight },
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
